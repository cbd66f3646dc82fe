import { getNextOpening, isOpenAt, type Schedule } from '@inbox/core/rules/hours';
import { DateTime } from 'luxon';

const MORNING_HOUR = 8;
const EVENING_HOUR = 18;

export interface TimePreset {
  label: string;
  timestamp: string;
}

/** Returns the preset times, all later than `now`. `schedule` is the business's opening hours. */
export function listTimePresets(now: DateTime, schedule: Schedule): TimePreset[] {
  const morning = now.startOf('day').set({ hour: MORNING_HOUR });
  const nextOpening = isOpenAt(schedule, now.toJSDate())
    ? null
    : getNextOpening(schedule, now.toJSDate());
  const candidates = [
    { label: 'When we open', time: nextOpening && DateTime.fromJSDate(nextOpening) },
    { label: 'In an hour', time: now.plus({ hours: 1 }).startOf('minute') },
    { label: 'This evening', time: morning.set({ hour: EVENING_HOUR }) },
    { label: 'Tomorrow morning', time: morning.plus({ days: 1 }) },
    { label: 'Next week', time: morning.plus({ weeks: 1 }).set({ weekday: 1 }) },
  ];
  return candidates.flatMap(({ label, time }) =>
    time && time > now ? [{ label, timestamp: time.toJSDate().toISOString() }] : [],
  );
}
