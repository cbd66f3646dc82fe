import fc from 'fast-check';
import { toSafeFileName } from './archive-paths';

test.each([
  ['Quote März.pdf', 'Quote_März.pdf'],
  ['../../etc/passwd', '.._.._etc_passwd'],
  ['C:\\report?.txt', 'C_report_.txt'],
  ['ends with a dot.', 'ends_with_a_dot_'],
])('converts %j to %j', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});

test('keeps the extension of a name of any length, within 200 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }), (baseName) => {
      const safeName = toSafeFileName(`${baseName}.pdf`);
      return safeName.endsWith('.pdf') && Buffer.byteLength(safeName) <= 200;
    }),
    { seed: 1 },
  );
});
