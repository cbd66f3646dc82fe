import { tokenizeText } from '@inbox/core/rules/search';
import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';
import { matchesContactSearch } from '../contacts/contact-search';
import { FILTER_PREDICATES } from './filter-predicates';
import type { ConversationQuery } from './list-conversations';
import { decodePageCursor, PAGE_QUERY_LIMIT } from './paging';
import { buildSearchQuery, getMonth } from './search-lexemes';

const LIMIT_GROWTH_FACTOR = 4;
const NARROW_FILTER_ITEM_LIMIT = 5000;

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
 * matches. PostgreSQL reads the months in order, and stops when it has enough rows.
 */
async function findMatchesByMonth(
  db: Database,
  { workspaceId, filter, text }: SearchQuery,
  limit: number,
): Promise<Match[]> {
  const tokens = tokenizeText(text);
  const months = await listActiveMonths(db, workspaceId);
  const monthQueries = months.map((month) => buildSearchQuery(workspaceId, month, tokens));
  const { rows } = await sql<Match>`
    select id, matched_at, (
      select id from items
      where conversation_id = matches.id and occurred_at = matched_at and search_vector @@ query
      limit 1
    ) as item_id
    from unnest(${monthQueries}::tsquery[]) with ordinality as months (query, month_index), lateral (
      select conversation_id as id, max(occurred_at) as matched_at
      from items where search_vector @@ query group by conversation_id
    ) as matches
    where (
      select workspace_id = ${workspaceId} and ${SEARCH_PREDICATES[filter]}
      from conversations where id = matches.id
    )
    order by month_index, matched_at desc, id desc limit ${limit}`.execute(db);
  return rows;
}

/** Returns the newest `limit` matches. It reads each timeline backwards, up to its first match. */
async function findMatchesByConversation(
  db: Database,
  { workspaceId, filter, text }: SearchQuery,
  limit: number,
): Promise<Match[]> {
  const tokens = tokenizeText(text);
  const months = await listActiveMonths(db, workspaceId);
  const monthQueries = months.map((month) => buildSearchQuery(workspaceId, month, tokens));
  const monthIndex = sql`array_position(${months.map(getMonth)}, to_char(occurred_at, 'YYYY-MM'))`;
  const { rows } = await sql<Match>`
    select id, matched_at, item_id
    from conversations, lateral (
      select id as item_id, occurred_at as matched_at from items
      where conversation_id = conversations.id
        and search_vector @@ (${monthQueries}::tsquery[])[${monthIndex}]
      order by occurred_at desc limit 1
    ) as matches
    where workspace_id = ${workspaceId} and ${SEARCH_PREDICATES[filter]}
    order by matched_at desc, id desc limit ${limit}`.execute(db);
  return rows;
}

/**
 * Tells whether the filter's conversations have few enough items to read them all. They may never
 * fill a page, so `findMatchesByMonth` would read every match in the workspace.
 */
async function isNarrowFilter(
  db: Database,
  { workspaceId, filter }: SearchQuery,
): Promise<boolean> {
  if (filter === 'all') return false;
  // The inner limit keeps PostgreSQL from replacing the index lookups with a hash join.
  const { rows } = await sql`
    select from conversations, lateral (
      select from items where conversation_id = conversations.id
      limit ${sql.lit(NARROW_FILTER_ITEM_LIMIT + 1)}
    ) as timeline
    where workspace_id = ${workspaceId} and ${SEARCH_PREDICATES[filter]}
    order by last_activity_at desc offset ${sql.lit(NARROW_FILTER_ITEM_LIMIT)} limit 1`.execute(db);
  return rows.length === 0;
}

async function findContactMatches(
  db: Database,
  { workspaceId, filter, text }: SearchQuery,
  limit: number,
): Promise<Match[]> {
  const { rows } = await sql<Match>`
    select id, last_activity_at as matched_at, null as item_id
    from contacts join conversations using (id, workspace_id)
    where workspace_id = ${workspaceId} and ${SEARCH_PREDICATES[filter]}
      and ${matchesContactSearch(text)}
    order by last_activity_at desc, id desc limit ${limit}`.execute(db);
  return rows;
}

/** Timestamps and IDs have a fixed width, so the joined text sorts as PostgreSQL sorts the pair. */
function getSortKey({ matchedAt, id }: Match): string {
  return matchedAt + id;
}

function sortNewestFirst(matches: Match[]): Match[] {
  return matches.toSorted((a, b) => getSortKey(b).localeCompare(getSortKey(a), 'en'));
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
  const cursorSortKey = decodePageCursor(cursor).join('');
  return matches.filter((match) => getSortKey(match) < cursorSortKey);
}

/** Returns each conversation's newest match after the cursor: all, or more than a page holds. */
export async function findMatches(db: Database, query: SearchQuery): Promise<Match[]> {
  const isNarrow = await isNarrowFilter(db, query);
  const findItemMatches = isNarrow ? findMatchesByConversation : findMatchesByMonth;
  for (let limit = 2 * PAGE_QUERY_LIMIT; ; limit *= LIMIT_GROWTH_FACTOR) {
    const matchLists = await Promise.all([
      findItemMatches(db, query, limit),
      findContactMatches(db, query, limit),
    ]);
    const newestMatches = sortNewestFirst(matchLists.flat()).slice(0, limit);
    const matches = removeEarlierPages(removeRepeatedConversations(newestMatches), query.cursor);
    if (matches.length >= PAGE_QUERY_LIMIT || newestMatches.length < limit) return matches;
  }
}
