import type { Contact } from '@inbox/core/models/contact';
import type { Conversation, InboxFilter } from '@inbox/core/models/conversation';
import type { Item } from '@inbox/core/models/item';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { api, UNTRACKED } from '../api/api';
import { useAppSelector, useRuntime } from '../data-provider';
import { selectOutboxItems } from '../outbox/outbox-selectors';
import type { ConversationUpdate } from './pending-updates-slice';
import {
  selectCachedCalls,
  selectContact,
  selectContactsByAddress,
  selectConversation,
  selectConversationList,
  selectHasMissedCall,
  selectLastReplies,
} from './replica-selectors';

type OptionalKey = string | null | undefined;

export function useConversation(id: OptionalKey): Conversation | undefined {
  return useAppSelector((state) => (id ? selectConversation(state, id) : undefined));
}

export function useContact(id: OptionalKey): Contact | undefined {
  return useAppSelector((state) => (id ? selectContact(state, id) : undefined));
}

export function useContactByAddress(address: OptionalKey): Contact | undefined {
  return useAppSelector((state) =>
    address ? selectContactsByAddress(state).get(address) : undefined,
  );
}

export function useCachedContacts(): Contact[] {
  return useAppSelector((state) => Object.values(state.replica.contacts), shallowEqual);
}

export function useCachedCalls(): Item[] {
  return useAppSelector(selectCachedCalls);
}

export function useHasMissedCall(): boolean {
  return useAppSelector(selectHasMissedCall);
}

/** Returns the member ID of the conversation's last reply, or null if no reply is cached. */
export function useLastReplierId(conversationId: string): string | null {
  return useAppSelector(
    (state) => selectLastReplies(state).get(conversationId)?.handledByMemberId ?? null,
  );
}

export function useItem(id: OptionalKey): Item | undefined {
  return useAppSelector((state) => {
    if (!id) return undefined;
    return state.replica.items[id] ?? selectOutboxItems(state).find((item) => item.id === id);
  });
}

/** Counts cached conversations. The cache holds at least the newest 100 of each main filter. */
export function useConversationCount(filter: InboxFilter): number {
  return useAppSelector((state) => selectConversationList(state, filter).length);
}

export function useUnreadCount(): number {
  return useConversationCount('unread');
}

/** Unlike the mutation hook, it does not re-render its caller, and works after the caller unmounts. */
export function useUpdateConversation(): (update: ConversationUpdate) => Promise<Conversation> {
  const { store } = useRuntime();
  return useCallback(
    (update) =>
      store.dispatch(api.endpoints.updateConversation.initiate(update, UNTRACKED)).unwrap(),
    [store],
  );
}
