// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_CODE_POINT_COUNT = 60;

/** Returns a sender-chosen `name` as one safe path segment that keeps its extension. */
export function toLocalFileName(name: string): string {
  const safeName = name.replace(/[^\p{L}\p{M}\p{N} .()-]/gu, '_');
  const shortName = Array.from(safeName).slice(-MAX_CODE_POINT_COUNT).join('');
  return shortName.replace(/^[. ]+/, '') || 'attachment';
}
