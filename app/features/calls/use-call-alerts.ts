import { CALLS_LANE, callUpdateSchema } from '@inbox/core/contract/calls';
import type { Alert } from '@inbox/core/models/alert';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { useLane, useProviders } from '../../data';
import { useOpenConversation } from '../../navigation/use-open-conversation';
import { acknowledgeCall } from './acknowledge-call';

/**
 * Asks the server about the call of an opened alert. Its reply shows the ring screen if the call is
 * still ringing, and the conversation otherwise.
 */
export function useCallAlerts(): void {
  const { calling, push } = useProviders();
  const lane = useLane(CALLS_LANE);
  const openConversation = useOpenConversation();
  const [openedAlert, setOpenedAlert] = useState<Alert>();

  useEffect(
    () =>
      push?.onAlertOpened((alert) => {
        if (calling) setOpenedAlert(alert);
        else if (alert.callId) openConversation({ conversationId: alert.conversationId });
      }),
    [calling, openConversation, push],
  );

  useEffect(() => {
    if (!openedAlert?.callId) return;
    const { callId, conversationId } = openedAlert;
    acknowledgeCall(lane, callId);
    const stopRetrying = lane.onConnect(() => acknowledgeCall(lane, callId));
    const stopListening = lane.onMessage((update) => {
      if (!v.is(callUpdateSchema, update) || update.callId !== callId) return;
      setOpenedAlert(undefined);
      if (update.status === 'ended') openConversation({ conversationId });
    });
    return () => {
      stopRetrying();
      stopListening();
    };
  }, [lane, openConversation, openedAlert]);
}
