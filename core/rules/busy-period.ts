import { DateTime } from 'luxon';
import type { BusinessHours } from '../models/business-hours';

type BusyPeriod = Pick<BusinessHours, 'busySince' | 'busyUntil'>;

/** Returns the end of the "On a job" period that contains `instant`, or null if there is none. */
export function getBusyUntil({ busySince, busyUntil }: BusyPeriod, instant: Date): Date | null {
  if (busySince === null || busyUntil === null) return null;
  const end = new Date(busyUntil);
  return instant < end ? end : null;
}

/** The sentence that callers hear, and get by text, during an "On a job" period. */
export function formatBusyNotice(busyUntil: Date, timeZone: string): string {
  const time = DateTime.fromJSDate(busyUntil, { zone: timeZone }).setLocale('en-US');
  // ASCII only: one character outside GSM-7 would more than double the segment count.
  return `We're on a job until ${time.toFormat('h:mm a')} and will get back to you then.`;
}
