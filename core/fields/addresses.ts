import * as v from 'valibot';
import { parsePhoneNumber, removeInvisibleCharacters } from '../rules/phone-numbers';

const INVALID_EMAIL = 'Enter an email address like name@example.com.';

/** Accepts a number as typed or pasted and outputs E.164. */
export const phoneNumberSchema = v.pipe(
  v.string('Enter a phone number.'),
  v.transform(parsePhoneNumber),
  v.string('Enter one full phone number with its area code, like (415) 555-0123.'),
);

/** Extracts the address from pasted forms such as `Jo <jo@example.com>` and `mailto:` links. */
function unwrapEmailAddress(typed: string): string {
  const text = removeInvisibleCharacters(typed).trim();
  const address = /^[^<>]*<([^<>]*)>[,;]?$/.exec(text)?.[1] ?? text;
  return address
    .replace(/^mailto:/i, '')
    .replace(/[.,;]$/, '')
    .trim()
    .toLowerCase();
}

/** Accepts an address as typed or pasted and outputs it in lower case. */
export const emailAddressSchema = v.pipe(
  v.string(INVALID_EMAIL),
  v.transform(unwrapEmailAddress),
  v.maxLength(254, INVALID_EMAIL),
  v.rfcEmail(INVALID_EMAIL),
  v.regex(/^[^.@]+(\.[^.@]+)*@[^@]+\.[^@.]+$/, INVALID_EMAIL),
);

export const localPartSchema = v.pipe(
  v.string('Choose an address.'),
  v.trim(),
  v.toLowerCase(),
  v.regex(/^[a-z0-9.-]*$/, 'Use only letters, numbers, dots and hyphens.'),
  v.minLength(3, 'Use at least 3 characters.'),
  v.maxLength(32, 'Use at most 32 characters.'),
  v.regex(/^[a-z]/, 'Start with a letter.'),
  v.check((text) => !text.includes('..'), 'An address can’t have two dots in a row.'),
  v.check((text) => !text.endsWith('.'), 'An address can’t end with a dot.'),
);
