import { EventEmitter, on } from 'node:events';
import { concatenateSamples, FRAME_DURATION_MS, SAMPLE_RATE_HZ } from './pcm';

const MAX_FRAME_COUNT = (5 * 60_000) / FRAME_DURATION_MS;

export interface ReceivedAudio {
  addFrame: (frame: Int16Array) => void;
  /** Returns the audio received so far, up to the last five minutes. */
  getReceivedAudio: () => Int16Array;
  /** Resolves with the next `durationSec` of audio. */
  recordAudio: (durationSec: number) => Promise<Int16Array>;
}

export function createReceivedAudio(): ReceivedAudio {
  const frames: Int16Array[] = [];
  const events = new EventEmitter();
  return {
    addFrame(frame) {
      frames.push(frame);
      if (frames.length > MAX_FRAME_COUNT) frames.shift();
      events.emit('frame', frame);
    },
    getReceivedAudio: () => concatenateSamples(frames),
    async recordAudio(durationSec) {
      const recordedFrames: Int16Array[] = [];
      let sampleCount = 0;
      for await (const [frame] of on(events, 'frame') as AsyncIterable<[Int16Array]>) {
        recordedFrames.push(frame);
        sampleCount += frame.length;
        if (sampleCount >= durationSec * SAMPLE_RATE_HZ) break;
      }
      return concatenateSamples(recordedFrames);
    },
  };
}
