import type { CallUpdate } from '@inbox/core/contract/calls';
import type { SystemCallAction } from '../../providers/calling';
import { createEmitter } from '../../providers/create-emitter';
import type { Unsubscribe } from '../../providers/lane';
import { createCallActions, type CallActions } from './call-actions';
import type { CallRuntime } from './call-runtime';
import type { CallServices } from './call-services';
import type { CurrentCallStore } from './current-call';
import { startCallSignalling } from './start-call-signalling';

export interface CallController extends CallActions {
  hasCall: () => boolean;
  onRemoteEnd: (listener: (update: CallUpdate) => void) => Unsubscribe;
  /** Starts ringing for calls. The returned function stops that, and ends the current call. */
  start: () => Unsubscribe;
}

export function createCallController(
  services: CallServices,
  store: CurrentCallStore,
): CallController {
  const runtime: CallRuntime = {
    services,
    store,
    finishedCallIds: new Set(),
    remoteEnds: createEmitter(),
  };
  const actions = createCallActions(runtime);

  async function handleSystemAnswer(callId: string): Promise<void> {
    await actions.answerCall();
    if (!store.getCall()?.isMicrophoneDenied) return;
    // The system cannot return an answered call to ringing, so the app takes the ring over.
    store.updateCall(callId, { needsRingtone: true });
    await services.calling.systemCallScreen?.reportEnded(callId, 'failed');
  }

  async function handleSystemAction(action: SystemCallAction): Promise<void> {
    const call = store.getCall();
    if (call?.callId !== action.callId) return;
    switch (action.type) {
      case 'answer':
        await handleSystemAnswer(call.callId);
        break;
      case 'end':
        if (call.status === 'ringing') await actions.declineCall();
        else actions.hangUp();
        break;
      case 'mute':
        actions.setMuted(action.isMuted);
        break;
      case 'digits':
        actions.sendDigits(action.digits);
        break;
      case 'speaker':
        store.updateCall(call.callId, { isSpeakerOn: action.isSpeakerOn });
        break;
      case 'hold':
        runtime.session?.setOnHold(action.isOnHold);
    }
  }

  return {
    ...actions,
    hasCall: () => store.getCall() !== null,
    onRemoteEnd: runtime.remoteEnds.subscribe,
    start() {
      // The first call may be answered on the lock screen, where no prompt can be shown.
      if (services.calling.systemCallScreen) void services.requestMicrophone();
      const stopSignalling = startCallSignalling(runtime);
      const stopSystemActions = services.calling.systemCallScreen?.onAction(
        (action) => void handleSystemAction(action),
      );
      return () => {
        stopSignalling();
        stopSystemActions?.();
        runtime.session?.close('local_ended');
      };
    },
  };
}
