import { describeTextLength } from './describe-text-length';

test.each([
  ['160 GSM characters', 'a'.repeat(160), '1 segment'],
  ['161 GSM characters', 'a'.repeat(161), '2 segments'],
  ['71 Unicode characters', 'ж'.repeat(71), '2 segments'],
  ['trailing space, which is not sent', `${'a'.repeat(160)} `, '1 segment'],
  ['1,605 characters', 'a'.repeat(1605), '5 over the limit'],
])('describes %s', (_, body, expectedLabel) => {
  expect(describeTextLength(body)?.label).toBe(expectedLabel);
});

test('returns null for a blank text', () => {
  expect(describeTextLength(' \n')).toBeNull();
});
