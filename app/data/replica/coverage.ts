import type { Conversation } from '@inbox/core/models/conversation';
import type { Item } from '@inbox/core/models/item';
import { weakMapMemoize } from '@reduxjs/toolkit';
import * as v from 'valibot';

const sortKeySchema = v.object({ time: v.string(), id: v.string() });

/**
 * The part of a list that the replica holds without gaps: all of it, or every row from the newest
 * back to a sort key. It stays gap-free because the change feed delivers every changed row.
 */
export const coverageSchema = v.union([v.literal('complete'), sortKeySchema]);

export type SortKey = v.InferOutput<typeof sortKeySchema>;
export type Coverage = v.InferOutput<typeof coverageSchema>;

export function getSortKey(row: Conversation | Item): SortKey {
  return { time: 'occurredAt' in row ? row.occurredAt : row.lastActivityAt, id: row.id };
}

function isBefore(a: SortKey, b: SortKey): boolean {
  return a.time === b.time ? a.id < b.id : a.time < b.time;
}

export function sortNewestFirst<Row extends Conversation | Item>(rows: Row[]): Row[] {
  return [...rows].sort((a, b) => (isBefore(getSortKey(a), getSortKey(b)) ? 1 : -1));
}

/** Memoized, so that every filter and the cache save share one sort per change. */
export const listConversationsNewestFirst = weakMapMemoize(
  (conversationsById: Record<string, Conversation>): readonly Conversation[] =>
    sortNewestFirst(Object.values(conversationsById)),
);

function isWider(a: Coverage | undefined, b: Coverage | undefined): boolean {
  if (a === undefined || b === 'complete') return false;
  return b === undefined || a === 'complete' || isBefore(a, b);
}

export function getWiderCoverage<C extends Coverage | undefined>(a: C, b: C | undefined): C {
  return b !== undefined && isWider(b, a) ? b : a;
}

export function getNarrowerCoverage<C extends Coverage | undefined>(a: C, b: C): C {
  return isWider(a, b) ? b : a;
}

/** Returns the coverage of `newestRows`, which is the result of a query limited to `limit` rows. */
export function getPrefixCoverage(newestRows: (Conversation | Item)[], limit: number): Coverage {
  const lastRow = newestRows[limit - 1];
  return lastRow ? getSortKey(lastRow) : 'complete';
}

/** Hides the cached rows that lie beyond a gap. Without any coverage, every cached row shows. */
export function isCovered(row: Conversation | Item, coverage: Coverage | undefined): boolean {
  return coverage === undefined || coverage === 'complete' || getSortKey(row).time >= coverage.time;
}
