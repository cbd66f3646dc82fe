import { findPhoneNumbersInText } from 'libphonenumber-js/max';

export interface PhoneNumberMatch {
  e164: string;
  start: number;
  /** Exclusive. */
  end: number;
}

/** Returns the valid phone numbers written in `text`, in order. */
export function findPhoneNumbers(text: string): PhoneNumberMatch[] {
  return findPhoneNumbersInText(text, 'US').map(({ number, startsAt, endsAt }) => ({
    e164: number.number,
    start: startsAt,
    end: endsAt,
  }));
}
