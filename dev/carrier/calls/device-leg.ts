import { PeerConnection, type DataChannel } from 'node-datachannel';
import { parse } from 'sdp-transform';
import { createDeferred } from '../create-deferred';
import type { AudioFrame } from '../rtp/rtp-packet';
import type { RtpSender } from '../rtp/rtp-sender';
import { addAudioTrack } from '../rtp/webrtc-audio';

const CANDIDATE_LINE_PATTERN = /^a=candidate:.*\r?\n?/gm;
const CLOSED_STATES = ['disconnected', 'failed', 'closed'];

interface DeviceLegOptions {
  host: string;
  offer: string;
  peerTimeoutMs: number;
  onConnect: () => void;
  onFrame: (frame: AudioFrame) => void;
  onDigits: (digits: string) => void;
  /** Called at most once: after `onConnect`, and never after `close`. */
  onDisconnect: () => void;
}

/** The WebRTC connection to the app: an audio track, and a data channel for keypad digits. */
export interface DeviceLeg extends Pick<RtpSender, 'sendFrame' | 'play' | 'close'> {
  /** The SDP answer with its ICE candidates, or null if the leg is closed first. */
  answer: Promise<string | null>;
}

export function openDeviceLeg(options: DeviceLegOptions): DeviceLeg {
  const connection = new PeerConnection('device', { iceServers: [], bindAddress: options.host });
  const answer = createDeferred<string | null>();
  let channel: DataChannel | undefined;
  let peerTimeout: NodeJS.Timeout | undefined;
  let isClosed = false;

  const sender = addAudioTrack(connection, {
    mid: String(parse(options.offer).media.find(({ type }) => type === 'audio')?.mid),
    onFrame: options.onFrame,
    onPacket: () => peerTimeout?.refresh(),
  });

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(peerTimeout);
    answer.resolve(null);
    sender.close();
    channel?.close();
    connection.close();
  }

  function handleDisconnect(): void {
    const wasConnected = !isClosed && channel !== undefined;
    close();
    if (wasConnected) options.onDisconnect();
  }

  connection.onGatheringStateChange((state) => {
    if (state === 'complete' && !isClosed) {
      answer.resolve(connection.localDescription()?.sdp ?? null);
    }
  });
  connection.onStateChange((state) => {
    if (CLOSED_STATES.includes(state)) handleDisconnect();
  });
  connection.onDataChannel((openedChannel) => {
    if (isClosed || channel) return;
    channel = openedChannel;
    channel.onMessage((digits) => {
      if (typeof digits === 'string') options.onDigits(digits);
    });
    channel.onClosed(handleDisconnect);
    peerTimeout = setTimeout(handleDisconnect, options.peerTimeoutMs);
    options.onConnect();
  });

  try {
    // Without remote candidates, ICE only replies to checks and contacts no address by itself.
    connection.setRemoteDescription(options.offer.replace(CANDIDATE_LINE_PATTERN, ''), 'offer');
  } catch {
    // `offer` is client input. An invalid one resolves `answer` with null.
    close();
  }
  return { answer: answer.promise, sendFrame: sender.sendFrame, play: sender.play, close };
}
