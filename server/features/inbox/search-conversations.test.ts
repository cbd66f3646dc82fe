import { PAGE_SIZE } from '@inbox/core/limits';
import { CUSTOMER_PHONE, type TestBusiness } from '../../../test/support/test-business';
import { insertInboundItems } from '../../../test/support/test-items';
import { setUpTestServer } from '../../../test/support/test-server';
import { writeWorkspace } from '../../platform/workspace-write';
import { saveContact } from '../contacts/contact-store';

const server = setUpTestServer();

describe('in a small inbox', () => {
  let business: TestBusiness;

  beforeAll(async () => {
    business = await server.createBusiness();
    await writeWorkspace(server.context, business.workspaceId, (write) =>
      saveContact(write, {
        name: 'José O’Neil',
        phones: [CUSTOMER_PHONE],
        emails: ['j.oneil@example.com'],
      }),
    );
    await business.receiveText('Good morning, I think that the water heater is leaking again');
    await business.receiveText('水漏れしています');
    await business.receiveText('Thanks');
    await business.receiveText('Do you fit taps?', { from: '+12125550177' });
  });

  test.each([
    'jose',
    "O'NEIL",
    'neil jos',
    '(415) 555-01',
    '555.0123',
    '+1 415',
    '23',
    'tel:+14155550123',
    'j.oneil@example.com',
    '@example',
    'heater',
    'LEAKING water',
    'water hea',
    '水漏れ',
    'heater & !:*',
  ])('%j finds the conversation', async (q) => {
    const { contacts } = await business.api.listConversations({ q });

    expect(contacts).toMatchObject([{ name: 'José O’Neil' }]);
  });

  test.each(['boiler', 'heater taps', '%', '_', "'", '\\'])('%j finds nothing', async (q) => {
    expect((await business.api.listConversations({ q })).conversations).toEqual([]);
  });

  test('returns an excerpt around the match', async () => {
    const { excerpts } = await business.api.listConversations({ q: 'leak' });

    expect(Object.values(excerpts)).toEqual(['…water heater is leaking again']);
  });

  test('applies the filter', async () => {
    expect(
      (await business.api.listConversations({ q: 'heater', filter: 'email' })).conversations,
    ).toEqual([]);
  });

  test('returns only the matching conversations of a filter', async () => {
    const { contacts } = await business.api.listConversations({ q: 'water hea', filter: 'unread' });

    expect(contacts).toMatchObject([{ name: 'José O’Neil' }]);
  });

  test.each(['heater', 'jose'])('%j finds nothing for another business', async (q) => {
    const otherBusiness = await server.createBusiness();

    expect((await otherBusiness.api.listConversations({ q })).conversations).toEqual([]);
  });
});

test('finds a snoozed conversation without a filter', async () => {
  const business = await server.createBusiness();
  await business.receiveText('leak');
  const { id } = await business.getNewestConversation();
  await business.api.updateConversation({ id, snoozedUntil: '2099-01-01T00:00:00Z' });

  expect((await business.api.listConversations({ q: 'leak' })).conversations).toMatchObject([
    { id },
  ]);
});

test('omits a blocked conversation without a filter', async () => {
  const business = await server.createBusiness();
  await business.receiveText('leak');
  await business.api.blockAddress({ address: CUSTOMER_PHONE });

  expect((await business.api.listConversations({ q: 'leak' })).conversations).toEqual([]);
});

test('pages through more matches than one page holds', async () => {
  const business = await server.createBusiness();
  const count = PAGE_SIZE + 5;
  await insertInboundItems(
    server,
    business,
    Array.from({ length: count }, (_, index) => ({
      fromAddr: `+1415555${1000 + index}`,
      body: 'leak',
    })),
  );

  const firstPage = await business.api.listConversations({ q: 'leak' });
  const secondPage = await business.api.listConversations({
    q: 'leak',
    cursor: firstPage.nextCursor!,
  });

  expect(
    new Set([...firstPage.conversations, ...secondPage.conversations].map(({ id }) => id)).size,
  ).toBe(count);
});

test('finds a word that only an item of a much earlier month holds', async () => {
  const business = await server.createBusiness();
  await business.receiveText('The sump pump stopped', { received_at: '2020-01-01T00:00:00Z' });
  await business.receiveText('Thanks');

  const { excerpts } = await business.api.listConversations({ q: 'sump' });

  expect(Object.values(excerpts)).toEqual(['The sump pump stopped']);
});

test('orders conversations by their newest match across a month boundary', async () => {
  const business = await server.createBusiness();
  await insertInboundItems(server, business, [
    { fromAddr: '+14155551001', body: 'leak', occurredAt: '2020-01-31T23:59:59.999Z' },
    { fromAddr: '+14155551002', body: 'leak', occurredAt: '2020-01-15T00:00:00.000Z' },
    { fromAddr: '+14155551002', body: 'leak', occurredAt: '2020-02-01T00:00:00.000Z' },
    { fromAddr: '+14155551001', body: 'thanks', occurredAt: '2020-03-01T00:00:00.000Z' },
  ]);

  const { conversations } = await business.api.listConversations({ q: 'leak' });

  expect(conversations.map(({ snippet }) => snippet)).toEqual(['leak', 'thanks']);
});

test('looks past a conversation that matches in more months than two pages hold', async () => {
  const business = await server.createBusiness();
  const monthlyItems = Array.from({ length: 3 * PAGE_SIZE }, (_, monthIndex) => ({
    fromAddr: '+14155551001',
    body: 'leak',
    occurredAt: new Date(Date.UTC(2010, monthIndex)).toISOString(),
  }));
  await insertInboundItems(server, business, [
    { fromAddr: '+14155551002', body: 'leak', occurredAt: '2009-01-01T00:00:00.000Z' },
    ...monthlyItems,
  ]);

  const { conversations } = await business.api.listConversations({ q: 'leak' });

  expect(conversations).toHaveLength(2);
});
