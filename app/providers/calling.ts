import type { Unsubscribe } from './lane';

export interface CallAudio {
  setMuted: (isMuted: boolean) => void;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  /** `digits` holds 0-9, * and #. */
  sendDigits: (digits: string) => void;
  /** Idempotent. Releases the microphone. */
  leave: () => void;
}

export interface JoinOptions {
  /** Called at most once, if the audio connection ends without a call to `leave`. */
  onDisconnect: () => void;
}

export interface SystemCall {
  callId: string;
  displayName: string;
  /** E.164. Omitted for a withheld caller. */
  phoneNumber?: string;
}

export type SystemCallEndReason =
  'local_ended' | 'remote_ended' | 'unanswered' | 'answered_elsewhere' | 'failed';

/** Input from the system's call screen, a headset or a car. "end" on a ringing call declines it. */
export type SystemCallAction =
  | { type: 'answer'; callId: string }
  | { type: 'end'; callId: string }
  | { type: 'mute'; callId: string; isMuted: boolean }
  | { type: 'digits'; callId: string; digits: string };

/**
 * The operating system's call screen. It owns the audio session, so a call must be reported before
 * it is joined. It holds one call at a time. A report for an unknown `callId` is a no-op, and no
 * report is echoed as an action.
 */
export interface SystemCallScreen {
  /** The system plays the ringtone and vibrates. Rejects if the system refuses the call. */
  reportIncoming: (call: SystemCall) => Promise<void>;
  /** Rejects if the system refuses the call. */
  reportOutgoing: (call: SystemCall) => Promise<void>;
  /** Reports an answer on the app's own screen. A no-op after an "answer" action. */
  reportAnswered: (callId: string) => Promise<void>;
  /** Reports that `join` resolved for an incoming call, or that the callee answered. */
  reportConnected: (callId: string) => Promise<void>;
  reportMuted: (callId: string, isMuted: boolean) => Promise<void>;
  reportEnded: (callId: string, reason: SystemCallEndReason) => Promise<void>;
  onAction: (listener: (action: SystemCallAction) => void) => Unsubscribe;
}

export interface Calling {
  /**
   * Resolves once audio is connected, and rejects if `ticket` is invalid or the connection fails.
   * The caller has already obtained microphone permission.
   */
  join: (ticket: string, options: JoinOptions) => Promise<CallAudio>;
  /** Omitted on a platform that has none. */
  systemCallScreen?: SystemCallScreen;
}
