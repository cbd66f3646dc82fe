import { formatActivityTime, formatWaitingTime } from './format-times';

// Without an offset, these are in the device's time zone.
const NOW = Date.parse('2026-10-09T00:30');

it('counts calendar days, not 24-hour periods', () => {
  expect(formatActivityTime('2026-10-08T23:50', NOW)).toBe('Yesterday');
});

it('includes the year only for an earlier year', () => {
  expect(formatActivityTime('2026-01-02T12:00', NOW)).not.toContain('2026');
  expect(formatActivityTime('2025-12-30T12:00', NOW)).toContain('2025');
});

it.each([
  ['2026-10-09T00:31', 'Waiting'],
  ['2026-10-08T23:31', 'Waiting 59 min'],
  ['2026-10-08T23:30', 'Waiting 1 hr'],
  ['2026-10-08T00:30', 'Waiting 1 day'],
  ['2026-10-06T00:00', 'Waiting 3 days'],
])('formats a wait since %s as "%s"', (waitingSince, expected) => {
  expect(formatWaitingTime(waitingSince, NOW)).toBe(expected);
});
