import { useEffect } from 'react';
import { useCatchUp, useIsForeground, useProviders, useVisibleConversationId } from '../../data';
import { useOpenConversation } from '../../navigation/use-open-conversation';
import { usePermissionSync } from './notification-permission';
import { usePushRegistration } from './use-push-registration';
import { useUnreadIndicators } from './use-unread-indicators';

/** Mounted while signed in. An alert with a `callId` belongs to the calls feature's ring screen. */
export function AlertRouter(): null {
  const { calling, push } = useProviders();
  const catchUp = useCatchUp();
  const openConversation = useOpenConversation();
  const visibleConversationId = useVisibleConversationId();
  const hasRingScreen = useIsForeground() || calling?.systemCallScreen !== undefined;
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

  useEffect(
    () =>
      push?.suppressAlerts(({ conversationId, callId }) =>
        callId === undefined ? conversationId === visibleConversationId : hasRingScreen,
      ),
    [push, visibleConversationId, hasRingScreen],
  );

  return null;
}
