import { getTimeZoneLabel, searchTimeZones } from './time-zones';

test.each([
  ['pacific', 'America/Los_Angeles'],
  [' New  York ', 'America/New_York'],
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['houston', 'America/Chicago'],
  ['montreal', 'America/Toronto'],
  ['EST', 'America/New_York'],
])('the first result for %j is %s', (query, expected) => {
  expect(searchTimeZones(query)[0]).toBe(expected);
});

test('labels a zone that the database groups under another name', () => {
  expect(getTimeZoneLabel('America/Detroit')).toBe('Eastern Time');
});
