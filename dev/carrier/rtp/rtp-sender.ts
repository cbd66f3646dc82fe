import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { encodePcmu } from '../audio/codecs';
import { FRAME_DURATION_MS, FRAME_SAMPLE_COUNT, splitIntoFrames } from '../audio/pcm';
import {
  PCMU_PAYLOAD_TYPE,
  serializeRtpPacket,
  type AudioFrame,
  type RtpPacket,
} from './rtp-packet';
import { encodeDigit } from './telephone-events';
import { createTimeline } from './timeline';

/** One outgoing RTP stream, whose SSRC, sequence and clock are continuous across its sources. */
export interface RtpSender {
  sendFrame: (frame: AudioFrame) => void;
  /** Sends `samples` in real time. Resolves early if `signal` aborts or the sender is closed. */
  play: (samples: Int16Array, signal?: AbortSignal) => Promise<void>;
  /** Queues `digits` as RFC 4733 events. */
  sendDigits: (digits: string, payloadType: number) => void;
  close: () => void;
}

export function generateSsrc(): number {
  return randomInt(1, 2 ** 31);
}

export function createRtpSender(ssrc: number, transmit: (datagram: Buffer) => void): RtpSender {
  const timeline = createTimeline();
  let sequenceNumber = randomInt(2 ** 15);
  let previousSourceSsrc: number | undefined;
  let digitQueue = Promise.resolve();
  let digitEndTimestamp = 0;
  let isClosed = false;

  function sendPacket(packet: Omit<RtpPacket, 'ssrc' | 'sequenceNumber'>): void {
    sequenceNumber += 1;
    if (!isClosed) transmit(serializeRtpPacket({ ...packet, ssrc, sequenceNumber }));
  }

  function sendFrame(frame: AudioFrame): void {
    sendPacket({
      payloadType: PCMU_PAYLOAD_TYPE,
      hasMarker: frame.ssrc !== previousSourceSsrc,
      timestamp: timeline.addFrame(frame),
      payload: frame.payload,
    });
    previousSourceSsrc = frame.ssrc;
  }

  async function sendDigit(digit: string, payloadType: number): Promise<void> {
    const payloads = encodeDigit(digit);
    const timestamp = Math.max(timeline.getCurrentOffset(), digitEndTimestamp);
    digitEndTimestamp = timestamp + payloads.length * FRAME_SAMPLE_COUNT;
    for (const [index, payload] of payloads.entries()) {
      if (isClosed) return;
      sendPacket({ payloadType, hasMarker: index === 0, timestamp, payload });
      await sleep(FRAME_DURATION_MS);
    }
  }

  return {
    sendFrame,
    async play(samples, signal) {
      const sourceSsrc = generateSsrc();
      const startedAtMs = performance.now();
      for (const [index, frame] of splitIntoFrames(samples).entries()) {
        if (isClosed || signal?.aborted) return;
        const timestamp = index * FRAME_SAMPLE_COUNT;
        sendFrame({ ssrc: sourceSsrc, timestamp, payload: encodePcmu(frame) });
        // Each frame is timed from the start, so that timer delays do not accumulate.
        await sleep(Math.max(0, startedAtMs + (index + 1) * FRAME_DURATION_MS - performance.now()));
      }
    },
    sendDigits(digits, payloadType) {
      for (const digit of digits) digitQueue = digitQueue.then(() => sendDigit(digit, payloadType));
    },
    close() {
      isClosed = true;
    },
  };
}
