import { getNextOpening, isOpenAt, type Schedule } from '@inbox/core/rules/hours';
import { DateTime } from 'luxon';

const MORNING_HOUR = 8;
const EVENING_HOUR = 18;

export interface SnoozeOption {
  label: string;
  snoozedUntil: string;
}

/** Returns the preset times, all later than `now`. `schedule` is the business's opening hours. */
export function listSnoozeOptions(now: DateTime, schedule: Schedule): SnoozeOption[] {
  const morning = now.startOf('day').set({ hour: MORNING_HOUR });
  const nextOpening = isOpenAt(schedule, now.toJSDate())
    ? null
    : getNextOpening(schedule, now.toJSDate());
  const candidates = [
    { label: 'In an hour', time: now.plus({ hours: 1 }).startOf('minute') },
    { label: 'When we open', time: nextOpening && DateTime.fromJSDate(nextOpening) },
    { label: 'This evening', time: morning.set({ hour: EVENING_HOUR }) },
    { label: 'Tomorrow morning', time: morning.plus({ days: 1 }) },
    // The first Monday after tomorrow.
    { label: 'Next week', time: morning.plus({ days: 8 }).set({ weekday: 1 }) },
  ];
  return candidates.flatMap(({ label, time }) =>
    time && time > now ? [{ label, snoozedUntil: time.toJSDate().toISOString() }] : [],
  );
}
