import { DateTime } from 'luxon';

const DAY_MS = 86_400_000;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Every inbox row needs this, and Luxon's `startOf` and `diff` are slow enough to affect scrolling. */
function getEpochDay({ year, month, day }: DateTime): number {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

/** Returns the number of calendar days from `now` to `dateTime`: -1 for yesterday. */
export function getDayOffset(dateTime: DateTime, now: DateTime): number {
  return getEpochDay(dateTime) - getEpochDay(now);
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
