import { useEffect } from 'react';
import { useCatchUp, useIsForeground, useProviders, useVisibleConversationId } from '../../data';
import { useOpenConversation } from '../../navigation/use-open-conversation';
import { usePermissionSync } from './notification-permission';
import { usePushRegistration } from './use-push-registration';
import { useUnreadIndicators } from './use-unread-indicators';

/** Mounted while signed in. An alert with a `callId` belongs to the calls feature's ring screen. */
export function AlertRouter(): null {
  const { push } = useProviders();
  const catchUp = useCatchUp();
  const openConversation = useOpenConversation();
  const visibleConversationId = useVisibleConversationId();
  const isForeground = useIsForeground();
  usePermissionSync();
  usePushRegistration();
  useUnreadIndicators();

  useEffect(() => push?.onAlertReceived(() => void catchUp()), [push, catchUp]);

  useEffect(
    () =>
      push?.onAlertOpened(({ conversationId, callId }) => {
        if (callId === undefined) openConversation({ conversationId });
      }),
    [push, openConversation],
  );

  // In the background, the alert is the only way to open a call that the system refuses to ring.
  useEffect(
    () =>
      push?.suppressAlerts(({ conversationId, callId }) =>
        callId === undefined ? conversationId === visibleConversationId : isForeground,
      ),
    [push, visibleConversationId, isForeground],
  );

  return null;
}
