/** All carrier audio is 16-bit mono at this rate. */
export const SAMPLE_RATE_HZ = 8000;
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
export const FRAME_DURATION_MS = 20;
export const FRAME_SAMPLE_COUNT = FRAME_DURATION_MS * SAMPLES_PER_MS;
export const FULL_SCALE = 32_767;

/** The peak of a generated tone, as a fraction of full scale. */
export const TONE_AMPLITUDE = 0.25;

function getPhase(frequencyHz: number, sampleIndex: number): number {
  return (2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE_HZ;
}

export function createSilence(durationSec: number): Int16Array {
  return new Int16Array(Math.round(durationSec * SAMPLE_RATE_HZ));
}

export function createTone(frequenciesHz: number[], durationSec: number): Int16Array {
  const peak = (TONE_AMPLITUDE * FULL_SCALE) / frequenciesHz.length;
  return createSilence(durationSec).map((_, index) =>
    frequenciesHz.reduce((sum, frequency) => sum + peak * Math.sin(getPhase(frequency, index)), 0),
  );
}

export function concatenateSamples(chunks: Int16Array[]): Int16Array {
  const samples = new Int16Array(chunks.reduce((count, chunk) => count + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

/** Returns the root mean square, as a fraction of full scale. */
export function measureRms(samples: Int16Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return Math.sqrt(energy / Math.max(samples.length, 1)) / FULL_SCALE;
}

/** Returns the amplitude at `frequencyHz` (one DFT bin), as a fraction of full scale. */
export function measureFrameAmplitude(frame: Int16Array, frequencyHz: number): number {
  const correlate = (wave: (phase: number) => number): number =>
    frame.reduce((sum, sample, index) => sum + sample * wave(getPhase(frequencyHz, index)), 0);
  return (2 * Math.hypot(correlate(Math.cos), correlate(Math.sin))) / frame.length / FULL_SCALE;
}

export function splitIntoFrames(samples: Int16Array): Int16Array[] {
  return Array.from({ length: Math.ceil(samples.length / FRAME_SAMPLE_COUNT) }, (_, index) =>
    samples.subarray(index * FRAME_SAMPLE_COUNT, (index + 1) * FRAME_SAMPLE_COUNT),
  );
}

/** Averages over frames, so that a phase jump after a lost packet does not cancel the tone. */
export function measureToneAmplitude(samples: Int16Array, frequencyHz: number): number {
  const frames = splitIntoFrames(samples);
  const total = frames.reduce((sum, frame) => sum + measureFrameAmplitude(frame, frequencyHz), 0);
  return total / Math.max(frames.length, 1);
}
