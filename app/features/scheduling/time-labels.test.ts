import { DateTime, Settings } from 'luxon';
import { formatDay } from './time-labels';

Settings.defaultLocale = 'en-US';

test.each([
  ['2027-01-08T23:59', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-09T00:00', 'Tomorrow'],
  ['2027-01-04T12:00', 'Monday, Jan 4'],
  ['2026-12-31T12:00', 'Thursday, Dec 31, 2026'],
])('formats the local time %s as %p', (timestamp, expectedLabel) => {
  expect(formatDay(timestamp, DateTime.fromISO('2027-01-08T00:05'))).toBe(expectedLabel);
});
