import * as v from 'valibot';
import { businessNameSchema, timestampSchema } from './common';

test.each([
  '2026-11-02T13:30:00Z',
  '2026-11-02T13:30Z',
  '2026-11-02T08:30:00-05:00',
  '2026-11-02T13:30:00+0000',
  '2026-11-02 13:30:00.000123+00:00',
])('reads the timestamp %s', (text) => {
  expect(v.parse(timestampSchema, text)).toBe('2026-11-02T13:30:00.000Z');
});

test.each(['2026-11-02', '2026-11-02T13:30:00', '2026-02-31T13:30:00Z', '9999-01-01T00:00:00Z'])(
  'refuses the timestamp %s',
  (text) => {
    expect(v.is(timestampSchema, text)).toBe(false);
  },
);

test('a business name becomes one line', () => {
  expect(v.parse(businessNameSchema, 'Acme\r\n\x1BPlumbing')).toBe('Acme Plumbing');
});

test.each(['  ', '\u200B', '\uFFFC '])('the business name %j counts as empty', (name) => {
  expect(() => v.parse(businessNameSchema, name)).toThrow('Enter your business name.');
});

test('a business name keeps the zero-width joiner of an emoji', () => {
  const name = 'Acme 👩\u200D🔧';

  expect(v.parse(businessNameSchema, name)).toBe(name);
});
