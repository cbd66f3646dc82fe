// With the `u` flag this class matches only surrogates that are not part of a pair.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Removes U+0000 and replaces lone surrogates with U+FFFD; PostgreSQL rejects both. */
export function toStorableText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE, '\uFFFD');
}

/**
 * Replaces each run of whitespace and control characters with a space, and truncates to `maxLength`
 * UTF-16 units without splitting a pair.
 */
export function toSingleLine(text: string, maxLength: number): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, maxLength)
    .replace(LONE_SURROGATE, '');
}
