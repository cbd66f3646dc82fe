import type { Frame } from './voice-detector';

const SPEECH_THRESHOLD = 0.4;

// Durations in frames of 32 ms.
const MAX_PAUSE_FRAMES = 32;
const MIN_SPEECH_FRAMES = 5;
const PADDING_FRAMES = 8;
const PAUSE_WINDOW_FRAMES = 8;
export const MAX_SEGMENT_FRAMES = 500;
const MIN_SPLIT_FRAMES = 125;

/** A range of frame indexes. `end` is exclusive. */
export interface Segment {
  start: number;
  end: number;
}

function findUtterances(frames: Frame[]): Segment[] {
  const utterances: Segment[] = [];
  for (const [index, frame] of frames.entries()) {
    if (frame.speechProbability < SPEECH_THRESHOLD) continue;
    const previous = utterances.at(-1);
    if (previous && index - previous.end <= MAX_PAUSE_FRAMES) previous.end = index + 1;
    else utterances.push({ start: index, end: index + 1 });
  }
  return utterances.filter(({ start, end }) => end - start >= MIN_SPEECH_FRAMES);
}

/** Returns the index of the frame in `range` around which the audio is quietest. */
function findQuietestIndex(frames: Frame[], range: Segment): number {
  const energies = Array.from({ length: range.end - range.start }, (_, offset) => {
    const windowStart = range.start + offset - PAUSE_WINDOW_FRAMES / 2;
    const window = frames.slice(windowStart, windowStart + PAUSE_WINDOW_FRAMES);
    return window.reduce((sum, frame) => sum + frame.energy, 0);
  });
  return range.start + energies.indexOf(Math.min(...energies));
}

function splitAtPauses(frames: Frame[], { start, end }: Segment): Segment[] {
  if (end - start <= MAX_SEGMENT_FRAMES) return [{ start, end }];
  const splitIndex = findQuietestIndex(frames, {
    start: start + MIN_SPLIT_FRAMES,
    end: Math.min(start + MAX_SEGMENT_FRAMES, end - MIN_SPLIT_FRAMES),
  });
  return [{ start, end: splitIndex }, ...splitAtPauses(frames, { start: splitIndex, end })];
}

/**
 * Returns the segments to recognize. Moonshine returns no text after long leading silence, and
 * wrong text for audio longer than 30 seconds.
 */
export function findSpeechSegments(frames: Frame[]): Segment[] {
  return findUtterances(frames).flatMap(({ start, end }) =>
    splitAtPauses(frames, {
      start: Math.max(0, start - PADDING_FRAMES),
      end: Math.min(frames.length, end + PADDING_FRAMES),
    }),
  );
}
