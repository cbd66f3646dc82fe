import * as v from 'valibot';
import { emailAddressSchema, localPartSchema } from './addresses';

test.each([
  ' Jo@Example.com ',
  'Jo Lee <jo@example.com>',
  '"Lee, Jo (Acme)" <jo@example.com>;',
  'Jo Lee (jo@example.com)',
  'Jo Lee [mailto:jo@example.com]',
  'mailto:jo@example.com',
  'mailto:jo%40example.com?subject=Quote',
  'E-mail: jo@example.com',
  '“jo@example.com”',
  "'jo@example.com'",
  'ｊｏ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  '\u200Ejo@example.com,',
])('emailAddressSchema normalizes %j', (typed) => {
  expect(v.parse(emailAddressSchema, typed)).toBe('jo@example.com');
});

test.each([
  ['o’brien@example.com', "o'brien@example.com"],
  ['mailto:jo%2Bjobs@example.com', 'jo+jobs@example.com'],
  ['jo%2bjobs@example.com', 'jo%2bjobs@example.com'],
])('emailAddressSchema reads %j as %j', (typed, expected) => {
  expect(v.parse(emailAddressSchema, typed)).toBe(expected);
});

test.each([
  'jo',
  'jo lee@example.com',
  'Al <a@example.com>, Bo <b@example.com>',
  'Al (a@example.com), Bo (b@example.com)',
  'jo@example.com (old: jo@example.net)',
  'mailto:jo@example.com%0D%0ABcc:x@example.com',
  'jo@example',
  'jo..lee@example.com',
  'a@example.com, b@example.com',
  'jo@example.com\r\nBcc: x@example.com',
])('emailAddressSchema rejects %j', (typed) => {
  expect(v.is(emailAddressSchema, typed)).toBe(false);
});

test.each([' Acme-Plumbing', '\u202Aacme-plumbing\u202C'])(
  'localPartSchema normalizes %j',
  (typed) => {
    expect(v.parse(localPartSchema, typed)).toBe('acme-plumbing');
  },
);

test.each([
  ['ab', /at least 3/],
  ['a'.repeat(33), /at most 32/],
  ['1acme', /Start with a letter/],
  ['acme plumbing', /only letters/],
  ['acme..plumbing', /two dots/],
  ['acme.', /end with a dot/],
])('localPartSchema rejects %j', (typed, expectedMessage) => {
  expect(() => v.parse(localPartSchema, typed)).toThrow(expectedMessage);
});
