import { isDialable } from '@inbox/core/rules/phone-numbers';
import type { CallAudio, SystemCall, SystemCallEndReason } from '../../providers/calling';
import type { CallServices } from './call-services';
import type { CurrentCall, CurrentCallStore } from './current-call';

/** The audio and system call screen of one call. Every method is a no-op once it has closed. */
export interface CallSession {
  callId: string;
  isOpen: () => boolean;
  /** Rings on the system's call screen, or else asks the app's screen for a ringtone. */
  ring: () => Promise<void>;
  /** Rejects if the system refuses the call or the audio cannot be connected. */
  join: (ticket: string, onDisconnect: () => void) => Promise<void>;
  markConnected: () => void;
  setMuted: (isMuted: boolean) => void;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  setOnHold: (isOnHold: boolean) => void;
  sendDigits: (digits: string) => void;
  close: (reason: SystemCallEndReason) => void;
}

function toSystemCall({ callId, party }: CurrentCall): SystemCall {
  const phoneNumber = isDialable(party.address) ? party.address : undefined;
  return { callId, displayName: party.name, phoneNumber };
}

export function openCallSession(
  { calling }: CallServices,
  store: CurrentCallStore,
  call: Pick<CurrentCall, 'callId' | 'status' | 'party'>,
): CallSession {
  const { callId } = call;
  const { systemCallScreen } = calling;
  let audio: CallAudio | undefined;
  let isClosed = false;
  const getCall = (): CurrentCall | null => (isClosed ? null : store.getCall());
  store.openCall(call);

  /** A hold mutes too, or the customer could hear the user's other call. */
  function updateMicrophone(): void {
    const currentCall = getCall();
    if (currentCall) audio?.setMuted(currentCall.isMuted || currentCall.isOnHold);
  }

  return {
    callId,
    isOpen: () => !isClosed,
    async ring() {
      const ringingCall = getCall();
      if (!ringingCall) return;
      const isSystemRinging = await systemCallScreen
        ?.reportIncoming(toSystemCall(ringingCall))
        .then(
          () => true,
          () => false,
        );
      store.updateCall(callId, { needsRingtone: !isSystemRinging });
    },
    async join(ticket, onDisconnect) {
      const joiningCall = getCall();
      if (!joiningCall) return;
      // A ring that the system refused, as under Do Not Disturb, still needs its audio session.
      const isUnreported = joiningCall.status === 'dialing' || joiningCall.needsRingtone;
      await (isUnreported
        ? systemCallScreen?.reportOutgoing(toSystemCall(joiningCall))
        : systemCallScreen?.reportAnswered(callId));
      const joinedAudio = await calling.join(ticket, { onDisconnect });

      // The user may have hung up, muted or chosen the speaker while the audio was connecting.
      const joinedCall = getCall();
      if (!joinedCall) {
        joinedAudio.leave();
        return;
      }
      audio = joinedAudio;
      updateMicrophone();
      if (joinedCall.isSpeakerOn) audio.setSpeakerOn(true);
    },
    markConnected() {
      store.updateCall(callId, { status: 'active', connectedAt: Date.now() });
      void systemCallScreen?.reportConnected(callId);
    },
    setMuted(isMuted) {
      store.updateCall(callId, { isMuted });
      updateMicrophone();
      void systemCallScreen?.reportMuted(callId, isMuted);
    },
    setSpeakerOn(isSpeakerOn) {
      store.updateCall(callId, { isSpeakerOn });
      audio?.setSpeakerOn(isSpeakerOn);
    },
    setOnHold(isOnHold) {
      store.updateCall(callId, { isOnHold });
      updateMicrophone();
    },
    sendDigits: (digits) => audio?.sendDigits(digits),
    close(reason) {
      if (isClosed) return;
      isClosed = true;
      audio?.leave();
      audio = undefined;
      store.clearCall();
      void systemCallScreen?.reportEnded(callId, reason);
    },
  };
}
