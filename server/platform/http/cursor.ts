import * as v from 'valibot';
import { createFieldError } from './api-error';

/** Encodes the sort key of a page's last row as an opaque string. */
export function encodeCursor(sortKey: string[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<SortKey>(
  cursor: string,
  schema: v.GenericSchema<unknown, SortKey>,
): SortKey {
  try {
    return v.parse(schema, JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', '"cursor" must be the nextCursor of an earlier page.');
  }
}
