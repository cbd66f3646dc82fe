/** All but the last two fit the shortest text field, so that they pass its length check. */
export const AWKWARD_TEXTS = {
  markup: '"></title><script>alert(1)</script>&lt;',
  quotes: `=1+1,"a";'b'\\ {c,NULL} $1 $& --`,
  lineBreaks: 'a\r\nBcc: x@example.net\n\r.\r\nb\u2028c',
  controlCharacters: 'a\0b\x01\t\v\x1B[0m\x7F\x85\u202Ec',
  loneSurrogates: '\uDC00 lone 😀 \uD83D',
  searchOperators: "%_\\ a:* & !(b | c) <-> '",
  encodedWord: '=?utf-8?Q?a=0D=0Ab?=',
  propertyName: '__proto__',
  onlyNul: '\0',
  // Distinct characters, because PostgreSQL compresses a repetitive value to fit an index.
  longWord: Array.from({ length: 1500 }, (_, index) =>
    String.fromCharCode(0xac00 + index * 7),
  ).join(''),
  combiningMarks: `a${'\u0301\u0316'.repeat(700)}`,
};

/** Returns one copy of `value` per string in it, with that string replaced by `text`. */
export function replaceEachString<Value>(value: Value, text: string): Value[] {
  if (typeof value === 'string') return [text as Value];
  if (typeof value !== 'object' || value === null) return [];
  if (Array.isArray(value)) {
    const [first, ...rest] = value;
    return replaceEachString(first, text).map((replaced) => [replaced, ...rest] as Value);
  }
  return Object.entries(value).flatMap(([name, field]) =>
    replaceEachString(field, text).map((replaced) => ({ ...value, [name]: replaced })),
  );
}
