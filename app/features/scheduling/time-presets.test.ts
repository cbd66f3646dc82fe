import { DateTime } from 'luxon';
import { CLOSED_WEEK, createWeek } from '../../../test/support/test-hours';
import { listTimePresets } from './time-presets';

const ZONE = 'America/New_York';

function getTimestampsByLabel(localTime: string, days = createWeek()) {
  const now = DateTime.fromISO(localTime, { zone: ZONE });
  const presets = listTimePresets(now, { days, holidays: [], timeZone: ZONE });
  return Object.fromEntries(presets.map(({ label, timestamp }) => [label, timestamp]));
}

test('offers the next opening while the business is closed', () => {
  expect(getTimestampsByLabel('2027-01-08T20:00')['When we open']).toBe('2027-01-09T14:00:00.000Z');
});

test('offers no opening while the business is open', () => {
  expect(getTimestampsByLabel('2027-01-08T10:00')).not.toHaveProperty('When we open');
});

test('offers no opening if every day is closed', () => {
  expect(getTimestampsByLabel('2027-01-08T10:00', CLOSED_WEEK)).not.toHaveProperty('When we open');
});

test.each(['17:15', '20:00'])('omits this evening at %s', (time) => {
  expect(getTimestampsByLabel(`2027-01-08T${time}`)).not.toHaveProperty('This evening');
});

test('omits next week on a Sunday, when it equals tomorrow morning', () => {
  expect(getTimestampsByLabel('2027-01-10T12:00')).not.toHaveProperty('Next week');
});

test('keeps the wall-clock morning across a daylight saving change', () => {
  expect(getTimestampsByLabel('2027-03-13T20:00')['Tomorrow morning']).toBe(
    '2027-03-14T12:00:00.000Z',
  );
});
