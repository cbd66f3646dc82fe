import { normalizeUnicode } from './normalize-unicode';

test('normalizes ordinary text', () => {
  expect(normalizeUnicode('Ｖie\u0323\u0302t', 'NFKC')).toBe('Việt');
});

test('keeps 30 combining marks of a longer run', () => {
  expect(normalizeUnicode(`x${'\u0301'.repeat(1000)}y`, 'NFKD')).toBe(`x${'\u0301'.repeat(30)}y`);
});
