import { EventEmitter } from 'node:events';
import { openUdpSocket } from '../udp-socket';
import { parseRtpPacket, PCMU_PAYLOAD_TYPE, type AudioFrame } from './rtp-packet';
import { createRtpSender, generateSsrc, type RtpSender } from './rtp-sender';
import { createDigitDecoder } from './telephone-events';

/** What the peer's SDP says about its audio. */
export interface RemoteMedia {
  port: number;
  /** False while the peer has the call on hold. */
  isReceiving: boolean;
  digitPayloadType?: number;
}

interface RtpSessionEvents {
  frame: [frame: AudioFrame];
  digit: [digit: string];
}

export interface RtpSession extends Pick<RtpSender, 'sendFrame' | 'play' | 'close'> {
  port: number;
  events: EventEmitter<RtpSessionEvents>;
  setRemoteMedia: (remoteMedia: RemoteMedia) => void;
  /** A no-op if the peer has not negotiated telephone events. */
  sendDigits: (digits: string) => void;
}

/** Exchanges media only with `peerAddress`, the source of the peer's SIP, whatever its SDP names. */
export async function openRtpSession(host: string, peerAddress: string): Promise<RtpSession> {
  const socket = await openUdpSocket(host);
  const events = new EventEmitter<RtpSessionEvents>();
  const decodeDigit = createDigitDecoder((digit) => events.emit('digit', digit));
  let remote: RemoteMedia | undefined;
  const sender = createRtpSender(generateSsrc(), (datagram) => {
    if (remote?.isReceiving) socket.send(datagram, { address: peerAddress, port: remote.port });
  });

  socket.onDatagram((datagram, source) => {
    const packet = parseRtpPacket(datagram);
    if (!packet || source.address !== peerAddress) return;
    if (packet.payloadType === PCMU_PAYLOAD_TYPE) events.emit('frame', packet);
    else if (packet.payloadType === remote?.digitPayloadType) decodeDigit(packet);
  });

  return {
    port: socket.port,
    events,
    sendFrame: sender.sendFrame,
    play: sender.play,
    setRemoteMedia(remoteMedia) {
      remote = remoteMedia;
    },
    sendDigits(digits) {
      if (remote?.digitPayloadType) sender.sendDigits(digits, remote.digitPayloadType);
    },
    close() {
      sender.close();
      socket.close();
    },
  };
}
