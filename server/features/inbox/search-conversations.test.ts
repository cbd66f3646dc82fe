import { PAGE_SIZE } from '@inbox/core/limits';
import { sql } from 'kysely';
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

  test.each(['heater', 'jose'])('%j finds nothing for another business', async (q) => {
    const otherBusiness = await server.createBusiness();

    expect((await otherBusiness.api.listConversations({ q })).conversations).toEqual([]);
  });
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

test('finds a word that only an item older than thousands of others holds', async () => {
  const business = await server.createBusiness();
  await business.receiveText('The sump pump stopped', { received_at: '2020-01-01T00:00:00Z' });
  const { id } = await business.getNewestConversation();
  await sql`
    insert into items (id, workspace_id, conversation_id, sequence, kind, direction, occurred_at,
      status, from_addr, to_addr, attachments, auto_reply, search_vector)
    select gen_random_uuid(), ${business.workspaceId}, ${id}, 1, 'sms', 'in', now(),
      'received', '', '', '[]', false, ''
    from generate_series(1, 5000)`.execute(server.context.db);

  const { excerpts } = await business.api.listConversations({ q: 'sump' });

  expect(excerpts).toEqual({ [id]: 'The sump pump stopped' });
});
