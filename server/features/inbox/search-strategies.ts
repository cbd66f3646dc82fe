import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/db/database';
import { buildMonthTable, type MonthQuery } from './search-months';
import { isSearched, type Match, type SearchQuery } from './search-query';

// Three ways to find the newest `limit` matches among the items of `months`.

const RECENT_ITEMS_PER_MATCH = 4;
const SAMPLE_ITEM_COUNT = 20;

export type ItemSearch = SearchQuery & { months: MonthQuery[]; limit: number };

/**
 * Runs `matchingItems` with each month's tsquery as `month_query`, until it has enough rows. A
 * conversation appears once for each month in which it matches.
 */
async function findMonthlyMatches(
  db: Database,
  { months, ...search }: ItemSearch,
  matchingItems: RawBuilder<unknown>,
): Promise<Match[]> {
  const limit = sql.lit(search.limit);
  // "offset 0" makes PostgreSQL sort first, and then look up only the conversations that it needs.
  const { rows } = await sql<Match>`
    select month_matches.* from ${buildMonthTable(months)}, lateral (
      with newest_items as (
        select distinct on (conversation_id)
          conversation_id as id, occurred_at as matched_at, id as item_id
        from (${matchingItems}) as matching_items order by conversation_id, occurred_at desc
      )
      select * from (select * from newest_items order by matched_at desc, id desc offset 0) as matches
      where (select ${isSearched(search)} from conversations where id = matches.id)
      order by matched_at desc, id desc limit ${limit}
    ) as month_matches
    order by month_index, matched_at desc, id desc limit ${limit}`.execute(db);
  return rows;
}

/** Reads every match of each month that it needs, through the GIN index. */
export function findMatchesByMonth(db: Database, search: ItemSearch): Promise<Match[]> {
  return findMonthlyMatches(
    db,
    search,
    sql`select * from items where search_vector @@ month_query`,
  );
}

/** Reads only the newest items, so it may return fewer than `limit` matches although more exist. */
export function findRecentMatches(db: Database, search: ItemSearch): Promise<Match[]> {
  // The subquery hides the workspace's size, for which PostgreSQL would plan each search anew.
  const buildScan = (itemCount: number): RawBuilder<unknown> => sql`
    select * from (
      select * from items where workspace_id = (select ${search.workspaceId}::uuid)
      order by occurred_at desc fetch first ${sql.lit(itemCount)} rows with ties
    ) as recent_items where search_vector @@ month_query`;
  // A word that is not in the sample is too rare to be worth the full scan.
  const matchingItems = sql`
    ${buildScan(RECENT_ITEMS_PER_MATCH * search.limit)} and exists (${buildScan(SAMPLE_ITEM_COUNT)})`;
  return findMonthlyMatches(db, { ...search, months: search.months.slice(0, 1) }, matchingItems);
}

/** Reads each timeline of the filter backwards from the first of `months`, up to its first match. */
export async function findMatchesByConversation(
  db: Database,
  { months, ...search }: ItemSearch,
): Promise<Match[]> {
  const [newestMonth] = months;
  if (!newestMonth) return [];
  const tsqueries = months.map(({ tsquery }) => tsquery);
  const monthNames = months.map(({ month }) => month);
  const { rows } = await sql<Match>`
    select id, matched_at, item_id
    from conversations, lateral (
      select id as item_id, occurred_at as matched_at from items
      where conversation_id = conversations.id
        and occurred_at < to_timestamp(${newestMonth.month}, 'YYYY-MM') + interval '1 month'
        and search_vector @@
          (${tsqueries}::tsquery[])[array_position(${monthNames}, to_char(occurred_at, 'YYYY-MM'))]
      order by occurred_at desc limit 1
    ) as matches
    where ${isSearched(search)}
    order by matched_at desc, id desc limit ${sql.lit(search.limit)}`.execute(db);
  return rows;
}
