import { PAGE_SIZE } from '@inbox/core/limits';
import type { InboxFilter } from '@inbox/core/models/conversation';
import { insertInboundItems } from '../../../test/support/test-items';
import {
  CUSTOMER_PHONE,
  OTHER_CUSTOMER_PHONE,
  type TestBusiness,
} from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';

const SAME_INSTANT = '2026-10-02T17:04:11.000Z';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

async function listSnippets(filter?: InboxFilter) {
  const { conversations } = await business.api.listConversations({ filter });
  return conversations.map((conversation) => conversation.snippet);
}

test('lists the conversation with the newest activity first', async () => {
  await business.receiveText('oldest');
  await business.receiveText('older', { from: OTHER_CUSTOMER_PHONE });
  await business.receiveText('newest');

  expect(await listSnippets()).toEqual(['newest', 'older']);
});

test.each<[InboxFilter, string[]]>([
  ['calls', ['text after voicemail']],
  ['texts', ['text after voicemail']],
  ['email', ['email']],
])('the %s filter lists conversations that hold that kind of item', async (filter, expected) => {
  await insertInboundItems(server, business, [
    { kind: 'voicemail', status: 'missed' },
    { body: 'text after voicemail' },
    { kind: 'email', fromAddr: 'jo@example.com', body: 'email' },
  ]);

  expect(await listSnippets(filter)).toEqual(expected);
});

test('reading a conversation removes it from the unread filter', async () => {
  await business.receiveText('unread', { from: OTHER_CUSTOMER_PHONE });
  await business.receiveText('read');

  await business.api.markConversationRead(await business.getNewestConversation());

  expect(await listSnippets('unread')).toEqual(['unread']);
});

test('reading does not hide an item that the reader has not seen', async () => {
  await business.receiveText('seen');
  const { id, sequence } = await business.getNewestConversation();
  await business.receiveText('unseen');

  await business.api.markConversationRead({ id, sequence });

  expect(await listSnippets('unread')).toEqual(['unseen']);
});

test('pages through conversations with equal times without gaps or repeats', async () => {
  const count = PAGE_SIZE + 5;
  await insertInboundItems(
    server,
    business,
    Array.from({ length: count }, (_, index) => ({
      fromAddr: `+1415555${1000 + index}`,
      occurredAt: SAME_INSTANT,
    })),
  );

  const firstPage = await business.api.listConversations();
  const secondPage = await business.api.listConversations({ cursor: firstPage.nextCursor! });

  const ids = [...firstPage.conversations, ...secondPage.conversations].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, secondPage.nextCursor]).toEqual([count, count, null]);
});

test('pages a timeline from newest to oldest, breaking ties by ID', async () => {
  const bodies = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => String(index));
  await insertInboundItems(
    server,
    business,
    bodies.map((body) => ({ body, fromAddr: CUSTOMER_PHONE, occurredAt: SAME_INSTANT })),
  );
  const { id } = await business.getNewestConversation();

  const newerPage = await business.api.listItems({ id });
  const olderPage = await business.api.listItems({ id, cursor: newerPage.nextCursor! });

  expect([...olderPage.items, ...newerPage.items].map((item) => item.body)).toEqual(bodies);
});

test('rejects a cursor that the server did not issue', async () => {
  await expect(business.api.listConversations({ cursor: 'abc' })).rejects.toMatchObject({
    status: 400,
    field: 'cursor',
  });
});
