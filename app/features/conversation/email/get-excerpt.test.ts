import { getExcerpt } from './get-excerpt';

const LIMITS = { maxLength: 30, maxLineCount: 3 };
const LONG_TAIL = ' more'.repeat(30);

test('keeps a text whose remainder would be short', () => {
  const text = 'word '.repeat(10);

  expect(getExcerpt(text, LIMITS)).toBe(text);
});

test('stops after maxLineCount lines', () => {
  expect(getExcerpt(`one\ntwo\nthree\nfour${LONG_TAIL}`, LIMITS)).toBe('one\ntwo\nthree');
});

test('drops a link that maxLength would cut short', () => {
  const text = `Please pay the bill example.com/invoice${LONG_TAIL}`;

  expect(getExcerpt(text, LIMITS)).toBe('Please pay the bill');
});

test('cuts a text without spaces at maxLength', () => {
  expect(getExcerpt('水'.repeat(200), LIMITS)).toBe('水'.repeat(30));
});
