import { getContactSearchTerms } from '@inbox/core/rules/search';
import { sql, type RawBuilder } from 'kysely';

/** A condition on the contacts table. Terms are alphanumeric, so they hold no LIKE wildcard. */
export function matchesContactSearch(query: string): RawBuilder<boolean> {
  const conditions = getContactSearchTerms(query).map(
    (term) => sql`search_text like ${`%${term}%`}`,
  );
  return conditions.length > 0 ? sql`(${sql.join(conditions, sql` and `)})` : sql`false`;
}
