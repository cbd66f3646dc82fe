export interface VoicemailRecording {
  content: Buffer;
  contentType: string;
  durationSec: number;
}

export type CallEndReason =
  'remote_hung_up' | 'device_left' | 'hung_up' | 'busy' | 'no_answer' | 'failed';

/** `callId` is a UUID, chosen by the provider for inbound calls and by the server for outbound. */
export type CallEvent =
  | { type: 'incoming'; callId: string; from: string; to: string }
  /** Both parties are connected: the admitted device joined, or the callee answered. */
  | { type: 'answered'; callId: string }
  /** The last event of every call. `recording` is set if the caller stayed past the beep. */
  | { type: 'ended'; callId: string; reason: CallEndReason; recording?: VoicemailRecording };

/** An opaque, single-use credential with which the app's calling provider joins a call. */
export interface CallTicket {
  ticket: string;
}

/** Any server process may send a command for any call. Commands for an ended call are no-ops. */
export interface CallControl {
  /**
   * Registers the event handler. Each event goes to one of the server processes, in order per call,
   * and is redelivered until a handler's promise resolves.
   */
  onCallEvent: (handler: (event: CallEvent) => Promise<void>) => void;
  /** Dials `to` once a device has joined with the returned ticket. */
  placeCall: (call: { callId: string; from: string; to: string }) => Promise<CallTicket>;
  /**
   * Connects an inbound caller to the device that joins, and invalidates any earlier ticket.
   * Returns null if the call has ended or is in voicemail.
   */
  admit: (call: { callId: string }) => Promise<CallTicket | null>;
  /** Idempotent. Speaks `greeting` as plain text, beeps and records. Invalidates any ticket. */
  sendToVoicemail: (call: {
    callId: string;
    greeting: string;
    maxDurationSec: number;
  }) => Promise<void>;
  /** Idempotent. Rejects a call that has not been answered, and ends any other. */
  hangUp: (call: { callId: string }) => Promise<void>;
}
