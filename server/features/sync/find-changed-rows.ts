import type { Changes, Tombstone } from '@inbox/core/contract/sync';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/db/database';
import { defineQuery } from '../../platform/db/define-query';
import { CONTACT_COLUMNS } from '../contacts/contact-store';
import { CONVERSATION_COLUMNS } from '../inbox/conversation-store';
import { ITEM_COLUMNS } from '../inbox/item-store';

const MAX_DELTA_ROW_COUNT = 500;
const TOMBSTONE_COLUMNS = ['entity', 'id', 'sequence', 'replacedById'] as const;

type ChangedRows = Pick<Changes, 'conversations' | 'contacts' | 'items' | 'tombstones'>;

interface ChangeRange {
  workspaceId: string;
  since: number;
}

function buildRangeClauses({ workspaceId, since }: ChangeRange): RawBuilder<unknown> {
  return sql`
    where workspace_id = ${workspaceId} and sequence > ${since}
    order by sequence limit ${MAX_DELTA_ROW_COUNT + 1}`;
}

const selectConversations = defineQuery((db, range: ChangeRange) =>
  db.selectFrom('conversations').select(CONVERSATION_COLUMNS).modifyEnd(buildRangeClauses(range)),
);

const selectChangedContacts = defineQuery((db, range: ChangeRange) =>
  db.selectFrom('contacts').select(CONTACT_COLUMNS).modifyEnd(buildRangeClauses(range)),
);

const selectItems = defineQuery((db, range: ChangeRange) =>
  db.selectFrom('items').select(ITEM_COLUMNS).modifyEnd(buildRangeClauses(range)),
);

const selectTombstones = defineQuery((db, range: ChangeRange) =>
  db.selectFrom('tombstones').select(TOMBSTONE_COLUMNS).modifyEnd(buildRangeClauses(range)),
);

const selectUnchangedContacts = defineQuery((db, range: ChangeRange) => {
  const contactIds = sql`array(select contact_id from conversations ${buildRangeClauses(range)})`;
  return db
    .selectFrom('contacts')
    .select(CONTACT_COLUMNS)
    .where('id', '=', sql<string>`any(${contactIds})`)
    .where('sequence', '<=', range.since);
});

/** Returns null if a table has more changed rows than a delta may hold. */
export async function findChangedRows(
  tx: Database,
  workspaceId: string,
  since: number,
): Promise<ChangedRows | null> {
  const range = { workspaceId, since };
  const [conversations, changedContacts, items, tombstones, unchangedContacts] = await Promise.all([
    selectConversations(tx, range),
    selectChangedContacts(tx, range),
    selectItems(tx, range),
    selectTombstones(tx, range),
    selectUnchangedContacts(tx, range),
  ]);
  const isOverLimit = [conversations, changedContacts, items, tombstones].some(
    (rows) => rows.length > MAX_DELTA_ROW_COUNT,
  );
  if (isOverLimit) return null;
  return { conversations, contacts: [...changedContacts, ...unchangedContacts], items, tombstones };
}

/** Returns the tombstones of the contacts that were merged into another after `since`. */
export function findMergeTombstones(
  tx: Database,
  workspaceId: string,
  since: number,
): Promise<Tombstone[]> {
  return tx
    .selectFrom('tombstones')
    .select(TOMBSTONE_COLUMNS)
    .where('workspaceId', '=', workspaceId)
    .where('sequence', '>', since)
    .where('entity', '=', 'contact')
    .where('replacedById', 'is not', null)
    .orderBy('sequence')
    .limit(MAX_DELTA_ROW_COUNT)
    .execute();
}
