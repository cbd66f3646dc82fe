import { getNextOpening, isOpenAt, type Schedule } from '@inbox/core/rules/hours';
import type { DateTime } from 'luxon';

const MORNING_HOUR = 8;
const EVENING_HOUR = 18;

export interface TimePreset {
  label: string;
  timestamp: string;
}

function createPreset(label: string, time: Date): TimePreset {
  return { label, timestamp: time.toISOString() };
}

/** Returns the preset times, all later than `now`. `schedule` is the business's opening hours. */
export function listTimePresets(now: DateTime, schedule: Schedule): TimePreset[] {
  const morning = now.startOf('day').set({ hour: MORNING_HOUR });
  const candidates = [
    { label: 'In an hour', time: now.plus({ hours: 1 }).startOf('minute') },
    { label: 'This evening', time: morning.set({ hour: EVENING_HOUR }) },
    { label: 'Tomorrow morning', time: morning.plus({ days: 1 }) },
    { label: 'Next week', time: morning.plus({ weeks: 1 }).set({ weekday: 1 }) },
  ];
  const presets = candidates
    .filter(({ time }, index) => time > (candidates[index - 1]?.time ?? now))
    .map(({ label, time }) => createPreset(label, time.toJSDate()));
  const nextOpening = isOpenAt(schedule, now.toJSDate())
    ? null
    : getNextOpening(schedule, now.toJSDate());
  return nextOpening ? [createPreset('When we open', nextOpening), ...presets] : presets;
}
