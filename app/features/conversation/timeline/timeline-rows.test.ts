import type { Item } from '@inbox/core/models/item';
import { OUTBOUND_TEXT } from '../../../../test/stand-ins/item-builders';
import { buildItem } from '../../../../test/stand-ins/model-builders';
import { buildTimelineRows } from './timeline-rows';

const getLocalTimestamp = (day: number, minute = 0) =>
  new Date(2027, 0, day, 12, minute).toISOString();

function buildRows(items: Partial<Item>[], hasOlderItems = false) {
  const fullItems = items.map((item) => buildItem({ occurredAt: getLocalTimestamp(4), ...item }));
  return buildTimelineRows(fullItems, hasOlderItems);
}

const buildItemRows = (items: Partial<Item>[]) =>
  buildRows(items).filter((row) => row.type === 'item');

test('groups consecutive texts from one sender', () => {
  expect(buildItemRows([{}, {}, {}])).toMatchObject([
    { isGroupStart: true, isGroupEnd: false },
    { isGroupStart: false, isGroupEnd: false },
    { isGroupStart: false, isGroupEnd: true },
  ]);
});

test.each<[string, Partial<Item>]>([
  ['a text from the customer', {}],
  ['a text six minutes later', { ...OUTBOUND_TEXT, occurredAt: getLocalTimestamp(4, 6) }],
  ['a text from another member', { ...OUTBOUND_TEXT, handledByMemberId: 'other' }],
  ['an auto-reply', { ...OUTBOUND_TEXT, autoReply: true }],
  ['a failed text', { ...OUTBOUND_TEXT, status: 'failed' }],
  ['a note', { ...OUTBOUND_TEXT, kind: 'note' }],
])('%s ends a group of outbound texts', (_, nextItem) => {
  expect(buildItemRows([OUTBOUND_TEXT, nextItem])[0]).toMatchObject({ isGroupEnd: true });
});

test('starts each local day with a divider', () => {
  const rows = buildRows([{}, {}, { occurredAt: getLocalTimestamp(5) }]);

  expect(rows.map((row) => row.type)).toEqual([
    'day-divider',
    'item',
    'item',
    'day-divider',
    'item',
  ]);
});

test('an older page only adds rows above the existing ones', () => {
  const listKeys = (items: Partial<Item>[], hasOlderItems: boolean) =>
    buildRows(items, hasOlderItems).map((row) => row.key);
  const existingKeys = listKeys([{ id: 'b' }, { id: 'c' }], true);

  const keys = listKeys([{ id: 'a' }, { id: 'b' }, { id: 'c' }], false);

  expect(keys.slice(-existingKeys.length)).toEqual(existingKeys);
});

test('marks only the newest message from a person as the last outbound', () => {
  const rows = buildItemRows([
    OUTBOUND_TEXT,
    OUTBOUND_TEXT,
    { ...OUTBOUND_TEXT, autoReply: true },
    { ...OUTBOUND_TEXT, kind: 'note' },
  ]);

  expect(rows.map((row) => row.isLastOutbound)).toEqual([false, true, false, false]);
});

test('puts scheduled messages last, in sending order and without day dividers', () => {
  const rows = buildRows([
    { ...OUTBOUND_TEXT, id: 'follow-up', sendAt: getLocalTimestamp(9) },
    { ...OUTBOUND_TEXT, id: 'reminder', sendAt: getLocalTimestamp(6) },
    { id: 'question', occurredAt: getLocalTimestamp(5) },
  ]);

  expect(rows.map((row) => row.key)).toEqual(['day-question', 'question', 'reminder', 'follow-up']);
});
