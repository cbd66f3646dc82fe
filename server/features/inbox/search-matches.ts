import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';
import { matchesContactSearch } from '../contacts/contact-search';
import { decodePageCursor, PAGE_QUERY_LIMIT } from './paging';
import { findItemMatches } from './search-items';
import { isSearched, type Match, type SearchQuery } from './search-query';

// A conversation can match more than once, so a page takes more matches than it has rows.
const INITIAL_LIMIT = 2 * PAGE_QUERY_LIMIT;
const LIMIT_GROWTH_FACTOR = 4;

async function findContactMatches(
  db: Database,
  query: SearchQuery,
  limit: number,
): Promise<Match[]> {
  const { rows } = await sql<Match>`
    select id, last_activity_at as matched_at, null as item_id
    from contacts join conversations using (id, workspace_id)
    where ${isSearched(query)} and ${matchesContactSearch(query.text)}
    order by last_activity_at desc, id desc limit ${limit}`.execute(db);
  return rows;
}

/** Timestamps and IDs have a fixed width, so the joined text sorts as PostgreSQL sorts the pair. */
function getSortKey({ matchedAt, id }: Match): string {
  return matchedAt + id;
}

function sortMatchesByRecency(matches: Match[]): Match[] {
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
  for (let limit = INITIAL_LIMIT; ; limit *= LIMIT_GROWTH_FACTOR) {
    const matchLists = await Promise.all([
      findItemMatches(db, query, limit),
      findContactMatches(db, query, limit),
    ]);
    const newestMatches = sortMatchesByRecency(matchLists.flat()).slice(0, limit);
    const matches = removeEarlierPages(removeRepeatedConversations(newestMatches), query.cursor);
    if (matches.length >= PAGE_QUERY_LIMIT || newestMatches.length < limit) return matches;
  }
}
