import type { Item } from '@inbox/core/models/item';
import { sql } from 'kysely';
import { ApiError } from '../../platform/http/api-error';
import { insertTombstone, type WorkspaceWrite } from '../../platform/workspace-write';
import { getConversation, saveConversation } from './conversation-store';
import { describeLastItem } from './conversation-summary';
import { getItem, ITEM_COLUMNS } from './item-store';

/** Recomputes the summary fields that `deletedItem` determined, or deletes an empty conversation. */
async function refreshConversation(write: WorkspaceWrite, deletedItem: Item): Promise<void> {
  const { conversationId, kind } = deletedItem;
  const newestItem = write.tx
    .selectFrom('items')
    .select(ITEM_COLUMNS)
    .where('conversationId', '=', conversationId)
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1);
  const countsAsActivity = sql<boolean>`not auto_reply and kind != 'note' and send_at is null`;
  const lastItem =
    (await newestItem.where(countsAsActivity).executeTakeFirst()) ??
    (await newestItem.executeTakeFirst());
  if (!lastItem) {
    await write.tx.deleteFrom('conversations').where('id', '=', conversationId).execute();
    await insertTombstone(write, {
      entity: 'conversation',
      id: conversationId,
      replacedById: null,
    });
    return;
  }
  const hasSameKind = (await newestItem.where('kind', '=', kind).executeTakeFirst()) !== undefined;
  await saveConversation(write, {
    ...(await getConversation(write, conversationId)),
    ...describeLastItem(lastItem),
    ...(kind === 'sms' ? { hasTexts: hasSameKind } : { hasEmails: hasSameKind }),
  });
}

export async function cancelItem(write: WorkspaceWrite, itemId: string): Promise<void> {
  const item = await getItem(write.tx, write.workspace.id, itemId);
  const isMessage = item.kind === 'sms' || item.kind === 'email';
  if (!isMessage || (item.sendAt === null && item.status !== 'failed')) {
    throw new ApiError(409, {
      code: 'not_cancellable',
      message: 'Only a scheduled or failed message can be cancelled.',
    });
  }
  await write.tx.deleteFrom('items').where('id', '=', itemId).execute();
  await insertTombstone(write, { entity: 'item', id: itemId, replacedById: null });
  await refreshConversation(write, item);
}
