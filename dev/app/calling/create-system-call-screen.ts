import type {
  SystemCall,
  SystemCallAction,
  SystemCallEndReason,
  SystemCallScreen,
} from '@inbox/app/providers/calling';
import { createEmitter } from '@inbox/app/providers/create-emitter';
import type * as CallKitTelecom from 'expo-callkit-telecom';
import { Platform } from 'react-native';

const NATIVE_END_REASONS = {
  remote_ended: 'remoteEnded',
  unanswered: 'unanswered',
  answered_elsewhere: 'answeredElsewhere',
  failed: 'failed',
} satisfies Partial<Record<SystemCallEndReason, CallKitTelecom.CallEndedReason>>;

interface ReportedCall {
  callId: string;
  /** The system's own ID for the call. */
  sessionId: string;
  state: 'dialing' | 'ringing' | 'answered' | 'connected';
  isMuted: boolean;
  isSpeakerOn: boolean;
  /** The system waits for this request to be fulfilled before it activates audio. */
  answerRequestId?: string;
}

/** Long enough for a cold start. An older request was made while nobody was signed in. */
const MAX_DIAL_REQUEST_AGE_MS = 15_000;

const INITIAL_AUDIO_STATE = { isMuted: false, isSpeakerOn: false };

function toParticipant(call: SystemCall): CallKitTelecom.CallParticipant {
  const { displayName, phoneNumber } = call;
  const id = phoneNumber ?? call.callId;
  // On iOS, expo-callkit-telecom shows `displayName` only for a participant without `phoneNumber`.
  return Platform.OS === 'ios' ? { id, displayName } : { id, displayName, phoneNumber };
}

async function endSystemCall(
  system: typeof CallKitTelecom,
  { sessionId, state, answerRequestId }: ReportedCall,
  reason: SystemCallEndReason,
): Promise<void> {
  if (state === 'answered' && answerRequestId) {
    // Ending the call does not settle its answer request, which CallKit would await for 30 seconds.
    await system.failIncomingCallConnected(sessionId, answerRequestId);
    await system.reportCallEnded(sessionId, 'failed');
  } else if (reason === 'local_ended') {
    await system.endCall(sessionId);
  } else {
    await system.reportCallEnded(sessionId, NATIVE_END_REASONS[reason]);
  }
}

/** Adapts CallKit (iOS) and Core-Telecom (Android). `system` is expo-callkit-telecom. */
export function createSystemCallScreen(system: typeof CallKitTelecom): SystemCallScreen {
  const { subscribe: onAction, emit: emitAction } = createEmitter<[SystemCallAction]>();
  let current: ReportedCall | undefined;
  let lastReport: Promise<unknown> = Promise.resolve();

  /** Reports run in order, because each needs the session ID that the first one obtains. */
  function queueReport(report: () => Promise<void>): Promise<void> {
    const result = lastReport.then(report);
    lastReport = result.catch(() => undefined);
    return result;
  }

  function queueUpdate(
    callId: string,
    update: (call: ReportedCall) => Promise<void>,
  ): Promise<void> {
    return queueReport(async () => {
      if (current?.callId === callId) await update(current);
    });
  }

  // The system also emits these events for the app's own requests. `current` tells them apart.
  system.addCallAnsweredListener(({ id, requestId }) => {
    if (current?.sessionId !== id) return;
    current.answerRequestId = requestId;
    if (current.state === 'connected') void system.fulfillIncomingCallConnected(requestId);
    if (current.state !== 'ringing') return;
    current.state = 'answered';
    emitAction({ type: 'answer', callId: current.callId });
  });
  system.addCallSessionRemovedListener(({ id }) => {
    if (current?.sessionId !== id) return;
    const { callId } = current;
    current = undefined;
    emitAction({ type: 'end', callId });
  });
  system.addSetMutedActionListener(({ id, isMuted }) => {
    if (current?.sessionId !== id || current.isMuted === isMuted) return;
    current.isMuted = isMuted;
    emitAction({ type: 'mute', callId: current.callId, isMuted });
  });
  system.addDTMFListener(({ id, digits }) => {
    if (current?.sessionId === id) emitAction({ type: 'digits', callId: current.callId, digits });
  });
  system.addSetHeldActionListener(({ id, isOnHold }) => {
    if (current?.sessionId === id) emitAction({ type: 'hold', callId: current.callId, isOnHold });
  });
  system.addAudioRouteChangedListener(({ currentRoute }) => {
    const isSpeakerOn = currentRoute.outputs.some(({ portType }) => portType === 'builtInSpeaker');
    // The route of a ringing call is the ringtone's.
    if (!current || current.state === 'ringing' || current.isSpeakerOn === isSpeakerOn) return;
    current.isSpeakerOn = isSpeakerOn;
    emitAction({ type: 'speaker', callId: current.callId, isSpeakerOn });
  });

  return {
    reportIncoming: (call) =>
      queueReport(async () => {
        const { callId } = call;
        if (current?.callId === callId) return;
        const event = { eventId: callId, serverCallId: callId, caller: toParticipant(call) };
        await system.reportIncomingCall({ ...event, hasVideo: false });
        const session = await system.getActiveCallSession();
        if (!session) throw new Error(`The system has no session for call ${callId}`);
        current = { callId, sessionId: session.id, state: 'ringing', ...INITIAL_AUDIO_STATE };
      }),
    reportOutgoing: (call) =>
      queueReport(async () => {
        if (current?.callId === call.callId) return;
        const sessionId = await system.startOutgoingCall(toParticipant(call), { hasVideo: false });
        current = { callId: call.callId, sessionId, state: 'dialing', ...INITIAL_AUDIO_STATE };
      }),
    reportAnswered: (callId) =>
      queueUpdate(callId, async (call) => {
        if (call.state !== 'ringing') return;
        call.state = 'answered';
        await system.answerCall(call.sessionId);
      }),
    reportConnected: (callId) =>
      queueUpdate(callId, async (call) => {
        const { state, sessionId, answerRequestId } = call;
        if (state === 'connected') return;
        call.state = 'connected';
        if (state === 'dialing') await system.reportOutgoingCallConnected(sessionId);
        else if (answerRequestId) await system.fulfillIncomingCallConnected(answerRequestId);
      }),
    reportMuted: (callId, isMuted) =>
      queueUpdate(callId, async (call) => {
        if (call.isMuted === isMuted) return;
        call.isMuted = isMuted;
        await system.setMuted(call.sessionId, isMuted);
      }),
    reportEnded: (callId, reason) =>
      queueUpdate(callId, async (call) => {
        current = undefined;
        await endSystemCall(system, call, reason);
      }),
    requestResume: (callId) =>
      queueUpdate(callId, ({ sessionId }) => system.setHeld(sessionId, false)),
    onAction,
    onDialRequest(listener) {
      // The library keeps the request that launched the app until there is a listener.
      const subscription = system.addCallIntentReceivedListener(({ handle, meta }) => {
        if (Date.now() - Date.parse(meta.timestamp) <= MAX_DIAL_REQUEST_AGE_MS) listener(handle);
      });
      return () => subscription.remove();
    },
  };
}
