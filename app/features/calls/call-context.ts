import { createContext, use } from 'react';
import type { CallController } from './create-call-controller';

export interface CallControls {
  controller: CallController;
  showMicrophoneHelp: () => void;
}

/** Null if the app has no calling provider. */
export const CallControlsContext = createContext<CallControls | null>(null);

export const HasCallContext = createContext(false);

/** True while this device is ringing or on a call. */
export function useHasCall(): boolean {
  return use(HasCallContext);
}
