import fc from 'fast-check';
import { findSpeechSegments, MAX_SEGMENT_FRAMES } from './speech-segments';

const createFrames = (frameCount: number, speechProbability: number, energy: number) =>
  Array.from({ length: frameCount }, () => ({ speechProbability, energy }));
const createSpeech = (frameCount: number) => createFrames(frameCount, 1, 1);
const createSilence = (frameCount: number) => createFrames(frameCount, 0, 0);

test('silence has no segments', () => {
  expect(findSpeechSegments(createSilence(300))).toEqual([]);
});

test('a click is not a segment', () => {
  const frames = [...createSilence(100), ...createSpeech(2), ...createSilence(100)];

  expect(findSpeechSegments(frames)).toEqual([]);
});

test('leading silence is dropped, apart from the padding', () => {
  const frames = [...createSilence(200), ...createSpeech(100)];

  expect(findSpeechSegments(frames)).toEqual([{ start: 192, end: 300 }]);
});

test('long speech is split in the middle of its pause', () => {
  const frames = [...createSpeech(300), ...createSilence(8), ...createSpeech(300)];

  expect(findSpeechSegments(frames)).toEqual([
    { start: 0, end: 304 },
    { start: 304, end: 608 },
  ]);
});

test('segments never overlap or exceed the maximum length', () => {
  const runs = fc.array(fc.tuple(fc.nat(1500), fc.nat(60)), { maxLength: 5 });
  fc.assert(
    fc.property(runs, (lengths) => {
      const segments = findSpeechSegments(
        lengths.flatMap(([speech, pause]) => [...createSpeech(speech), ...createSilence(pause)]),
      );
      for (const [index, { start, end }] of segments.entries()) {
        expect(end - start).toBeLessThanOrEqual(MAX_SEGMENT_FRAMES);
        expect(start).toBeGreaterThanOrEqual(segments[index - 1]?.end ?? 0);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
