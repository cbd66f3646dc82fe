/** Splits a TXT value into the strings of at most 255 characters that DNS allows. */
export function splitTxtValue(value: string): string[] {
  return value.match(/.{1,255}/gs) ?? [''];
}
