import { DateTime } from 'luxon';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function formatTime(timestamp: string): string {
  return DateTime.fromISO(timestamp).toLocaleString(DateTime.TIME_SIMPLE);
}

/** Returns "Today" or the like, else "Monday, Jan 4", with the year if it is not that of `now`. */
export function formatDay(timestamp: string, now: DateTime = DateTime.now()): string {
  const day = DateTime.fromISO(timestamp).startOf('day');
  const dayOffset = day.diff(now.startOf('day'), 'days').days;
  const year = day.hasSame(now, 'year') ? undefined : 'numeric';
  return (
    RELATIVE_DAY_NAMES.get(dayOffset) ??
    day.toLocaleString({ weekday: 'long', month: 'short', day: 'numeric', year })
  );
}

export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp)} at ${formatTime(timestamp)}`;
}
