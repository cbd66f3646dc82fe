import type { BusinessDay, OpeningWindow } from '@inbox/core/models/business-hours';
import { isAllDay, isOvernight } from '@inbox/core/rules/hours';
import { DateTime } from 'luxon';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const FORMAT_OPTIONS = { locale: 'en-US' };

/** `dayIndex` counts from Monday and wraps around the week. */
export function getDayName(dayIndex: number): string {
  return DAY_NAMES[dayIndex % DAY_NAMES.length] ?? '';
}

export function formatLocalTime(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('h:mm a', FORMAT_OPTIONS);
}

function formatTimeOfDay(time: string): string {
  return formatLocalTime(new Date(`1970-01-01T${time}:00Z`), 'utc');
}

function formatWindow({ start, end }: OpeningWindow): string {
  return `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
}

export function formatDayHours(day: BusinessDay): string {
  if (!day.open) return 'Closed';
  if (isAllDay(day)) return 'Open 24 hours';
  return (day.secondWindow ? [day, day.secondWindow] : [day]).map(formatWindow).join('\n');
}

/** Says when the day at `dayIndex` really closes, if its hours run past midnight. */
export function getOvernightNote(days: BusinessDay[], dayIndex: number): string | undefined {
  const day = days[dayIndex];
  if (!day?.open) return undefined;
  const lastWindow = day.secondWindow ?? day;
  if (!isOvernight(lastWindow) || lastWindow.end === '00:00') return undefined;
  const nextDayName = getDayName(dayIndex + 1);
  return days[(dayIndex + 1) % days.length]?.open
    ? `Closes at ${formatTimeOfDay(lastWindow.end)} on ${nextDayName}.`
    : `${nextDayName} is closed, so these hours stop at midnight.`;
}
