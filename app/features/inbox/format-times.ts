import { DateTime } from 'luxon';
import { formatTime, getDayOffset } from '../scheduling/time-labels';

const MINUTE_MS = 60_000;

/** "9:41 AM", "Yesterday", "Tuesday", "Oct 2" or "10/2/2025", in the device's time zone. */
export function formatActivityTime(timestamp: string, now: number): string {
  const dateTime = DateTime.fromISO(timestamp);
  const ageInDays = -getDayOffset(dateTime, DateTime.fromMillis(now));
  if (ageInDays <= 0) return formatTime(timestamp);
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays < 7) return dateTime.toLocaleString({ weekday: 'long' });
  return dateTime.hasSame(DateTime.fromMillis(now), 'year')
    ? dateTime.toLocaleString({ month: 'short', day: 'numeric' })
    : dateTime.toLocaleString(DateTime.DATE_SHORT);
}

/** "5:00 PM", "tomorrow, 8:00 AM" or "Mon, Oct 5, 8:00 AM". */
export function formatFutureTime(timestamp: string, now: number): string {
  const dateTime = DateTime.fromISO(timestamp);
  const time = formatTime(timestamp);
  const dayCount = getDayOffset(dateTime, DateTime.fromMillis(now));
  if (dayCount <= 0) return time;
  if (dayCount === 1) return `tomorrow, ${time}`;
  return `${dateTime.toLocaleString({ weekday: 'short', month: 'short', day: 'numeric' })}, ${time}`;
}

export function formatWaitingTime(waitingSince: string, now: number): string {
  const minuteCount = Math.floor((now - Date.parse(waitingSince)) / MINUTE_MS);
  if (minuteCount < 1) return 'Waiting';
  if (minuteCount < 60) return `Waiting ${minuteCount} min`;
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 24) return `Waiting ${hourCount} hr`;
  const dayCount = Math.floor(hourCount / 24);
  return `Waiting ${dayCount} ${dayCount === 1 ? 'day' : 'days'}`;
}
