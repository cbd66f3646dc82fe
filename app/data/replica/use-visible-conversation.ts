import type { Conversation } from '@inbox/core/models/conversation';
import { useEffect, useRef } from 'react';
import { api, UNTRACKED } from '../api/api';
import type { AppState } from '../create-store';
import { useAppSelector, useRuntime } from '../data-provider';
import { conversationHidden, conversationShown } from '../session/device-slice';
import { useIsForeground, useIsOnline } from '../session/session-hooks';
import { selectStoredTimeline } from './replica-selectors';

/** Returns the highest sequence of an inbound item that `conversation` already accounts for. */
function selectArrivalSequence(state: AppState, conversation: Conversation): number {
  return selectStoredTimeline(state, conversation.id)
    .filter((item) => item.direction === 'in' && item.sequence <= conversation.sequence)
    .reduce((maxSequence, item) => Math.max(maxSequence, item.sequence), 0);
}

/** While `conversationId` is set and the app is in front, marks it read and suppresses its alerts. */
export function useVisibleConversation(conversationId: string | null | undefined): void {
  const { store } = useRuntime();
  const isOnline = useIsOnline();
  const id = useIsForeground() ? conversationId : null;

  useEffect(() => {
    if (!id) return;
    store.dispatch(conversationShown(id));
    return () => {
      store.dispatch(conversationHidden(id));
    };
  }, [store, id]);

  const conversation = useAppSelector((state) =>
    id ? state.replica.conversations[id] : undefined,
  );
  const arrivalSequence = useAppSelector(
    (state) => conversation && selectArrivalSequence(state, conversation),
  );
  // Once per visit and per arrival, so that "Mark unread" holds while the conversation is open.
  const seenKey = conversation && isOnline ? [conversation.id, arrivalSequence].join() : null;
  const handledKeyRef = useRef<string | null>(null);

  useEffect(() => {
    if (handledKeyRef.current === seenKey) return;
    handledKeyRef.current = seenKey;
    if (seenKey === null || !conversation?.unreadCount) return;
    const request = { id: conversation.id, sequence: conversation.sequence };
    void store.dispatch(api.endpoints.markConversationRead.initiate(request, UNTRACKED));
  }, [store, seenKey, conversation]);
}

export function useVisibleConversationId(): string | null {
  return useAppSelector((state) => state.device.visibleConversationId);
}
