import { DateTime } from 'luxon';

const VALUE_FORMATS = { time: 'HH:mm', date: 'yyyy-MM-dd' };

type Mode = keyof typeof VALUE_FORMATS;

export interface DateTimeFieldProps {
  /** Announced by screen readers. */
  label: string;
  mode: Mode;
  /** A wall-clock value with no time zone: "17:30" in time mode, "2027-12-25" in date mode. */
  value: string;
  onChange: (value: string) => void;
  isDisabled?: boolean;
}

/** The native pickers run in UTC, where no daylight saving change skips a wall-clock time. */
export const PICKER_TIME_ZONE = 'UTC';

export function parsePickerValue(value: string): DateTime {
  return DateTime.fromISO(value, { zone: PICKER_TIME_ZONE });
}

export function formatPickerValue(date: Date, mode: Mode): string {
  return DateTime.fromJSDate(date, { zone: PICKER_TIME_ZONE }).toFormat(VALUE_FORMATS[mode], {
    locale: 'en-US',
  });
}
