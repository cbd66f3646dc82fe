import { findMentionedAddresses } from './find-mentioned-addresses';

test.each([
  'Call me on (415) 555-0123.',
  'Mobile: +1 415.555.0123',
  'tel:14155550123',
  'Unit 12, 415 555 0123, 9 to 5',
  'four one five, five five five, zero one two three',
  'It’s Four One Five. Five five five. Oh one two three. Thanks',
  'one four one five triple five oh one twenty-three',
  'four fifteen, five fifty five, 0123',
])('finds the number in %j', (text) => {
  expect(findMentionedAddresses(text)).toContain('+14155550123');
});

test('finds an international number', () => {
  expect(findMentionedAddresses('Office: +44 20 7946 0123')).toContain('+442079460123');
});

test.each([
  'Write to Jo.Park@Example.com.',
  '<jo.park@example.com>',
  'Reach me at jo.park@example.com',
  'email me at jo dot park at example dot com please',
])('finds the email address in %j', (text) => {
  expect(findMentionedAddresses(text)).toContain('jo.park@example.com');
});

test('finds nothing in dates, prices and longer numbers', () => {
  expect(findMentionedAddresses('On 10/02/2026, $415.55 for order 9941555501234')).toEqual([]);
});

test('finds a number in the signature of a long message', () => {
  const text = `${'a1 '.repeat(100_000)}\nJo, 415-555-0123`;

  expect(findMentionedAddresses(text)).toEqual(['+14155550123']);
});
