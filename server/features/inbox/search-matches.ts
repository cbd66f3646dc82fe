import { tokenizeText } from '@inbox/core/rules/search';
import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';
import { matchesContactSearch } from '../contacts/contact-search';
import { FILTER_PREDICATES } from './filter-predicates';
import type { ConversationQuery } from './list-conversations';
import { decodePageCursor, PAGE_QUERY_LIMIT } from './paging';
import { buildSearchQuery } from './search-lexemes';

const LIMIT_GROWTH_FACTOR = 4;

// Snoozing hides a conversation from the list, not from a search.
const SEARCH_PREDICATES = { ...FILTER_PREDICATES, all: sql`not is_blocked` };

export type SearchQuery = ConversationQuery & { text: string };

export interface Match {
  /** The conversation's ID. */
  id: string;
  /** The time of the matching item, or the last activity if the contact itself matches. */
  matchedAt: string;
  itemId: string | null;
}

/** Returns an instant of each month that has items, newest first. Each costs one index lookup. */
async function listActiveMonths(db: Database, workspaceId: string): Promise<string[]> {
  const latestItemTime = sql`select max(occurred_at) from items where workspace_id = ${workspaceId}`;
  const { rows } = await sql<{ instant: string }>`
    with recursive months (instant) as (
      ${latestItemTime}
      union all
      select (${latestItemTime} and occurred_at < date_trunc('month', instant, 'UTC'))
      from months where instant is not null
    )
    select instant from months where instant is not null order by instant desc`.execute(db);
  return rows.map((row) => row.instant);
}

/**
 * Returns the newest `limit` matches. A conversation appears once for each month in which it
 * matches. PostgreSQL reads `monthQueries` in order, and stops when it has enough rows.
 */
async function findNewestMatches(
  db: Database,
  { workspaceId, filter, text }: SearchQuery,
  monthQueries: string[],
  limit: number,
): Promise<Match[]> {
  const isSearched = sql`conversations.workspace_id = ${workspaceId} and ${SEARCH_PREDICATES[filter]}`;
  const itemMatches = sql`
    select conversation_id as id, occurred_at as matched_at, item_id
    from unnest(${monthQueries}::tsquery[]) with ordinality as months (query, month_index), lateral (
      select distinct on (conversation_id) conversation_id, occurred_at, id as item_id
      from items where search_vector @@ query
      order by conversation_id, occurred_at desc
    ) as month_matches
    where (select ${isSearched} from conversations where id = conversation_id)
    order by month_index, occurred_at desc, conversation_id desc limit ${limit}`;
  const contactMatches = sql`
    select id, last_activity_at, null from contacts join conversations using (id)
    where contacts.workspace_id = ${workspaceId} and ${matchesContactSearch(text)} and ${isSearched}
    order by last_activity_at desc, id desc limit ${limit}`;
  const { rows } = await sql<Match>`
    (${itemMatches}) union all (${contactMatches})
    order by matched_at desc, id desc, item_id limit ${limit}`.execute(db);
  return rows;
}

function removeRepeatedConversations(matches: Match[]): Match[] {
  const matchesById = new Map<string, Match>();
  for (const match of matches) {
    if (!matchesById.has(match.id)) matchesById.set(match.id, match);
  }
  return [...matchesById.values()];
}

function removeEarlierPages(matches: Match[], cursor: string | undefined): Match[] {
  if (!cursor) return matches;
  const [time, id] = decodePageCursor(cursor);
  return matches.filter(
    (match) => match.matchedAt < time || (match.matchedAt === time && match.id < id),
  );
}

/** Returns each conversation's newest match after the cursor: all, or more than a page holds. */
export async function findMatches(db: Database, query: SearchQuery): Promise<Match[]> {
  const tokens = tokenizeText(query.text);
  const months = await listActiveMonths(db, query.workspaceId);
  const monthQueries = months.map((month) => buildSearchQuery(query.workspaceId, month, tokens));

  for (let limit = 2 * PAGE_QUERY_LIMIT; ; limit *= LIMIT_GROWTH_FACTOR) {
    const rows = await findNewestMatches(db, query, monthQueries, limit);
    const matches = removeEarlierPages(removeRepeatedConversations(rows), query.cursor);
    if (matches.length >= PAGE_QUERY_LIMIT || rows.length < limit) return matches;
  }
}
