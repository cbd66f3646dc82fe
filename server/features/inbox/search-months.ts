import { tokenizeText } from '@inbox/core/rules/search';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/db/database';
import { buildSearchQuery } from './search-lexemes';
import type { SearchQuery } from './search-query';

export interface MonthQuery {
  /** As "yyyy-MM" in UTC. */
  month: string;
  /** Matches only the workspace's items of that month. */
  tsquery: string;
}

/** Returns the months that have items, newest first. Each costs one index lookup. */
export async function listMonthQueries(
  db: Database,
  { workspaceId, text }: SearchQuery,
): Promise<MonthQuery[]> {
  const latestItemTime = sql`select max(occurred_at) from items where workspace_id = ${workspaceId}`;
  const { rows } = await sql<{ month: string }>`
    with recursive months (instant) as (
      ${latestItemTime}
      union all
      select (${latestItemTime} and occurred_at < date_trunc('month', instant))
      from months where instant is not null
    )
    select to_char(instant, 'YYYY-MM') as month from months
    where instant is not null order by instant desc`.execute(db);
  const tokens = tokenizeText(text);
  return rows.map(({ month }) => ({
    month,
    tsquery: buildSearchQuery(workspaceId, month, tokens),
  }));
}

/** Returns a table with the columns `month_query` and `month_index`, which counts from 1. */
export function buildMonthTable(months: MonthQuery[]): RawBuilder<unknown> {
  const tsqueries = months.map(({ tsquery }) => tsquery);
  // The subquery hides the array's length, for which PostgreSQL would plan each search anew.
  return sql`
    unnest((select ${tsqueries}::tsquery[])) with ordinality as months (month_query, month_index)`;
}

/** Returns how many of the first `months` together hold at most `maxMatchCount` matching items. */
export async function countSparseMonths(
  db: Database,
  months: MonthQuery[],
  maxMatchCount: number,
): Promise<number> {
  const { rows } = await sql<{ monthCount: number }>`
    select month_index - 1 as month_count
    from ${buildMonthTable(months)},
      lateral (select from items where search_vector @@ month_query offset 0) as matching_items
    order by month_index offset ${sql.lit(maxMatchCount)} limit 1`.execute(db);
  return rows[0]?.monthCount ?? months.length;
}
