import { ITEM_DEFAULTS, type Item } from '../models/item';
import { getItemSnippet } from './snippets';

const getSnippet = (kind: Item['kind'], body: string) =>
  getItemSnippet({
    ...ITEM_DEFAULTS,
    id: 'item',
    conversationId: 'conversation',
    sequence: 1,
    direction: 'in',
    status: 'received',
    occurredAt: '2026-10-02T17:04:11.000Z',
    fromAddr: '',
    toAddr: '',
    kind,
    body,
  });

test.each([
  ['---------- Forwarded message ---------\nFrom: Jo', 'Forwarded message From: Jo'],
  ['** Spring sale\n=-=-=-=-=\nTaps', 'Spring sale Taps'],
  ['**Name:** Jo\n*Job:* a *leaking* tap', 'Name: Jo Job: a leaking tap'],
  ['[image: logo.png]Our site<https://example.org/a> [cid:1@example.org]', 'Our site'],
  ['> Friday?\nYes', 'Friday? Yes'],
])('the snippet of the email %j is %j', (body, expected) => {
  expect(getSnippet('email', body)).toBe(expected);
});

test.each(['2*3*4 ft - unit #2', 'jo_lee_@example.org', 'Is 3 > 2? <b>Yes</b>'])(
  'the snippet of the email %j is unchanged',
  (body) => {
    expect(getSnippet('email', body)).toBe(body);
  },
);

test('the snippet of a text keeps its symbols', () => {
  expect(getSnippet('sms', '*** call me ***')).toBe('*** call me ***');
});
