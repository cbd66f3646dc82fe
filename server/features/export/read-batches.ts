import type { Workspace } from '@inbox/core/models/business';
import type { Contact } from '@inbox/core/models/contact';
import { getFileUrl } from '@inbox/core/models/file-urls';
import type { Item } from '@inbox/core/models/item';
import { sql, type Expression, type SelectQueryBuilder, type Simplify } from 'kysely';
import { DateTime } from 'luxon';
import type { Database, Tables } from '../../platform/db/database';
import { CONTACT_COLUMNS } from '../contacts/contact-store';
import { ITEM_COLUMNS } from '../inbox/item-store';

const BATCH_SIZE = 200;

export interface ExportedItem extends Item {
  contactName: string | null;
  memberName: string | null;
  recordingName: string | null;
  /** `occurredAt` in the business's time zone. */
  localTime: DateTime;
}

/** Pages by keyset and holds no connection between batches, so a slow download blocks nothing. */
async function* readBatches<Table extends keyof Tables, Row>(
  orderedQuery: SelectQueryBuilder<Tables, Table, Row>,
  isAfterRow: (row: Simplify<Row>) => Expression<boolean>,
): AsyncGenerator<Simplify<Row>[]> {
  let lastRow: Simplify<Row> | undefined;
  do {
    const query = lastRow ? orderedQuery.where(isAfterRow(lastRow)) : orderedQuery;
    const rows = await query.limit(BATCH_SIZE).execute();
    yield rows;
    lastRow = rows[BATCH_SIZE - 1];
  } while (lastRow);
}

export function readContactBatches(db: Database, workspaceId: string): AsyncGenerator<Contact[]> {
  const query = db
    .selectFrom('contacts')
    .select(CONTACT_COLUMNS)
    .where('workspaceId', '=', workspaceId)
    .where('isDeleted', '=', false)
    .orderBy('id');
  return readBatches(query, ({ id }) => sql`id > ${id}`);
}

/** Yields the items that match `filter`, oldest first. */
export async function* readItemBatches(
  db: Database,
  workspace: Workspace,
  filter: Expression<boolean> = sql`true`,
): AsyncGenerator<ExportedItem[]> {
  const recordingFileId = sql<string>`replace(items.recording_url, ${getFileUrl('')}, '')::uuid`;
  const query = db
    .selectFrom('items')
    .select(ITEM_COLUMNS)
    .select((eb) => [
      eb
        .selectFrom('contacts')
        .select('name')
        .whereRef('contacts.id', '=', 'items.conversationId')
        .as('contactName'),
      eb
        .selectFrom('members')
        .select('displayName')
        .whereRef('members.id', '=', 'items.handledByMemberId')
        .as('memberName'),
      eb
        .selectFrom('files')
        .select('name')
        .where('files.id', '=', recordingFileId)
        .as('recordingName'),
    ])
    .where('workspaceId', '=', workspace.id)
    .where(filter)
    .orderBy('occurredAt')
    .orderBy('id');
  const batches = readBatches(
    query,
    ({ occurredAt, id }) => sql`(occurred_at, id) > (${occurredAt}, ${id})`,
  );
  for await (const rows of batches) {
    yield rows.map((row) => ({
      ...row,
      localTime: DateTime.fromJSDate(new Date(row.occurredAt), { zone: workspace.timeZone }),
    }));
  }
}
