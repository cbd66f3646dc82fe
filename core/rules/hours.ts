import { DateTime } from 'luxon';
import { memoize } from '../memoize';
import type { BusinessDay, BusinessHours, OpeningWindow } from '../models/business-hours';

export interface Schedule extends Pick<BusinessHours, 'days' | 'holidays'> {
  timeZone: string;
}

const MAX_LOOKAHEAD_DAYS = 400;

function getBusinessDay(schedule: Schedule, date: DateTime): BusinessDay | undefined {
  const isHoliday = schedule.holidays.includes(date.toISODate() ?? '');
  return isHoliday ? undefined : schedule.days[date.weekday - 1];
}

function getOpeningWindows(schedule: Schedule, date: DateTime): OpeningWindow[] {
  const day = getBusinessDay(schedule, date);
  if (!day?.open) return [];
  return day.secondWindow ? [day, day.secondWindow] : [day];
}

// The conversion is slow, and every arrival of one minute in one zone needs the same result.
const convertMinute = memoize((key) => {
  const [zone, epochMs] = JSON.parse(key) as [string, number];
  return DateTime.fromMillis(epochMs, { zone });
});

/** Returns the start of the minute that holds `instant`. */
function toLocalTime({ timeZone }: Schedule, instant: Date): DateTime {
  return convertMinute(JSON.stringify([timeZone, new Date(instant).setUTCSeconds(0, 0)]));
}

export function isAllDay({ start, end }: OpeningWindow): boolean {
  return start === end;
}

export function isOvernight({ start, end }: OpeningWindow): boolean {
  return end < start;
}

/** A second window starts later on the day on which the first one ends. Closed days are exempt. */
export function hasValidSecondWindow({ open, start, end, secondWindow }: BusinessDay): boolean {
  if (!open || !secondWindow) return true;
  return start < end && end <= secondWindow.start && !isAllDay(secondWindow);
}

/** Start is inclusive and end exclusive. An overnight window stops at a closed day's midnight. */
export function isOpenAt(schedule: Schedule, instant: Date): boolean {
  const localTime = toLocalTime(schedule, instant);
  const time = localTime.toISOTime({ precision: 'minute', includeOffset: false }) ?? '';
  const windows = getOpeningWindows(schedule, localTime);
  if (windows.length === 0) return false;

  const isInCurrentDayWindow = windows.some(
    (window) =>
      isAllDay(window) || (time >= window.start && (isOvernight(window) || time < window.end)),
  );
  return (
    isInCurrentDayWindow ||
    getOpeningWindows(schedule, localTime.minus({ days: 1 })).some(
      (window) => isOvernight(window) && time < window.end,
    )
  );
}

/** Returns the first window start later than `instant`, or null if every day is closed. */
export function getNextOpening(schedule: Schedule, instant: Date): Date | null {
  const firstDay = toLocalTime(schedule, instant).startOf('day');
  for (let dayOffset = 0; dayOffset <= MAX_LOOKAHEAD_DAYS; dayOffset++) {
    const date = firstDay.plus({ days: dayOffset });
    const opening = getOpeningWindows(schedule, date)
      .map((window) => (isAllDay(window) ? '00:00' : window.start))
      .sort()
      .map((start) => date.set({ hour: Number(start.slice(0, 2)), minute: Number(start.slice(3)) }))
      .find((start) => start.toMillis() > instant.getTime());
    if (opening) return opening.toJSDate();
  }
  return null;
}
