import type { Database } from '../../platform/db/database';
import type { ConversationRow } from '../../platform/db/tables/inbox';
import { insertTombstone, type WorkspaceWrite } from '../../platform/workspace-write';
import { findConversation, saveConversation } from '../inbox/conversation-store';
import { getEarlierTimestamp, getLaterTimestamp } from '../inbox/conversation-summary';

/** Returns the summary of two joined timelines. The caller sets its IDs and its block state. */
function mergeConversationRows(
  primary: ConversationRow,
  secondary: ConversationRow,
): ConversationRow {
  const newerRow = secondary.lastActivityAt > primary.lastActivityAt ? secondary : primary;
  const areBothSnoozed = primary.snoozedUntil !== null && secondary.snoozedUntil !== null;
  return {
    ...newerRow,
    unreadCount: primary.unreadCount + secondary.unreadCount,
    unreadSequence: Math.max(primary.unreadSequence, secondary.unreadSequence),
    hasCalls: primary.hasCalls || secondary.hasCalls,
    hasTexts: primary.hasTexts || secondary.hasTexts,
    hasEmails: primary.hasEmails || secondary.hasEmails,
    // A reply in one timeline was written without seeing the other, so it answers nothing there.
    waitingSince: getEarlierTimestamp(primary.waitingSince, secondary.waitingSince),
    lastRequestAt: getLaterTimestamp(primary.lastRequestAt, secondary.lastRequestAt),
    snoozedUntil: areBothSnoozed
      ? getEarlierTimestamp(primary.snoozedUntil, secondary.snoozedUntil)
      : null,
    assigneeId: primary.assigneeId ?? secondary.assigneeId,
    isUrgent: primary.isUrgent || secondary.isUrgent,
    suggestedAddress: primary.suggestedAddress ?? secondary.suggestedAddress,
  };
}

async function countItems(db: Database, conversationId: string): Promise<number> {
  const { itemCount } = await db
    .selectFrom('items')
    .select(db.fn.countAll<number>().as('itemCount'))
    .where('conversationId', '=', conversationId)
    .executeTakeFirstOrThrow();
  return itemCount;
}

/**
 * Moves the shorter timeline into the longer, because each moved item is rewritten under the
 * workspace lock. The caller deletes the absorbed contact, and with it the emptied conversation.
 */
export async function mergeTimelines(
  write: WorkspaceWrite,
  primaryId: string,
  secondaryId: string,
): Promise<{ survivorId: string; absorbedId: string }> {
  const { tx, workspace, sequence } = write;
  const primary = await findConversation(tx, workspace.id, primaryId);
  const secondary = await findConversation(tx, workspace.id, secondaryId);
  if (!secondary) return { survivorId: primaryId, absorbedId: secondaryId };
  if (!primary) return { survivorId: secondaryId, absorbedId: primaryId };

  const isPrimaryShorter = (await countItems(tx, primaryId)) < (await countItems(tx, secondaryId));
  const survivorId = isPrimaryShorter ? secondaryId : primaryId;
  const absorbedId = isPrimaryShorter ? primaryId : secondaryId;
  const summary = mergeConversationRows(primary, secondary);
  await saveConversation(write, { ...summary, id: survivorId, contactId: survivorId });
  await tx
    .updateTable('items')
    .set({ conversationId: survivorId, sequence })
    .where('conversationId', '=', absorbedId)
    .execute();
  await insertTombstone(write, {
    entity: 'conversation',
    id: absorbedId,
    replacedById: survivorId,
  });
  return { survivorId, absorbedId };
}
