import { DateTime } from 'luxon';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Returns the number of calendar days from `now` to `dateTime`: -1 for yesterday. */
export function getDayOffset(dateTime: DateTime, now: DateTime): number {
  return Math.round(dateTime.startOf('day').diff(now.startOf('day'), 'days').days);
}

export function formatTime(timestamp: string): string {
  return DateTime.fromISO(timestamp).toLocaleString(DateTime.TIME_SIMPLE);
}

/** Returns "Today" or the like, else "Monday, Jan 4", with the year if it is not that of `now`. */
export function formatDay(timestamp: string, now: DateTime = DateTime.now()): string {
  const day = DateTime.fromISO(timestamp);
  const year = day.hasSame(now, 'year') ? undefined : 'numeric';
  return (
    RELATIVE_DAY_NAMES.get(getDayOffset(day, now)) ??
    day.toLocaleString({ weekday: 'long', month: 'short', day: 'numeric', year })
  );
}

export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp)} at ${formatTime(timestamp)}`;
}
