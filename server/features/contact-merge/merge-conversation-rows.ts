import type { ConversationRow } from '../../platform/db/tables/inbox';
import { getEarlierTimestamp, getLaterTimestamp } from '../inbox/conversation-summary';

/** Returns the summary of two joined timelines. The caller sets its IDs and its block state. */
export function mergeConversationRows(
  target: ConversationRow,
  source: ConversationRow,
): ConversationRow {
  const newerRow = source.lastActivityAt > target.lastActivityAt ? source : target;
  const areBothSnoozed = target.snoozedUntil !== null && source.snoozedUntil !== null;
  return {
    ...newerRow,
    unreadCount: target.unreadCount + source.unreadCount,
    unreadSequence: Math.max(target.unreadSequence, source.unreadSequence),
    hasCalls: target.hasCalls || source.hasCalls,
    hasTexts: target.hasTexts || source.hasTexts,
    hasEmails: target.hasEmails || source.hasEmails,
    // A reply in one timeline was written without seeing the other, so it answers nothing there.
    waitingSince: getEarlierTimestamp(target.waitingSince, source.waitingSince),
    lastRequestAt: getLaterTimestamp(target.lastRequestAt, source.lastRequestAt),
    snoozedUntil: areBothSnoozed
      ? getEarlierTimestamp(target.snoozedUntil, source.snoozedUntil)
      : null,
    assigneeId: target.assigneeId ?? source.assigneeId,
    isUrgent: target.isUrgent || source.isUrgent,
    suggestedAddress: target.suggestedAddress ?? source.suggestedAddress,
  };
}
