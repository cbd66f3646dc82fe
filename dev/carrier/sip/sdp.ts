import {
  parse,
  parsePayloads,
  write,
  type Direction,
  type MediaDescription,
  type SessionDescription,
} from 'sdp-transform';
import { FRAME_DURATION_MS, SAMPLE_RATE_HZ } from '../audio/pcm';
import { PCMU_PAYLOAD_TYPE } from '../rtp/rtp-packet';
import type { RemoteMedia } from '../rtp/rtp-session';

const DIGIT_CODEC = 'telephone-event';
const OFFERED_DIGIT_PAYLOAD_TYPE = 101;
const MAX_PORT = 65_535;
const MAX_PAYLOAD_TYPE = 127;

const ANSWER_DIRECTIONS: Record<Direction, Direction> = {
  sendrecv: 'sendrecv',
  sendonly: 'recvonly',
  recvonly: 'sendonly',
  inactive: 'inactive',
};

export interface LocalMedia {
  address: string;
  port: number;
  /** Must increase with each SDP of a dialog. */
  version: number;
}

function isPcmuAudio({ type, port, protocol, payloads = '' }: MediaDescription): boolean {
  const isOpenAudio = type === 'audio' && port > 0 && port <= MAX_PORT;
  const isPlainRtp = ['RTP/AVP', 'RTP/AVPF'].includes(protocol);
  return isOpenAudio && isPlainRtp && parsePayloads(payloads).includes(PCMU_PAYLOAD_TYPE);
}

function findDigitPayloadType(audio: MediaDescription): number | undefined {
  return audio.rtp?.find(
    ({ codec, rate, payload }) =>
      codec === DIGIT_CODEC && rate === SAMPLE_RATE_HZ && payload <= MAX_PAYLOAD_TYPE,
  )?.payload;
}

function getDirection(session: SessionDescription, audio: MediaDescription): Direction {
  // RFC 2543 phones signal hold with the address 0.0.0.0.
  if ((audio.connection ?? session.connection)?.ip === '0.0.0.0') return 'sendonly';
  return audio.direction ?? session.direction ?? 'sendrecv';
}

function describeAudio(port: number, digitPayloadType?: number): MediaDescription {
  const digitPayloadTypes = digitPayloadType ? [digitPayloadType] : [];
  return {
    type: 'audio',
    port,
    protocol: 'RTP/AVP',
    payloads: [PCMU_PAYLOAD_TYPE, ...digitPayloadTypes].join(' '),
    rtp: [
      { payload: PCMU_PAYLOAD_TYPE, codec: 'PCMU', rate: SAMPLE_RATE_HZ },
      ...digitPayloadTypes.map((payload) => ({
        payload,
        codec: DIGIT_CODEC,
        rate: SAMPLE_RATE_HZ,
      })),
    ],
    fmtp: digitPayloadTypes.map((payload) => ({ payload, config: '0-11' })),
    ptime: FRAME_DURATION_MS,
  };
}

function writeSession({ address, port, version }: LocalMedia, media: MediaDescription[]): string {
  const origin = { username: '-', sessionId: port, sessionVersion: version };
  return write({
    origin: { ...origin, netType: 'IN', ipVer: 4, address },
    name: '-',
    connection: { version: 4, ip: address },
    timing: { start: 0, stop: 0 },
    media,
  });
}

/** Returns null unless `sdp` has unencrypted PCMU audio. */
export function parseRemoteMedia(sdp: string): RemoteMedia | null {
  const session = parse(sdp);
  const audio = session.media.find(isPcmuAudio);
  if (!audio) return null;
  return {
    port: audio.port,
    isReceiving: ['sendrecv', 'recvonly'].includes(getDirection(session, audio)),
    digitPayloadType: findDigitPayloadType(audio),
  };
}

export function writeOffer(local: LocalMedia): string {
  return writeSession(local, [describeAudio(local.port, OFFERED_DIGIT_PAYLOAD_TYPE)]);
}

/** Accepts the first PCMU stream of `offer`, and rejects every other stream with port 0. */
export function writeAnswer(local: LocalMedia, offer: string): string {
  const session = parse(offer);
  const audio = session.media.find(isPcmuAudio);
  const media = session.media.map((offered) => {
    const { type, protocol, payloads } = offered;
    if (offered !== audio) return { type, port: 0, protocol, payloads };
    const direction = ANSWER_DIRECTIONS[getDirection(session, audio)];
    return { ...describeAudio(local.port, findDigitPayloadType(audio)), protocol, direction };
  });
  return writeSession(local, media);
}
