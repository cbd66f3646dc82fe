// The two half-width katakana signs are letters, but decompose into combining marks.
const OVERLONG_MARK_RUN = /([\p{M}\uFF9E\uFF9F]{30})[\p{M}\uFF9E\uFF9F]+/gu;

/**
 * `String.normalize` for untrusted text. It keeps 30 combining marks in a row (the bound of UAX #15,
 * section 13), because normalization sorts each run in quadratic time.
 */
export function normalizeUnicode(text: string, form: 'NFKC' | 'NFKD'): string {
  return text.replace(OVERLONG_MARK_RUN, '$1').normalize(form);
}
