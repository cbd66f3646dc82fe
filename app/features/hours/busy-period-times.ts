import { DateTime } from 'luxon';

const MINUTE_MS = 60_000;
const ROUNDING_STEP_MS = 5 * MINUTE_MS;

/** Rounds up to five minutes, because customers are told the time. */
export function getEndAfterDuration(now: Date, durationMinutes: number): Date {
  const endMs = now.getTime() + durationMinutes * MINUTE_MS;
  return new Date(Math.ceil(endMs / ROUNDING_STEP_MS) * ROUNDING_STEP_MS);
}

/** Returns the first instant after `now` at which the clock in `timeZone` shows `time` ("HH:mm"). */
export function getNextOccurrence(now: Date, time: string, timeZone: string): Date {
  const { hour, minute } = DateTime.fromISO(time, { zone: 'utc' });
  const today = DateTime.fromJSDate(now, { zone: timeZone })
    .set({ hour, minute })
    .startOf('minute');
  return (today.toJSDate() > now ? today : today.plus({ days: 1 })).toJSDate();
}

export function toTimeOfDay(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('HH:mm', { locale: 'en-US' });
}
