import { encodePcmu } from '../audio/codecs';
import { FRAME_SAMPLE_COUNT, splitIntoFrames } from '../audio/pcm';
import { createRecorder } from './recorder';

/** Records one frame per index, at a level of `index + 1`, and returns each recorded level. */
function recordFrames(frameIndexes: number[], { firstTimestamp = 0, maxDurationSec = 1 } = {}) {
  const recorder = createRecorder(maxDurationSec);
  for (const index of frameIndexes) {
    recorder.addFrame({
      ssrc: 1,
      timestamp: (firstTimestamp + index * FRAME_SAMPLE_COUNT) >>> 0,
      payload: encodePcmu(new Int16Array(FRAME_SAMPLE_COUNT).fill(1000 * (index + 1))),
    });
  }
  return splitIntoFrames(recorder.getSamples()).map(([sample]) => Math.round(sample! / 1000));
}

test('sorts reordered frames', () => {
  expect(recordFrames([0, 2, 1])).toEqual([1, 2, 3]);
});

test('records a lost frame as silence', () => {
  expect(recordFrames([0, 2])).toEqual([1, 0, 3]);
});

test('continues across timestamp wraparound', () => {
  const firstTimestamp = 2 ** 32 - FRAME_SAMPLE_COUNT;

  expect(recordFrames([0, 1, 2], { firstTimestamp })).toEqual([1, 2, 3]);
});

test('discards frames past maxDurationSec', () => {
  expect(recordFrames([0, 1, 2], { maxDurationSec: 0.04 })).toEqual([1, 2]);
});
