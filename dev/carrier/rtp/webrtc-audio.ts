import { Audio, type PeerConnection } from 'node-datachannel';
import { parseRtpPacket, PCMU_PAYLOAD_TYPE, type AudioFrame } from './rtp-packet';
import { createRtpSender, generateSsrc, type RtpSender } from './rtp-sender';

interface AudioTrackOptions {
  mid: string;
  onFrame: (frame: AudioFrame) => void;
  /** Called for RTCP as well as RTP. */
  onPacket?: () => void;
}

/** Adds a two-way PCMU track, so that audio passes to and from SIP without transcoding. */
export function addAudioTrack(
  connection: PeerConnection,
  { mid, onFrame, onPacket }: AudioTrackOptions,
): RtpSender {
  const ssrc = generateSsrc();
  const description = new Audio(mid, 'SendRecv');
  description.addAudioCodec(PCMU_PAYLOAD_TYPE, 'PCMU');
  // A browser discards packets whose SSRC the SDP does not declare.
  description.addSSRC(ssrc, 'call', 'call', 'audio');

  const track = connection.addTrack(description);
  // node-datachannel releases a closed track only if it has an onClosed callback.
  track.onClosed(() => undefined);
  track.onMessage((datagram) => {
    onPacket?.();
    const packet = parseRtpPacket(datagram);
    if (packet?.payloadType === PCMU_PAYLOAD_TYPE) onFrame(packet);
  });

  const sender = createRtpSender(ssrc, (datagram) => {
    try {
      track.sendMessageBinary(datagram);
    } catch {
      // The track closes on another thread, so checking `isOpen` first cannot prevent this error.
    }
  });
  return {
    ...sender,
    close() {
      sender.close();
      track.close();
    },
  };
}
