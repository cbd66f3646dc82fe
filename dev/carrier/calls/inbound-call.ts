import type { CallEndReason } from '@inbox/server/providers/call-control';
import type { IncomingSipCall } from '../sip/incoming-call';
import type { CallContext, CarrierCall } from './carrier-call';
import { createDeviceSlot } from './device-slot';
import { startVoicemail, type Voicemail } from './voicemail';

/** The caller hears ringing until a device connects or a server sends the call to voicemail. */
export function startInboundCall(
  { callId, options, publishEvent }: CallContext,
  phone: IncomingSipCall,
): CarrierCall {
  let voicemail: Voicemail | undefined;
  let hasEnded = false;
  const ringTimeout = setTimeout(() => end('no_answer'), options.ringTimeoutMs);
  const device = createDeviceSlot(options, {
    onConnect() {
      phone.answer();
      device.bridge(phone.media);
      publishEvent({ type: 'answered', callId });
    },
    onEnd: end,
  });

  function end(reason: CallEndReason): void {
    if (hasEnded) return;
    hasEnded = true;
    clearTimeout(ringTimeout);
    device.close();
    if (reason !== 'hung_up') phone.reject('Temporarily Unavailable');
    phone.hangUp();
    publishEvent({ type: 'ended', callId, reason, recording: voicemail?.getRecording() });
  }

  void phone.ended.then(end);

  return {
    device,
    end,
    admit() {
      if (hasEnded || voicemail) return null;
      clearTimeout(ringTimeout);
      return device.issueTicket();
    },
    sendToVoicemail(voicemailOptions) {
      if (hasEnded || voicemail) return;
      clearTimeout(ringTimeout);
      device.close();
      phone.answer();
      voicemail = startVoicemail(phone.media, voicemailOptions);
      void voicemail.finished.then(() => end('hung_up'));
    },
  };
}
