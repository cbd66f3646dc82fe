import { createTone, measureFrameAmplitude, TONE_AMPLITUDE } from './pcm';

const BEEP_FREQUENCY_HZ = 1000;
const BEEP_DURATION_SEC = 0.4;
const MIN_BEEP_FRAME_COUNT = 10;

export function createBeep(): Int16Array {
  return createTone([BEEP_FREQUENCY_HZ], BEEP_DURATION_SEC);
}

/** Returns a frame listener that calls `onBeepEnd` on the first frame after a voicemail beep. */
export function createBeepDetector(onBeepEnd: () => void): (frame: Int16Array) => void {
  let beepFrameCount = 0;
  return (frame) => {
    const isBeep = measureFrameAmplitude(frame, BEEP_FREQUENCY_HZ) > 0.9 * TONE_AMPLITUDE;
    if (!isBeep && beepFrameCount >= MIN_BEEP_FRAME_COUNT) onBeepEnd();
    beepFrameCount = isBeep ? beepFrameCount + 1 : 0;
  };
}
