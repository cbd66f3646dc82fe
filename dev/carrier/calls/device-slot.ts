import { randomUUID } from 'node:crypto';
import type { CallEndReason } from '@inbox/server/providers/call-control';
import type { CarrierOptions } from '../carrier-options';
import type { RtpSender } from '../rtp/rtp-sender';
import type { RtpSession } from '../rtp/rtp-session';
import { openDeviceLeg, type DeviceLeg } from './device-leg';

interface DeviceSlotListeners {
  /** Called once, when the first device connects. */
  onConnect: () => void;
  onEnd: (reason: CallEndReason) => void;
}

/** The app's side of one call. It holds at most one valid ticket and one device. */
export interface DeviceSlot extends Pick<RtpSender, 'play'> {
  /** Invalidates the previous ticket. A device that joins replaces the previous device. */
  issueTicket: () => string;
  hasTicket: (ticket: string) => boolean;
  /** Spends the ticket and returns the SDP answer. A retry with the same `offer` gets it again. */
  join: (offer: string) => Promise<string | null>;
  /** Relays audio in both directions, and the device's digits. */
  bridge: (phoneMedia: RtpSession) => void;
  close: () => void;
}

export function createDeviceSlot(
  { host, joinTimeoutMs, peerTimeoutMs }: CarrierOptions,
  { onConnect, onEnd }: DeviceSlotListeners,
): DeviceSlot {
  let currentTicket: string | undefined;
  let acceptedOffer: string | undefined;
  let leg: DeviceLeg | undefined;
  let phone: RtpSession | undefined;
  let joinTimeout: NodeJS.Timeout | undefined;
  let state: 'waiting' | 'connected' | 'closed' = 'waiting';

  function restartJoinTimeout(): void {
    clearTimeout(joinTimeout);
    joinTimeout = setTimeout(() => onEnd('failed'), joinTimeoutMs);
  }

  function handleConnect(): void {
    clearTimeout(joinTimeout);
    if (state !== 'waiting') return;
    state = 'connected';
    onConnect();
  }

  function replaceLeg(offer: string): void {
    restartJoinTimeout();
    acceptedOffer = offer;
    leg?.close();
    leg = openDeviceLeg({
      host,
      offer,
      peerTimeoutMs,
      onConnect: handleConnect,
      onFrame: (frame) => phone?.sendFrame(frame),
      onDigits: (digits) => phone?.sendDigits(digits),
      onDisconnect: () => onEnd('device_left'),
    });
  }

  return {
    issueTicket() {
      if (state === 'waiting') restartJoinTimeout();
      acceptedOffer = undefined;
      currentTicket = randomUUID();
      return currentTicket;
    },
    hasTicket: (ticket) => state !== 'closed' && ticket === currentTicket,
    async join(offer) {
      if (acceptedOffer === undefined) replaceLeg(offer);
      return leg && offer === acceptedOffer ? leg.answer : null;
    },
    bridge(phoneMedia) {
      phone = phoneMedia;
      phone.events.on('frame', (frame) => leg?.sendFrame(frame));
    },
    play: async (samples, signal) => leg?.play(samples, signal),
    close() {
      state = 'closed';
      clearTimeout(joinTimeout);
      leg?.close();
    },
  };
}
