import { SAMPLES_PER_MS } from '../audio/pcm';
import type { AudioFrame } from './rtp-packet';

/** Maps frames from successive RTP sources onto one sample count that starts at 0. */
export interface Timeline {
  /** Returns the offset of the first sample of `frame`. Gaps within a source are preserved. */
  addFrame: (frame: AudioFrame) => number;
  getCurrentOffset: () => number;
}

export function createTimeline(): Timeline {
  let previous: { frame: AudioFrame; offset: number; addedAtMs: number } | undefined;

  function getCurrentOffset(): number {
    if (!previous) return 0;
    const elapsedSampleCount = Math.round(
      (performance.now() - previous.addedAtMs) * SAMPLES_PER_MS,
    );
    return previous.offset + Math.max(previous.frame.payload.length, elapsedSampleCount);
  }

  return {
    getCurrentOffset,
    addFrame(frame) {
      // "| 0" takes the signed 32-bit difference, which is correct across timestamp wraparound.
      const offset =
        previous?.frame.ssrc === frame.ssrc
          ? previous.offset + ((frame.timestamp - previous.frame.timestamp) | 0)
          : getCurrentOffset();
      previous = { frame, offset, addedAtMs: performance.now() };
      return offset;
    },
  };
}
