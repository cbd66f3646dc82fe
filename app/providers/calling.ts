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

/** Input from the system's call screen, a headset or a car. */
export type SystemCallAction =
  | { type: 'answer'; callId: string }
  /** Declines a call that is ringing. */
  | { type: 'end'; callId: string }
  | { type: 'mute'; callId: string; isMuted: boolean }
  | { type: 'digits'; callId: string; digits: string }
  /** The audio route has already changed. */
  | { type: 'speaker'; callId: string; isSpeakerOn: boolean }
  /** The system holds the call while the user takes another, such as one on their personal line. */
  | { type: 'hold'; callId: string; isOnHold: boolean };

/**
 * The operating system's call screen. It owns the audio session, so a call must be reported before
 * it is joined. It holds one call at a time. A report for an unknown `callId` is a no-op, and no
 * report is echoed as an action.
 */
export interface SystemCallScreen {
  /**
   * The system plays the ringtone and vibrates. A no-op if a push has already reported the call.
   * Rejects if the system refuses it.
   */
  reportIncoming: (call: SystemCall) => Promise<void>;
  /** Rejects if the system refuses the call. */
  reportOutgoing: (call: SystemCall) => Promise<void>;
  /** Reports an answer on the app's own screen. A no-op after an "answer" action. */
  reportAnswered: (callId: string) => Promise<void>;
  /** Reports that `join` resolved for an incoming call, or that the callee answered. */
  reportConnected: (callId: string) => Promise<void>;
  reportMuted: (callId: string, isMuted: boolean) => Promise<void>;
  reportEnded: (callId: string, reason: SystemCallEndReason) => Promise<void>;
  /** Asks the system to end a hold. A "hold" action follows if it does. */
  requestResume: (callId: string) => Promise<void>;
  onAction: (listener: (action: SystemCallAction) => void) => Unsubscribe;
  /** Called when the user calls back from the system's list of recent calls. */
  onDialRequest: (listener: (phoneNumber: string) => void) => Unsubscribe;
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
