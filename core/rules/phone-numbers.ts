import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';
import { memoize } from '../memoize';
import { decodePercentEscapes, normalizeTypedText } from './typed-text';

const DEFAULT_REGION = 'US';
export const E164_FORMAT = /^\+\d{1,15}$/;
// Used on business cards and in mail signatures, and unknown to libphonenumber-js.
const DECORATIVE_SEPARATORS = /[·•∙]/g;
const WITHHELD_SENDER = /^(|anonymous|private|restricted|unavailable|unknown|withheld)$/i;

/** The address under which all calls without caller ID are stored. */
export const WITHHELD_ADDRESS = 'anonymous';

function parseValidNumber(text: string): PhoneNumber | null {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_REGION);
  return phoneNumber?.isValid() ? phoneNumber : null;
}

// Several rules check the same stored number. Other input is not cached, since it can be any length.
const parseE164Number = memoize(parseValidNumber);

/** Returns the E.164 form of a typed or pasted number, or null unless it is exactly one number. */
export function parsePhoneNumber(typed: string): string | null {
  if (E164_FORMAT.test(typed)) return parseE164Number(typed)?.number ?? null;
  const text = decodePercentEscapes(normalizeTypedText(typed));
  return parseValidNumber(text.replace(DECORATIVE_SEPARATORS, ' '))?.number ?? null;
}

/** Returns the stored form of a carrier's sender: E.164, a short code, a name or WITHHELD_ADDRESS. */
export function normalizeSender(sender: string): string {
  const trimmed = sender.trim();
  if (WITHHELD_SENDER.test(trimmed)) return WITHHELD_ADDRESS;
  return parsePhoneNumber(trimmed) ?? trimmed;
}

/** False for short codes, alphanumeric senders and withheld callers. */
export function isDialable(address: string): boolean {
  return parsePhoneNumber(address) === address;
}

export function formatPhoneNumber(address: string): string {
  if (address === WITHHELD_ADDRESS) return 'No caller ID';
  const validNumber = E164_FORMAT.test(address) ? parseE164Number(address) : null;
  const phoneNumber = validNumber ?? parsePhoneNumberFromString(address, { extract: false });
  if (!phoneNumber) return address;
  return phoneNumber.countryCallingCode === '1'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

export function isEmergencyNumber(typed: string): boolean {
  return /^1?(911|988)$/.test(normalizeTypedText(typed).replace(/\D/g, ''));
}

/** Returns the user-facing reason why `e164` may not be called or texted, or null if it may. */
export function getBarredReason(e164: string, allowedCountries: readonly string[]): string | null {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (phoneNumber?.getType() === 'PREMIUM_RATE') {
    return 'Premium-rate numbers can’t be called or texted.';
  }
  if (!phoneNumber?.country || !allowedCountries.includes(phoneNumber.country)) {
    return 'That number is in a country your business number can’t call or text.';
  }
  return null;
}
