import { formatFileSize } from './format-file-size';

test.each([
  [1, '1 byte'],
  [900, '900 bytes'],
  [2048, '2 KB'],
  [1_048_000, '1 MB'],
  [2_600_000, '2.5 MB'],
])('formats %d bytes as %p', (byteCount, expectedLabel) => {
  expect(formatFileSize(byteCount)).toBe(expectedLabel);
});
