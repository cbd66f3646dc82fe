import { FRAME_SAMPLE_COUNT } from '../audio/pcm';
import type { RtpPacket } from './rtp-packet';

/** Indexed by RFC 4733 event code. */
const DIGITS = '0123456789*#';
const END_FLAG = 0x80;
const VOLUME = 10;
const DIGIT_FRAME_COUNT = 5;
const END_PACKET_COUNT = 3;

/** Returns the payloads of one key press, one per frame interval, or none for a non-digit. */
export function encodeDigit(digit: string): Buffer[] {
  const eventCode = DIGITS.indexOf(digit);
  if (eventCode < 0) return [];
  return Array.from({ length: DIGIT_FRAME_COUNT - 1 + END_PACKET_COUNT }, (_, index) => {
    const frameCount = Math.min(index + 1, DIGIT_FRAME_COUNT);
    const payload = Buffer.alloc(4);
    payload.writeUInt8(eventCode, 0);
    payload.writeUInt8(VOLUME | (frameCount === DIGIT_FRAME_COUNT ? END_FLAG : 0), 1);
    payload.writeUInt16BE(frameCount * FRAME_SAMPLE_COUNT, 2);
    return payload;
  });
}

/** Returns a packet listener. All packets of one key press share a timestamp. */
export function createDigitDecoder(onDigit: (digit: string) => void): (packet: RtpPacket) => void {
  let previousTimestamp: number | undefined;
  return ({ timestamp, payload: [eventCode] }) => {
    if (eventCode === undefined || timestamp === previousTimestamp) return;
    previousTimestamp = timestamp;
    const digit = DIGITS[eventCode];
    if (digit) onDigit(digit);
  };
}
