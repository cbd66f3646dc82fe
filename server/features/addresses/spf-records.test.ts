import { hasSpfInclude, mergeSpfRecords } from './spf-records';

const CASES: [string[], string][] = [
  [[], 'v=spf1 include:inbox.test ~all'],
  [['v=spf1 include:host.test -all'], 'v=spf1 include:host.test include:inbox.test -all'],
  [['v=spf1 redirect=host.test'], 'v=spf1 redirect=host.test include:inbox.test'],
  [['v=spf1 a ~all', 'v=spf1 include:inbox.test ~all'], 'v=spf1 a include:inbox.test ~all'],
  [['v=spf1 mx -all include:inbox.test'], 'v=spf1 mx include:inbox.test -all'],
  [['v=spf1 include:myinbox.test'], 'v=spf1 include:myinbox.test include:inbox.test'],
];

test.each(CASES)('merges %j into %j', (records, expected) => {
  expect(mergeSpfRecords(records, 'inbox.test')).toBe(expected);
});

test.each(CASES)('accepts %j only once it is merged', (records, merged) => {
  expect(hasSpfInclude(records, 'inbox.test')).toBe(false);
  expect(hasSpfInclude([merged], 'inbox.test')).toBe(true);
});

test('leaves a correct record as it is', () => {
  const record = 'v=spf1 +include:Inbox.test mx -all';

  expect(mergeSpfRecords([record], 'inbox.test')).toBe(record);
});
