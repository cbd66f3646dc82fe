import type { VoicemailRecording } from '@inbox/server/providers/call-control';
import { decodePcmu, encodeWav } from '../audio/codecs';
import { createSilence, SAMPLE_RATE_HZ } from '../audio/pcm';
import type { AudioFrame } from '../rtp/rtp-packet';
import { createTimeline } from '../rtp/timeline';

export interface Recorder {
  addFrame: (frame: AudioFrame) => void;
  getSamples: () => Int16Array;
}

/** Positions frames by RTP timestamp: reordered packets are sorted and lost ones leave silence. */
export function createRecorder(maxDurationSec: number): Recorder {
  const samples = createSilence(maxDurationSec);
  const timeline = createTimeline();
  let sampleCount = 0;
  return {
    addFrame(frame) {
      const offset = timeline.addFrame(frame);
      if (offset < 0 || offset >= samples.length) return;
      const frameSamples = decodePcmu(frame.payload).subarray(0, samples.length - offset);
      samples.set(frameSamples, offset);
      sampleCount = Math.max(sampleCount, offset + frameSamples.length);
    },
    getSamples: () => samples.subarray(0, sampleCount),
  };
}

export function toRecording(samples: Int16Array): VoicemailRecording {
  return {
    content: encodeWav(samples),
    contentType: 'audio/wav',
    durationSec: samples.length / SAMPLE_RATE_HZ,
  };
}
