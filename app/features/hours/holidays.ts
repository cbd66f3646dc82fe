import type { Business } from '@inbox/core/models/business';
import { DateTime } from 'luxon';

const DATE_FORMAT = 'yyyy-MM-dd';

function getToday(timeZone: string): string {
  return DateTime.now().setZone(timeZone).toFormat(DATE_FORMAT, { locale: 'en-US' });
}

export function listUpcomingHolidays({ hours, workspace }: Business): string[] {
  const today = getToday(workspace.timeZone);
  return hours.holidays.filter((date) => date >= today);
}

/** Returns the day after `previousDate`, so that a week off takes one tap a day, or else today. */
export function suggestHoliday(previousDate: string | undefined, timeZone: string): string {
  if (previousDate === undefined) return getToday(timeZone);
  return DateTime.fromISO(previousDate, { locale: 'en-US' })
    .plus({ days: 1 })
    .toFormat(DATE_FORMAT);
}

export function formatHoliday(date: string): string {
  return DateTime.fromISO(date, { locale: 'en-US' }).toFormat('MMM d');
}

export function formatWeekday(date: string): string {
  return DateTime.fromISO(date, { locale: 'en-US' }).toFormat('EEE');
}
