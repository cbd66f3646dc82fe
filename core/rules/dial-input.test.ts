import { applyDialEdit, formatDialKeys, parsePastedKeys } from './dial-input';

test.each([
  ['415', '(415)'],
  ['41555', '(415) 55'],
  ['4155550123', '(415) 555-0123'],
  ['+442079460123', '+44 20 7946 0123'],
  ['*67', '*67'],
  ['', ''],
])('formats the keys "%s" as "%s"', (keys, expected) => {
  expect(formatDialKeys(keys)).toBe(expected);
});

test.each([
  'tel:%2B14155550123',
  '\u202A+1 (415) 555-0123\u202C',
  'Jo: 415.555.0123 ext. 4',
  '４１５５５５０１２３',
])('reads the number in the pasted text "%s"', (text) => {
  expect(parsePastedKeys(text)).toBe('4155550123');
});

test('Backspace over a closing bracket deletes a digit', () => {
  expect(applyDialEdit('415', '(415')).toBe('41');
});

test('typing the last digit keeps the country code', () => {
  expect(applyDialEdit('+1415555012', '+1 415 555 0123')).toBe('+14155550123');
});

test('pasting over the field replaces the number', () => {
  expect(applyDialEdit('2125550199', '415-555-0123 x12')).toBe('4155550123');
});
