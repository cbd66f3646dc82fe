import type { InboxFilter } from '@inbox/core/models/conversation';
import type { TestBusiness } from '../../../test/support/test-business';
import { insertInboundItems } from '../../../test/support/test-items';
import { setUpTestServer } from '../../../test/support/test-server';
import { MAX_SPARSE_MATCH_COUNT } from './search-items';

const MONTH_COUNT = 3;
// The newest two months are sparse for a word that every item holds, and the oldest is not.
const MONTHLY_ITEM_COUNT = MAX_SPARSE_MATCH_COUNT / 2;
const MONTHLY_SENDER_COUNT = 150;
const MONTHLY_NEW_SENDER_COUNT = 50;

/** Oldest first. Each month some senders stop writing and as many start. */
const HISTORY = Array.from({ length: MONTH_COUNT * MONTHLY_ITEM_COUNT }, (_, index) => {
  const monthIndex = Math.floor(index / MONTHLY_ITEM_COUNT);
  const senderIndex = monthIndex * MONTHLY_NEW_SENDER_COUNT + (index % MONTHLY_SENDER_COUNT);
  const words = ['always', index % 7 === 0 && 'sometimes', monthIndex === 0 && 'formerly'];
  return {
    fromAddr: `+1415555${1000 + senderIndex}`,
    body: `${words.filter(Boolean).join(' ')} ${index}`,
    occurredAt: new Date(Date.UTC(2020, monthIndex, 1, 0, index)).toISOString(),
  };
});

const server = setUpTestServer();
let business: TestBusiness;

beforeAll(async () => {
  business = await server.createBusiness();
  await insertInboundItems(server, business, HISTORY);
});

/** Returns the body of each sender's newest item that holds `word`, newest first. */
function listExpectedExcerpts(word: string) {
  const matches = HISTORY.filter(({ body }) => body.includes(word)).reverse();
  return matches
    .filter((match) => match === matches.find(({ fromAddr }) => fromAddr === match.fromAddr))
    .map(({ body }) => body);
}

async function listAllExcerpts(q: string, filter: InboxFilter) {
  const excerpts = [];
  let cursor: string | undefined;
  do {
    const page = await business.api.listConversations({ q, filter, cursor });
    excerpts.push(...page.conversations.map(({ id }) => page.excerpts[id]));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return excerpts;
}

test.each<[string, string, InboxFilter]>([
  ['the recent items', 'always', 'all'],
  ['the index, after too few recent matches', 'sometimes', 'all'],
  ['the index, after no recent match', 'formerly', 'all'],
  ['the index, under a narrow filter', 'sometimes', 'texts'],
  ['the index and then the timelines', 'always', 'texts'],
])('a search of %s lists each conversation’s newest match in order', async (_, word, filter) => {
  expect(await listAllExcerpts(word, filter)).toEqual(listExpectedExcerpts(word));
});
