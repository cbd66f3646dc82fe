import * as v from 'valibot';
import { emailAddressSchema, localPartSchema } from './addresses';

test.each([
  ' Jo@Example.com ',
  'Jo Lee <jo@example.com>',
  'mailto:jo@example.com',
  '\u200Ejo@example.com,',
])('emailAddressSchema normalizes %j', (typed) => {
  expect(v.parse(emailAddressSchema, typed)).toBe('jo@example.com');
});

test.each([
  'jo',
  'jo@example',
  'jo..lee@example.com',
  'a@example.com, b@example.com',
  'jo@example.com\r\nBcc: x@example.com',
])('emailAddressSchema rejects %j', (typed) => {
  expect(v.is(emailAddressSchema, typed)).toBe(false);
});

test('localPartSchema lowers capitals', () => {
  expect(v.parse(localPartSchema, ' Acme-Plumbing')).toBe('acme-plumbing');
});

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
