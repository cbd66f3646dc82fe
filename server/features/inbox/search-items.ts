import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';
import { countSparseMonths, listMonthQueries } from './search-months';
import { isSearched, type Match, type SearchQuery } from './search-query';
import {
  findMatchesByConversation,
  findMatchesByMonth,
  findRecentMatches,
  type ItemSearch,
} from './search-strategies';

const MAX_NARROW_FILTER_CONVERSATION_COUNT = 1000;
export const MAX_SPARSE_MATCH_COUNT = 1000;

async function isNarrowFilter(db: Database, query: SearchQuery): Promise<boolean> {
  if (query.filter === 'all') return false;
  // The order makes PostgreSQL read the filter's partial index.
  const { rows } = await sql`
    select from conversations where ${isSearched(query)} order by last_activity_at
    offset ${sql.lit(MAX_NARROW_FILTER_CONVERSATION_COUNT)} limit 1`.execute(db);
  return rows.length === 0;
}

/**
 * A filter with few conversations may never fill a page, so the index would yield every match in
 * the workspace. From the month in which the words prove frequent, timelines are cheaper to read.
 */
async function findNarrowFilterMatches(db: Database, search: ItemSearch): Promise<Match[]> {
  const { months } = search;
  const sparseMonthCount = await countSparseMonths(db, months, MAX_SPARSE_MATCH_COUNT);
  const matchLists = await Promise.all([
    findMatchesByMonth(db, { ...search, months: months.slice(0, sparseMonthCount) }),
    findMatchesByConversation(db, { ...search, months: months.slice(sparseMonthCount) }),
  ]);
  return matchLists.flat();
}

/** Returns at least the newest `limit` matches. A conversation may appear more than once. */
export async function findItemMatches(
  db: Database,
  query: SearchQuery,
  limit: number,
): Promise<Match[]> {
  const [months, isNarrow] = await Promise.all([
    listMonthQueries(db, query),
    isNarrowFilter(db, query),
  ]);
  const search = { ...query, months, limit };
  if (isNarrow) return findNarrowFilterMatches(db, search);
  const recentMatches = await findRecentMatches(db, search);
  return recentMatches.length === limit ? recentMatches : findMatchesByMonth(db, search);
}
