import fc from 'fast-check';
import { splitTextByLinks } from './text-links';

const listLinks = (text: string) => splitTextByLinks(text).flatMap((span) => span.link ?? []);

test.each([
  ['See https://example.com/a?b=1.', 'url', 'https://example.com/a?b=1'],
  ['(www.example.com)', 'url', 'https://www.example.com'],
  ['Write to Jo@Example.org, please', 'email', 'jo@example.org'],
  ['mailto:jo@example.org?subject=Hi', 'email', 'jo@example.org'],
  ['Call (415) 555-0123 after 5', 'phone', '+14155550123'],
  ['Or +44 20 7946 0958', 'phone', '+442079460958'],
])('finds the link in %p', (text, kind, target) => {
  expect(listLinks(text)).toEqual([{ kind, target }]);
});

test.each(['javascript:alert(1)', 'file:///tmp/notes', 'ftp://example.com/a'])(
  'does not link the scheme of %p',
  (text) => {
    expect(listLinks(text)).toEqual([]);
  },
);

test('does not link dates, prices or order numbers', () => {
  expect(listLinks('Order 12345 of 2026-10-02 cost $1,415.50')).toEqual([]);
});

test('keeps a number inside a URL as part of the URL', () => {
  const url = 'https://example.com/4155550123';

  expect(listLinks(url)).toEqual([{ kind: 'url', target: url }]);
});

test('the spans always add up to the text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(' ', '\n', 'example.com', 'jo@example.org', '415-555-0123'),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const text = fragments.join('');
      const spanTexts = splitTextByLinks(text).map((span) => span.text);
      expect(spanTexts.join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
