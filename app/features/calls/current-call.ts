import type { CallParty, CallUpdate } from '@inbox/core/contract/calls';
import { createEmitter } from '../../providers/create-emitter';
import type { Unsubscribe } from '../../providers/lane';

/** `conversationId` is unknown until the server has accepted an outbound call. */
export type Party = Omit<CallParty, 'conversationId'> & { conversationId?: string };

/** The one call that this device is ringing for or is on. */
export interface CurrentCall {
  callId: string;
  status: Exclude<CallUpdate['status'], 'ended'>;
  party: Party;
  /** Milliseconds since the epoch by this device's clock. Set once the status is "active". */
  connectedAt: number | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isOnHold: boolean;
  /** True if the call rings, or rang, without the system's call screen. */
  needsRingtone: boolean;
  /** Set after an attempt to answer without microphone permission. */
  isMicrophoneDenied: boolean;
}

export interface CurrentCallStore {
  getCall: () => CurrentCall | null;
  subscribe: (listener: () => void) => Unsubscribe;
  openCall: (call: Pick<CurrentCall, 'callId' | 'status' | 'party'>) => void;
  /** A no-op unless `callId` is the current call, so a late result cannot change the next call. */
  updateCall: (callId: string, changes: Partial<CurrentCall>) => void;
  clearCall: () => void;
}

export function createCurrentCallStore(): CurrentCallStore {
  const changes = createEmitter<[]>();
  let currentCall: CurrentCall | null = null;

  function setCall(call: CurrentCall | null): void {
    currentCall = call;
    changes.emit();
  }

  return {
    getCall: () => currentCall,
    subscribe: changes.subscribe,
    openCall: (call) =>
      setCall({
        ...call,
        connectedAt: null,
        isMuted: false,
        isSpeakerOn: false,
        isOnHold: false,
        needsRingtone: false,
        isMicrophoneDenied: false,
      }),
    updateCall(callId, callChanges) {
      if (currentCall?.callId === callId) setCall({ ...currentCall, ...callChanges });
    },
    clearCall: () => setCall(null),
  };
}
