import { concatenateSamples, createSilence, createTone } from './pcm';

/** The North American ringback tone. */
export const RINGBACK_FREQUENCIES_HZ = [440, 480];
const TONE_DURATION_SEC = 2;
const PAUSE_DURATION_SEC = 4;

export function createRingback(minDurationSec: number): Int16Array {
  const tone = createTone(RINGBACK_FREQUENCIES_HZ, TONE_DURATION_SEC);
  const pause = createSilence(PAUSE_DURATION_SEC);
  const cycleCount = Math.ceil(minDurationSec / (TONE_DURATION_SEC + PAUSE_DURATION_SEC));
  return concatenateSamples(Array.from({ length: cycleCount }, () => [tone, pause]).flat());
}
