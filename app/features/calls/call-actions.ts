import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import { toApiError } from '../../data';
import type { SystemCallEndReason } from '../../providers/calling';
import type { CallRuntime } from './call-runtime';
import { openCallSession, type CallSession } from './call-session';

/** The audio also closes at a normal end, just before the server reports the reason. */
const DISCONNECT_GRACE_MS = 2000;

export interface CallActions {
  /** Resolves once the server has accepted the call, and rejects with its error otherwise. */
  placeCall: (callId: string, e164: string) => Promise<void>;
  answerCall: () => Promise<void>;
  declineCall: (textBody?: string) => Promise<void>;
  hangUp: () => void;
  resumeCall: () => void;
  setMuted: (isMuted: boolean) => void;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  sendDigits: (digits: string) => void;
}

/** If the request fails, the server reports the call again on reconnect and it is ended then. */
export function requestCallEnd({ services, finishedCallIds }: CallRuntime, callId: string): void {
  finishedCallIds.add(callId);
  services.endCall(callId).catch(() => finishedCallIds.delete(callId));
}

export function createCallActions(runtime: CallRuntime): CallActions {
  const { services, store } = runtime;

  function endSession(session: CallSession, reason: SystemCallEndReason): void {
    session.close(reason);
    requestCallEnd(runtime, session.callId);
  }

  function failSession(session: CallSession, message: string): void {
    if (!session.isOpen()) return;
    endSession(session, 'failed');
    services.showMessage(message);
  }

  function joinSession(session: CallSession, ticket: string): void {
    const handleDisconnect = (): void => {
      setTimeout(() => failSession(session, 'The call was dropped.'), DISCONNECT_GRACE_MS);
    };
    session
      .join(ticket, handleDisconnect)
      .catch(() => failSession(session, 'The call’s audio couldn’t be connected.'));
  }

  function getRingingSession(): CallSession | undefined {
    return store.getCall()?.status === 'ringing' ? runtime.session : undefined;
  }

  return {
    async placeCall(callId, address) {
      const name = formatPhoneNumber(address);
      const session = openCallSession(services, store, {
        callId,
        status: 'dialing',
        party: { address, name, lastMessage: null, canReceiveTexts: true },
      });
      runtime.session = session;
      try {
        const { ticket, party } = await services.placeCall({ id: callId, to: address });
        store.updateCall(callId, { party });
        // A hang-up during the request reached the server before the call existed.
        if (session.isOpen()) joinSession(session, ticket);
        else requestCallEnd(runtime, callId);
      } catch (error) {
        session.close('failed');
        throw error;
      }
    },
    async answerCall() {
      const session = getRingingSession();
      if (!session) return;
      const isMicrophoneDenied = !(await services.requestMicrophone());
      store.updateCall(session.callId, { isMicrophoneDenied });
      if (isMicrophoneDenied || getRingingSession() !== session) return;

      store.updateCall(session.callId, { status: 'connecting' });
      try {
        joinSession(session, (await services.answerCall(session.callId)).ticket);
      } catch (error) {
        failSession(session, toApiError(error).message);
      }
    },
    async declineCall(textBody) {
      const session = getRingingSession();
      if (!session) return;
      session.close('local_ended');
      runtime.finishedCallIds.add(session.callId);
      try {
        await services.declineCall(session.callId, textBody);
      } catch (error) {
        // A lost decline needs no message: the caller gets voicemail at the ring timeout.
        if (textBody) services.showMessage(`Your text wasn’t sent. ${toApiError(error).message}`);
      }
    },
    hangUp() {
      if (runtime.session?.isOpen()) endSession(runtime.session, 'local_ended');
    },
    resumeCall() {
      const call = store.getCall();
      if (call) void services.calling.systemCallScreen?.requestResume(call.callId);
    },
    setMuted: (isMuted) => runtime.session?.setMuted(isMuted),
    setSpeakerOn: (isSpeakerOn) => runtime.session?.setSpeakerOn(isSpeakerOn),
    sendDigits: (digits) => runtime.session?.sendDigits(digits),
  };
}
