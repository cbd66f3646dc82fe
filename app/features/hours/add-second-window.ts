import type { BusinessDay } from '@inbox/core/models/business-hours';
import { DateTime } from 'luxon';

const LUNCH_BREAK = { start: '12:00', end: '13:00' };

function addHours(time: string, hours: number): string {
  return DateTime.fromISO(time, { zone: 'utc', locale: 'en-US' }).plus({ hours }).toFormat('HH:mm');
}

/** Splits a day that spans lunch time, and otherwise adds two hours after a one-hour break. */
export function addSecondWindow(day: BusinessDay): BusinessDay {
  const spansLunchBreak =
    day.start < LUNCH_BREAK.start && (day.end > LUNCH_BREAK.end || day.end < day.start);
  return spansLunchBreak
    ? { ...day, end: LUNCH_BREAK.start, secondWindow: { start: LUNCH_BREAK.end, end: day.end } }
    : { ...day, secondWindow: { start: addHours(day.end, 1), end: addHours(day.end, 3) } };
}
