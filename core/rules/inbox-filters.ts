import type { Conversation, InboxFilter } from '../models/conversation';

/** The app's counterpart of the server's filter predicates, applied to cached conversations. */
export function matchesInboxFilter(conversation: Conversation, filter: InboxFilter): boolean {
  if (conversation.isBlocked) return filter === 'blocked';
  if (conversation.snoozedUntil !== null) return filter === 'snoozed';
  const matches: Record<InboxFilter, boolean> = {
    all: true,
    unread: conversation.unreadCount > 0,
    needs_reply: conversation.waitingSince !== null,
    calls: conversation.hasCalls,
    texts: conversation.hasTexts,
    email: conversation.hasEmails,
    snoozed: false,
    blocked: false,
  };
  return matches[filter];
}
