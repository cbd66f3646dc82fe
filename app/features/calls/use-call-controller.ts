import { CALLS_LANE } from '@inbox/core/contract/calls';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { api, useLane, useProviders } from '../../data';
import { useSnackbar } from '../../ui';
import { createCallController, type CallController } from './create-call-controller';
import type { CurrentCallStore } from './current-call';
import { requestMicrophone } from './request-microphone';

/** Runs the call controller while mounted. Returns undefined if there is no calling provider. */
export function useCallController(store: CurrentCallStore): CallController | undefined {
  const { calling } = useProviders();
  const lane = useLane(CALLS_LANE);
  const showSnackbar = useSnackbar();
  const [placeCall] = api.usePlaceCallMutation();
  const [answerCall] = api.useAnswerCallMutation();
  const [declineCall] = api.useDeclineCallMutation();
  const [endCall] = api.useEndCallMutation();

  const [controller] = useState(
    () =>
      calling &&
      createCallController(
        {
          calling,
          lane,
          requestMicrophone,
          placeCall: (input) => placeCall(input).unwrap(),
          answerCall: (id) => answerCall({ id }).unwrap(),
          declineCall: (id, body) =>
            declineCall({ id, text: body ? { id: randomUUID(), body } : undefined }).unwrap(),
          endCall: (id) => endCall({ id }).unwrap(),
          showMessage: (message) => showSnackbar({ message }),
        },
        store,
      ),
  );

  useEffect(() => controller?.start(), [controller]);
  return controller;
}
