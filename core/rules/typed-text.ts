import { normalizeUnicode } from './normalize-unicode';

const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]/g;

/** Removes the zero-width and direction marks of copied text, and the placeholder of dictation. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

export function isBlank(text: string): boolean {
  return removeInvisibleCharacters(text).trim() === '';
}

/** Prepares a number, address or time for parsing: full-width forms and odd spaces become ASCII. */
export function normalizeTypedText(typed: string): string {
  return normalizeUnicode(removeInvisibleCharacters(typed), 'NFKC').replace(/\s+/g, ' ').trim();
}

/** Decodes ASCII escapes only, so that malformed input cannot throw. */
export function decodePercentEscapes(text: string): string {
  return text.replace(/%([0-7][0-9a-f])/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}
