import type { ConversationPage } from '@inbox/core/contract/inbox';
import type { Conversation } from '@inbox/core/models/conversation';
import { tokenizeText } from '@inbox/core/rules/search';
import { getSearchExcerpt } from '@inbox/core/rules/search-excerpt';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/db/database';
import { matchesContactSearch } from '../contacts/contact-search';
import { findContacts } from '../contacts/contact-store';
import { CONVERSATION_COLUMNS } from './conversation-store';
import { FILTER_PREDICATES } from './filter-predicates';
import { ITEM_COLUMNS } from './item-store';
import type { ConversationQuery } from './list-conversations';
import { isBeforeCursor, PAGE_QUERY_LIMIT, toPage } from './paging';

const RECENT_ITEM_COUNT = 3000;

// Snoozing hides a conversation from the list, not from a search.
const SEARCH_PREDICATES = { ...FILTER_PREDICATES, all: sql`not is_blocked` };

type SearchQuery = ConversationQuery & { text: string };
type Match = Conversation & { matchedAt: string; matchedItemId: string | null };

function buildTextQuery(tokens: string[]): RawBuilder<unknown> {
  const lexemes = tokens.map((token) => `'${token}'`).join(' & ');
  return sql`${`${lexemes}:*`}::tsquery`;
}

/** Orders by the newest matching item, or by the last activity if the contact itself matches. */
async function findMatches(
  db: Database,
  query: SearchQuery,
  itemSource: RawBuilder<unknown>,
): Promise<Match[]> {
  const { workspaceId, filter, cursor, text } = query;
  const { rows } = await sql<Match>`
    with candidates as (
      select conversation_id, occurred_at as matched_at, id as matched_item_id
      from (${itemSource}) as source_items
      where search_vector @@ ${buildTextQuery(tokenizeText(text))}
      union all
      select id, last_activity_at, null
      from contacts join conversations using (id)
      where contacts.workspace_id = ${workspaceId} and ${matchesContactSearch(text)}
    ), matches as (
      select distinct on (conversation_id) * from candidates
      order by conversation_id, matched_at desc, matched_item_id
    )
    select ${sql.join(CONVERSATION_COLUMNS.map((column) => sql.ref(column)))}, matched_at, matched_item_id
    from matches join conversations on id = conversation_id
    where ${SEARCH_PREDICATES[filter]} and ${isBeforeCursor('matchedAt', cursor)}
    order by matched_at desc, id desc
    limit ${PAGE_QUERY_LIMIT}`.execute(db);
  return rows;
}

/**
 * A scan of the newest items is fast for common words, and the GIN index is fast for rare ones.
 * The index is used only if the scan cannot fill the page.
 */
async function findPageOfMatches(db: Database, query: SearchQuery): Promise<Match[]> {
  const items = db.selectFrom('items').where('workspaceId', '=', query.workspaceId);
  const newestItems = items.orderBy('occurredAt', 'desc');
  const columns = ['id', 'conversationId', 'occurredAt', 'searchVector'] as const;
  const [recentMatches, firstUnscannedItem] = await Promise.all([
    findMatches(db, query, sql`${newestItems.select(columns).limit(RECENT_ITEM_COUNT)}`),
    newestItems.select('occurredAt').offset(RECENT_ITEM_COUNT).limit(1).executeTakeFirst(),
  ]);
  const lastMatchedAt = recentMatches[PAGE_QUERY_LIMIT - 1]?.matchedAt ?? '';
  if (!firstUnscannedItem || lastMatchedAt > firstUnscannedItem.occurredAt) return recentMatches;
  return findMatches(db, query, sql`${items.select(columns)}`);
}

export async function searchConversations(
  db: Database,
  query: SearchQuery,
): Promise<ConversationPage> {
  const [firstToken] = tokenizeText(query.text);
  if (!firstToken) return { conversations: [], contacts: [], excerpts: {}, nextCursor: null };

  const { rows, nextCursor } = toPage(await findPageOfMatches(db, query), (row) => row.matchedAt);
  const matchedItemIds = rows.flatMap((row) => row.matchedItemId ?? []);
  const [contacts, matchedItems] = await Promise.all([
    findContacts(
      db,
      query.workspaceId,
      rows.map((row) => row.contactId),
    ),
    db
      .selectFrom('items')
      .select(ITEM_COLUMNS)
      .where('id', '=', sql<string>`any(${matchedItemIds})`)
      .execute(),
  ]);
  return {
    conversations: rows.map(({ matchedAt, matchedItemId, ...conversation }) => conversation),
    contacts,
    excerpts: Object.fromEntries(
      matchedItems.map((item) => [item.conversationId, getSearchExcerpt(item, firstToken)]),
    ),
    nextCursor,
  };
}
