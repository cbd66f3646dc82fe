import type { Contact } from '@inbox/core/models/contact';
import type { Conversation, InboxFilter } from '@inbox/core/models/conversation';
import type { Item } from '@inbox/core/models/item';
import { listContactAddresses } from '@inbox/core/rules/contact-addresses';
import { matchesInboxFilter } from '@inbox/core/rules/inbox-filters';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '../create-store';
import { isCovered, listConversationsNewestFirst, sortNewestFirst } from './coverage';
import { getListCoverage, resolveContactId } from './replica-state';

/** Only the conversations that have updates in flight, with those applied, by ID. */
const selectUpdatedConversations = createSelector(
  [(state: AppState) => state.replica.conversations, (state: AppState) => state.pendingUpdates],
  (storedConversations, pendingUpdates): Map<string, Conversation> => {
    const conversations = new Map<string, Conversation>();
    for (const { update } of pendingUpdates) {
      const conversation = conversations.get(update.id) ?? storedConversations[update.id];
      if (conversation) conversations.set(update.id, { ...conversation, ...update });
    }
    return conversations;
  },
);

export function selectConversation(state: AppState, id: string): Conversation | undefined {
  const currentId = resolveContactId(state.replica, id);
  return selectUpdatedConversations(state).get(currentId) ?? state.replica.conversations[currentId];
}

export function selectContact({ replica }: AppState, id: string): Contact | undefined {
  return replica.contacts[resolveContactId(replica, id)];
}

export const selectContactsByAddress = createSelector(
  [(state: AppState) => state.replica.contacts],
  (contacts): Map<string, Contact> => {
    const contactsByAddress = new Map<string, Contact>();
    for (const contact of Object.values(contacts)) {
      for (const address of listContactAddresses(contact)) contactsByAddress.set(address, contact);
    }
    return contactsByAddress;
  },
);

/** Newest first. */
export const selectConversationList = createSelector(
  [
    (state: AppState) => listConversationsNewestFirst(state.replica.conversations),
    (state: AppState) => selectUpdatedConversations(state),
    (state: AppState, filter: InboxFilter) => getListCoverage(state.replica, filter),
    (_: AppState, filter: InboxFilter) => filter,
  ],
  (conversations, updatedConversations, coverage, filter): Conversation[] =>
    conversations
      .map((row) => updatedConversations.get(row.id) ?? row)
      .filter((row) => matchesInboxFilter(row, filter) && isCovered(row, coverage)),
);

/** Oldest first. */
export const selectStoredTimeline = createSelector(
  [
    (state: AppState) => state.replica.items,
    (state: AppState, conversationId: string) => state.replica.timelineCoverage[conversationId],
    (_: AppState, conversationId: string) => conversationId,
  ],
  (items, coverage, conversationId): Item[] =>
    sortNewestFirst(
      Object.values(items).filter(
        (item) => item.conversationId === conversationId && isCovered(item, coverage),
      ),
    ).reverse(),
);

/** Calls and voicemails, newest first, without those of blocked contacts. */
export const selectCachedCalls = createSelector(
  [(state: AppState) => state.replica.items, (state: AppState) => state.replica.conversations],
  (items, conversations): Item[] =>
    sortNewestFirst(
      Object.values(items).filter(
        ({ kind, conversationId }) =>
          (kind === 'call' || kind === 'voicemail') && !conversations[conversationId]?.isBlocked,
      ),
    ),
);

export const selectHasMissedCall = createSelector(
  [(state: AppState) => state.replica.items],
  (items): boolean =>
    Object.values(items).some(
      ({ kind, direction, status }) =>
        direction === 'in' && (kind === 'voicemail' || status === 'missed'),
    ),
);

/** The newest cached text or email that a member has sent, by conversation ID. */
export const selectLastReplies = createSelector(
  [(state: AppState) => state.replica.items],
  (items): Map<string, Item> => {
    const lastReplies = new Map<string, Item>();
    for (const item of Object.values(items)) {
      const isMessage = item.kind === 'sms' || item.kind === 'email';
      if (!isMessage || item.handledByMemberId === null || item.sendAt !== null) continue;
      const lastRepliedAt = lastReplies.get(item.conversationId)?.occurredAt ?? '';
      if (item.occurredAt > lastRepliedAt) lastReplies.set(item.conversationId, item);
    }
    return lastReplies;
  },
);
