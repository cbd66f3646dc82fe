import type { CallEndReason } from '@inbox/server/providers/call-control';
import { createRingback } from '../audio/ringback';
import type { SipCall } from '../sip/sip-call';
import type { CallContext, CarrierCall } from './carrier-call';
import { createDeviceSlot } from './device-slot';

/** Calls `dialPhone` once a device connects. The device hears ringback until the callee answers. */
export function startOutboundCall(
  { callId, options, publishEvent }: CallContext,
  dialPhone: () => Promise<SipCall>,
): CarrierCall {
  const ringback = new AbortController();
  let phone: SipCall | undefined;
  let ringTimeout: NodeJS.Timeout | undefined;
  let hasEnded = false;
  const device = createDeviceSlot(options, {
    onConnect: () => void dialPhone().then(startRinging, () => end('failed')),
    onEnd: end,
  });

  function startRinging(dialedPhone: SipCall): void {
    phone = dialedPhone;
    if (hasEnded) {
      phone.hangUp();
      return;
    }
    ringTimeout = setTimeout(() => end('no_answer'), options.ringTimeoutMs);
    void device.play(createRingback(options.ringTimeoutMs / 1000), ringback.signal);
    void phone.ended.then(end);
    void phone.answered.then(() => {
      stopRinging();
      device.bridge(dialedPhone.media);
      publishEvent({ type: 'answered', callId });
    });
  }

  function stopRinging(): void {
    clearTimeout(ringTimeout);
    ringback.abort();
  }

  function end(reason: CallEndReason): void {
    if (hasEnded) return;
    hasEnded = true;
    stopRinging();
    device.close();
    phone?.hangUp();
    publishEvent({ type: 'ended', callId, reason });
  }

  return { device, end };
}
