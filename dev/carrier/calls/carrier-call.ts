import type { CallEndReason, CallEvent } from '@inbox/server/providers/call-control';
import type { CarrierOptions } from '../carrier-options';
import type { DeviceSlot } from './device-slot';
import type { VoicemailOptions } from './voicemail';

export interface CallContext {
  callId: string;
  options: CarrierOptions;
  publishEvent: (event: CallEvent) => void;
}

/** One call between a SIP phone and the app. */
export interface CarrierCall {
  device: DeviceSlot;
  /** Inbound only. Returns a ticket, or null once the call is in voicemail or has ended. */
  admit?: () => string | null;
  /** Inbound only. Idempotent. */
  sendToVoicemail?: (options: VoicemailOptions) => void;
  /** Idempotent. Closes both legs and publishes the "ended" event. */
  end: (reason: CallEndReason) => void;
}
