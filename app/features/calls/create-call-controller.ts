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

  async function handleSystemAction(action: SystemCallAction): Promise<void> {
    const call = store.getCall();
    if (call?.callId !== action.callId) return;
    switch (action.type) {
      case 'answer':
        await actions.answerCall();
        // The system already shows the call as answered, so it cannot be left ringing.
        if (store.getCall()?.isMicrophoneDenied) {
          await services.calling.systemCallScreen?.reportEnded(call.callId, 'failed');
        }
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
