import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';
import { formatPhoneNumber, parsePhoneNumber } from './phone-numbers';
import { normalizeTypedText } from './typed-text';

/** Longer than any phone number, so that too many digits are refused and not silently cut. */
const MAX_KEY_COUNT = 24;

/** Returns the characters of `text` that are on a phone's keypad. */
export function toDialKeys(text: string): string {
  return normalizeTypedText(text)
    .replace(/[^\d+*#]/g, '')
    .slice(0, MAX_KEY_COUNT);
}

/** Reads a number out of pasted text such as "tel:+14155550123" or "Jo: 415-555-0123 ext. 4". */
export function parsePastedKeys(text: string): string {
  const e164 = parsePhoneNumber(text);
  return toDialKeys(e164 ? formatPhoneNumber(e164) : text);
}

export function formatDialKeys(keys: string): string {
  return /^\+?\d+$/.test(keys) ? formatIncompletePhoneNumber(keys, 'US') : keys;
}

/** Returns the keys after the user edited their formatted form into `editedText`. */
export function applyDialEdit(keys: string, editedText: string): string {
  const formattedText = formatDialKeys(keys);
  const editedKeys = toDialKeys(editedText);
  // Backspace over a trailing ")" deletes the digit before it, or formatting would restore it.
  if (editedText === formattedText.slice(0, -1)) return keys.slice(0, -1);
  return editedText.slice(0, -1) === formattedText ? editedKeys : parsePastedKeys(editedText);
}
