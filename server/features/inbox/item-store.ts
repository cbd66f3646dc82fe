import type { Contact } from '@inbox/core/models/contact';
import { ITEM_DEFAULTS, itemSchema, type Item } from '@inbox/core/models/item';
import { v7 as generateId } from 'uuid';
import type { Database, Row } from '../../platform/db/database';
import { defineBatchedInsert } from '../../platform/db/define-batched-insert';
import type { ConversationRow } from '../../platform/db/tables/inbox';
import { isUniqueViolation } from '../../platform/db/unique-violation';
import { createIdConflictError, createNotFoundError } from '../../platform/http/api-error';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { findConversation, getConversation, saveConversation } from './conversation-store';
import { applyItemState, applyNewItem, createConversation } from './conversation-summary';
import { buildSearchVector } from './search-lexemes';
import type { Timeline } from './timelines';

export const ITEM_COLUMNS = Object.keys(itemSchema.entries) as (keyof Item)[];

type RequiredItemFields = Pick<Item, 'kind' | 'direction' | 'status' | 'fromAddr' | 'toAddr'>;

export type ItemChanges = Partial<Omit<Item, 'id' | 'conversationId' | 'sequence'>>;
export type NewItem = RequiredItemFields &
  ItemChanges & { id?: string; dedupeKey?: Buffer; sendKey?: string };

type ItemValues = Omit<Item, 'attachments' | 'email'> & {
  attachments: string;
  email: string | null;
  searchVector: string;
};

function toItemValues(workspaceId: string, item: Item): ItemValues {
  return {
    ...item,
    attachments: JSON.stringify(item.attachments),
    email: item.email && JSON.stringify(item.email),
    searchVector: buildSearchVector(workspaceId, item),
  };
}

/** Returns `now`, moved past the last activity if clocks disagree or the millisecond is the same. */
export function getNextOccurredAt(conversation: ConversationRow | undefined, now: Date): string {
  const earliestMs = conversation ? Date.parse(conversation.lastActivityAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

export function findItem(
  db: Database,
  workspaceId: string,
  itemId: string,
): Promise<Item | undefined> {
  return db
    .selectFrom('items')
    .select(ITEM_COLUMNS)
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', itemId)
    .executeTakeFirst();
}

export async function getItem(db: Database, workspaceId: string, itemId: string): Promise<Item> {
  const item = await findItem(db, workspaceId, itemId);
  if (!item) throw createNotFoundError('message');
  return item;
}

type ItemRow = ItemValues & Pick<Row<'items'>, 'workspaceId' | 'dedupeKey' | 'sendKey'>;

const insertItemRow = defineBatchedInsert((db, rows: ItemRow[]) =>
  db.insertInto('items').values(rows),
);

/**
 * Adds an item to a timeline that was read in the same write. Without `occurredAt` it becomes the
 * newest item. Its statements start at once, so a later one in the pipeline may refer to the item.
 */
export async function appendItem(
  write: WorkspaceWrite,
  { contact, conversation }: Timeline,
  newItem: NewItem,
): Promise<Item> {
  const { tx, workspace, sequence, now } = write;
  const {
    id = generateId(),
    occurredAt = getNextOccurredAt(conversation, now),
    dedupeKey = null,
    sendKey = null,
    ...fields
  } = newItem;
  const item: Item = {
    id,
    occurredAt,
    conversationId: contact.id,
    sequence,
    ...ITEM_DEFAULTS,
    ...fields,
  };

  const summary = applyNewItem(conversation ?? createConversation(contact, item), item);
  const row = {
    ...toItemValues(workspace.id, item),
    workspaceId: workspace.id,
    dedupeKey,
    sendKey,
  };
  try {
    await Promise.all([saveConversation(write, summary), insertItemRow(tx, row)]);
  } catch (error) {
    throw isUniqueViolation(error) ? createIdConflictError() : error;
  }
  return item;
}

/** Reads the contact's conversation, then calls `appendItem`. */
export async function insertItem(
  write: WorkspaceWrite,
  contact: Contact,
  newItem: NewItem,
): Promise<Item> {
  const conversation = await findConversation(write.tx, write.workspace.id, contact.id);
  return appendItem(write, { contact, conversation }, newItem);
}

/** Changes an item that was read in the same write, and its conversation's summary. */
export async function updateItem(
  write: WorkspaceWrite,
  previous: Item,
  changes: ItemChanges,
): Promise<Item> {
  const item: Item = { ...previous, ...changes, sequence: write.sequence };
  const { tx, workspace } = write;
  const [conversation] = await Promise.all([
    getConversation(write, item.conversationId),
    tx
      .updateTable('items')
      .set(toItemValues(workspace.id, item))
      .where('id', '=', item.id)
      .execute(),
  ]);
  await saveConversation(write, applyItemState(conversation, item));
  return item;
}
