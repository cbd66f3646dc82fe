import { useEffect, useRef } from 'react';
import { api } from '../api/api';
import { useAppSelector, useRuntime } from '../data-provider';
import { conversationHidden, conversationShown } from '../session/device-slice';
import { useIsForeground, useIsOnline } from '../session/session-hooks';
import { selectStoredTimeline } from './replica-selectors';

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
  const lastInboundItemId = useAppSelector((state) =>
    id
      ? selectStoredTimeline(state, id).findLast((item) => item.direction === 'in')?.id
      : undefined,
  );
  // Once per visit and per arrival, so that "Mark unread" holds while the conversation is open.
  const seenKey = conversation && isOnline ? [conversation.id, lastInboundItemId].join() : null;
  const handledKeyRef = useRef<string | null>(null);

  useEffect(() => {
    if (handledKeyRef.current === seenKey) return;
    handledKeyRef.current = seenKey;
    if (seenKey === null || !conversation?.unreadCount) return;
    const request = { id: conversation.id, sequence: conversation.sequence };
    void store.dispatch(api.endpoints.markConversationRead.initiate(request, { track: false }));
  }, [store, seenKey, conversation]);
}

export function useVisibleConversationId(): string | null {
  return useAppSelector((state) => state.device.visibleConversationId);
}
