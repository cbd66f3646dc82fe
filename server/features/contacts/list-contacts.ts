import type { ContactPage } from '@inbox/core/contract/contacts';
import { idSchema, textSchema } from '@inbox/core/fields/common';
import { PAGE_SIZE } from '@inbox/core/limits';
import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../../platform/db/database';
import { decodeCursor, encodeCursor } from '../../platform/http/cursor';
import { matchesContactSearch } from './contact-search';
import { CONTACT_COLUMNS } from './contact-store';

/** Each is the predicate of a partial index on contacts. */
const FILTER_PREDICATES = {
  listed: sql<boolean>`not is_deleted`,
  blocked: sql<boolean>`blocked_addresses != '{}'`,
};

const cursorSchema = v.tuple([textSchema, idSchema]);

interface ContactQuery {
  workspaceId: string;
  filter: keyof typeof FILTER_PREDICATES;
  searchText?: string;
  cursor?: string;
}

function isAfterCursor(cursor: string | undefined): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const [sortKey, id] = decodeCursor(cursor, cursorSchema);
  return sql`(sort_key, id) > (${sortKey}, ${id})`;
}

export async function listContacts(
  db: Database,
  { workspaceId, filter, searchText, cursor }: ContactQuery,
): Promise<ContactPage> {
  const rows = await db
    .selectFrom('contacts')
    .select([...CONTACT_COLUMNS, 'sortKey'])
    .where('workspaceId', '=', workspaceId)
    .where(FILTER_PREDICATES[filter])
    .where(searchText ? matchesContactSearch(searchText) : sql<boolean>`true`)
    .where(isAfterCursor(cursor))
    .orderBy('sortKey')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    contacts: rows.slice(0, PAGE_SIZE).map(({ sortKey, ...contact }) => contact),
    nextCursor: lastRow ? encodeCursor([lastRow.sortKey, lastRow.id]) : null,
  };
}
