import * as v from 'valibot';
import { normalizeTypedText } from '../rules/typed-text';

const INVALID_TIME = 'Enter a time like 9:00 AM or 17:30.';
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
  ['24:00', '00:00'],
]);
const TIME_PATTERN = /^(\d{1,2})(?:[:.]?([0-5]\d)(?::00)?)? ?(?:([ap])\.?(?:m\.?)?)?$/;

/** Returns "HH:mm", or null for an invalid time and for a bare hour, which could be AM or PM. */
function parseTimeOfDay(typed: string): string | null {
  const text = normalizeTypedText(typed).toLowerCase();
  const namedTime = NAMED_TIMES.get(text);
  if (namedTime) return namedTime;

  const [, hourDigits, minuteDigits, meridiem] = TIME_PATTERN.exec(text) ?? [];
  if (!minuteDigits && !meridiem) return null;
  const typedHour = Number(hourDigits);
  if (meridiem ? typedHour < 1 || typedHour > 12 : typedHour > 23) return null;

  const afternoonOffset = meridiem === 'p' ? 12 : 0;
  const hour = meridiem ? (typedHour % 12) + afternoonOffset : typedHour;
  return `${String(hour).padStart(2, '0')}:${minuteDigits ?? '00'}`;
}

/** Accepts a time as typed, such as "9am", "5:30 PM" or "17:30", and outputs "HH:mm". */
export const timeOfDaySchema = v.pipe(
  v.string(INVALID_TIME),
  v.transform(parseTimeOfDay),
  v.string(INVALID_TIME),
);
