import * as v from 'valibot';
import { parsePhoneNumber } from '../rules/phone-numbers';
import { decodePercentEscapes, normalizeTypedText } from '../rules/typed-text';

const INVALID_EMAIL = 'Enter an email address like name@example.com.';

/** Accepts a number as typed or pasted and outputs E.164. */
export const phoneNumberSchema = v.pipe(
  v.string('Enter a phone number.'),
  v.transform(parsePhoneNumber),
  v.string('Enter one full phone number with its area code, like (415) 555-0123.'),
);

// "Jo <jo@example.com>", "Jo (jo@example.com)", "Jo [mailto:jo@example.com]".
// Only the name before "<" may contain "@". Before "(" or "[" it would be a second address.
const BRACKETED_ADDRESS = /^(?:[^<>]*<|[^<>@]*[([])([^<>()[\]]*)[>)\]]$/;
const QUOTED_ADDRESS = /^["'“‘](.*)["'”’]$/;
const MAILTO_LINK = /^mailto:([^?]*).*$/i;
const FIELD_LABEL = /^[a-z -]+: /i;

function unwrapEmailAddress(typed: string): string {
  const address = normalizeTypedText(typed)
    .replace(/[.,;]$/, '')
    .replace(BRACKETED_ADDRESS, '$1')
    .replace(QUOTED_ADDRESS, '$1')
    .replace(MAILTO_LINK, (_, target: string) => decodePercentEscapes(target))
    .replace(FIELD_LABEL, '');
  // Smart punctuation curls the apostrophe of "o'brien@".
  return address.replaceAll('’', "'").trim().toLowerCase();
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
  v.transform(normalizeTypedText),
  v.toLowerCase(),
  v.regex(/^[a-z0-9.-]*$/, 'Use only letters, numbers, dots and hyphens.'),
  v.minLength(3, 'Use at least 3 characters.'),
  v.maxLength(32, 'Use at most 32 characters.'),
  v.regex(/^[a-z]/, 'Start with a letter.'),
  v.check((text) => !text.includes('..'), 'An address can’t have two dots in a row.'),
  v.check((text) => !text.endsWith('.'), 'An address can’t end with a dot.'),
);
