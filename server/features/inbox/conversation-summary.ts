import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import type { Item } from '@inbox/core/models/item';
import { isDialable } from '@inbox/core/rules/phone-numbers';
import { parseSmsKeyword } from '@inbox/core/rules/sms-keywords';
import { getItemSnippet } from '@inbox/core/rules/snippets';
import type { ConversationRow } from '../../platform/db/tables/inbox';

type LastItemFields = Pick<
  ConversationRow,
  'snippet' | 'lastItemId' | 'lastItemKind' | 'lastItemDirection' | 'lastItemStatus'
>;

export function describeLastItem(item: Item): LastItemFields {
  return {
    snippet: getItemSnippet(item),
    lastItemId: item.id,
    lastItemKind: item.kind,
    lastItemDirection: item.direction,
    lastItemStatus: item.status,
  };
}

/** Auto-replies, notes and scheduled items neither replace the snippet nor reorder the inbox. */
export function countsAsActivity(item: Item): boolean {
  return !item.autoReply && item.kind !== 'note' && item.sendAt === null;
}

function countsAsUnread(item: Item): boolean {
  return item.direction === 'in' && item.status !== 'answered';
}

function needsReply(item: Item): boolean {
  if (item.kind === 'email') return !item.email?.isAutomatic;
  return isDialable(item.fromAddr) && parseSmsKeyword(item.body ?? '') !== 'opt_out';
}

function countsAsReply(item: Item): boolean {
  if (item.status === 'answered') return true;
  return countsAsActivity(item) && (item.status === 'sent' || item.status === 'delivered');
}

export function getEarlierTimestamp(a: string | null, b: string | null): string | null {
  return a === null || (b !== null && b < a) ? b : a;
}

export function getLaterTimestamp(a: string | null, b: string | null): string | null {
  return a === null || (b !== null && b > a) ? b : a;
}

export function createConversation(contact: Contact, firstItem: Item): ConversationRow {
  return {
    id: contact.id,
    contactId: contact.id,
    workspaceId: contact.workspaceId,
    sequence: firstItem.sequence,
    ...describeLastItem(firstItem),
    lastActivityAt: firstItem.occurredAt,
    unreadCount: 0,
    unreadSequence: 0,
    hasCalls: false,
    hasTexts: false,
    hasEmails: false,
    waitingSince: null,
    lastRequestAt: null,
    replyItemId: null,
    waitingSinceBeforeReply: null,
    snoozedUntil: null,
    assigneeId: null,
    isUrgent: false,
    isBlocked: isContactBlocked(contact),
    suggestedAddress: null,
  };
}

function applyReplyState(conversation: ConversationRow, item: Item): ConversationRow {
  const { waitingSince, lastRequestAt, replyItemId, waitingSinceBeforeReply } = conversation;
  if (item.id === replyItemId) {
    if (item.status !== 'failed') return conversation;
    return {
      ...conversation,
      waitingSince: getEarlierTimestamp(waitingSinceBeforeReply, waitingSince),
      replyItemId: null,
    };
  }
  // A message that is sent later cannot answer what arrived after it was written.
  const writtenAt = item.writtenAt ?? item.occurredAt;
  const answersLastRequest = countsAsReply(item) && writtenAt >= (lastRequestAt ?? '');
  if (!answersLastRequest) return conversation;
  return {
    ...conversation,
    waitingSince: null,
    isUrgent: false,
    replyItemId: item.id,
    waitingSinceBeforeReply: waitingSince,
  };
}

/** Returns the conversation after `item` was inserted or changed. Idempotent. */
export function applyItemState(conversation: ConversationRow, item: Item): ConversationRow {
  const isNewest = countsAsActivity(item) && item.occurredAt >= conversation.lastActivityAt;
  const isLastItem = isNewest || item.id === conversation.lastItemId;
  return {
    ...applyReplyState(conversation, item),
    ...(isLastItem && describeLastItem(item)),
    lastActivityAt: isNewest ? item.occurredAt : conversation.lastActivityAt,
    hasCalls: conversation.hasCalls || item.kind === 'call' || item.kind === 'voicemail',
    hasTexts: conversation.hasTexts || item.kind === 'sms',
    hasEmails: conversation.hasEmails || item.kind === 'email',
  };
}

/** Returns the conversation after `item` was inserted. Apply it once per item. */
export function applyNewItem(previous: ConversationRow, item: Item): ConversationRow {
  const conversation = applyItemState(previous, item);
  if (!countsAsUnread(item) || conversation.isBlocked) return conversation;
  return {
    ...conversation,
    unreadCount: conversation.unreadCount + 1,
    unreadSequence: item.sequence,
    snoozedUntil: null,
    ...(needsReply(item) && {
      waitingSince: getEarlierTimestamp(conversation.waitingSince, item.occurredAt),
      lastRequestAt: getLaterTimestamp(conversation.lastRequestAt, item.occurredAt),
    }),
  };
}
