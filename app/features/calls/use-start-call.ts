import { dialedNumberSchema } from '@inbox/core/contract/calls';
import { toDialKeys } from '@inbox/core/rules/dial-input';
import { isEmergencyNumber } from '@inbox/core/rules/phone-numbers';
import { randomUUID } from 'expo-crypto';
import { use, useCallback } from 'react';
import { Linking } from 'react-native';
import * as v from 'valibot';
import { toApiError, useIsOnline, useIsReadOnly } from '../../data';
import { useSnackbar } from '../../ui';
import { CallControlsContext, type CallControls } from './call-context';
import { requestMicrophone } from './request-microphone';

const CALLS_UNAVAILABLE = 'Calls are unavailable in this version of the app.';

interface DialResult {
  isPlaced: boolean;
  /** Why there is no call, unless that has already been explained. */
  errorMessage?: string;
}

/** Returns the user-facing reason why no call can be placed now, or null. */
export function useCallsDisabledReason(): string | null {
  const controls = use(CallControlsContext);
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  if (!controls) return CALLS_UNAVAILABLE;
  if (isReadOnly) return 'Your plan has ended, so calls are off.';
  return isOnline ? null : 'Calls are off until you’re back online.';
}

async function openEmergencyDialer(typedNumber: string): Promise<DialResult> {
  const number = toDialKeys(typedNumber).replace(/\D/g, '').slice(-3);
  try {
    await Linking.openURL(`tel:${number}`);
    return { isPlaced: true };
  } catch {
    return { isPlaced: false, errorMessage: `This device can’t call ${number}. Use a phone.` };
  }
}

async function placeBusinessCall(controls: CallControls, typedNumber: string): Promise<DialResult> {
  const result = v.safeParse(dialedNumberSchema, typedNumber);
  if (!result.success) return { isPlaced: false, errorMessage: result.issues[0].message };
  if (!(await requestMicrophone())) {
    controls.showMicrophoneHelp();
    return { isPlaced: false };
  }
  if (controls.controller.hasCall()) {
    return { isPlaced: false, errorMessage: 'End the call that you’re on first.' };
  }
  try {
    await controls.controller.placeCall(randomUUID(), result.output);
    return { isPlaced: true };
  } catch (error) {
    return { isPlaced: false, errorMessage: toApiError(error).message };
  }
}

/** Like `useStartCall`, for a screen that shows the error itself. */
export function useDialNumber(): (typedNumber: string) => Promise<DialResult> {
  const controls = use(CallControlsContext);
  const disabledReason = useCallsDisabledReason();
  return useCallback(
    async (typedNumber) => {
      if (isEmergencyNumber(typedNumber)) return openEmergencyDialer(typedNumber);
      if (controls && disabledReason === null) return placeBusinessCall(controls, typedNumber);
      return { isPlaced: false, errorMessage: disabledReason ?? CALLS_UNAVAILABLE };
    },
    [controls, disabledReason],
  );
}

/** Returns a function that calls a number from the business number, or explains why it cannot. */
export function useStartCall(): (typedNumber: string) => void {
  const dialNumber = useDialNumber();
  const showSnackbar = useSnackbar();
  return useCallback(
    (typedNumber) => {
      void dialNumber(typedNumber).then(({ errorMessage }) => {
        if (errorMessage) showSnackbar({ message: errorMessage });
      });
    },
    [dialNumber, showSnackbar],
  );
}
