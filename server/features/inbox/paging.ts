import { encodePageCursor } from '@inbox/core/contract/page-cursor';
import { idSchema, timestampSchema } from '@inbox/core/fields/common';
import { PAGE_SIZE } from '@inbox/core/limits';
import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';
import { decodeCursor } from '../../platform/http/cursor';

/** One row more than a page, which shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

const sortKeySchema = v.tuple([timestampSchema, idSchema]);

export function decodePageCursor(cursor: string): [time: string, id: string] {
  return decodeCursor(cursor, sortKeySchema);
}

/** The keyset condition for rows ordered by (`timeColumn`, id) descending. */
export function isBeforeCursor(
  timeColumn: string,
  cursor: string | undefined,
): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const [time, id] = decodePageCursor(cursor);
  return sql`(${sql.ref(timeColumn)}, id) < (${time}, ${id})`;
}

export function toPage<Row extends { id: string }>(
  rows: Row[],
  getTime: (row: Row) => string,
): { rows: Row[]; nextCursor: string | null } {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    rows: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow ? encodePageCursor({ time: getTime(lastRow), id: lastRow.id }) : null,
  };
}
