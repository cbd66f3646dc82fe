import { getThumbnailSize } from './thumbnail-size';

test.each([
  ['keeps the proportions of a photo', { width: 4000, height: 3000 }, { width: 240, height: 180 }],
  ['does not enlarge a logo', { width: 100, height: 80 }, { width: 100, height: 80 }],
  ['keeps a thin picture tappable', { width: 2400, height: 10 }, { width: 240, height: 56 }],
])('%s', (_, image, expectedSize) => {
  expect(getThumbnailSize(image, 1)).toEqual(expectedSize);
});

test('uses square tiles for several pictures', () => {
  expect(getThumbnailSize({ width: 4000, height: 3000 }, 2)).toEqual({ width: 112, height: 112 });
});
