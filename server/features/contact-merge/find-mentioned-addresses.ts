// This runs under the workspace lock. A sender's own details are near the start or the end.
const SCANNED_EDGE_LENGTH = 2000;

const DIGIT_WORDS = 'zero one two three four five six seven eight nine'.split(' ');
const TEEN_WORDS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const DIGITS_BY_WORD = new Map<string, string>([
  ...[...DIGIT_WORDS, ...TEEN_WORDS].map((word, value) => [word, String(value)] as const),
  ...TENS_WORDS.map((word, index) => [word, `${index + 2}0`] as const),
  ['oh', '0'],
  ['o', '0'],
  ['hundred', '00'],
  ['thousand', '000'],
]);

const COMPOUND_NUMBER = new RegExp(
  `\\b(${TENS_WORDS.join('|')})[ -](${DIGIT_WORDS.slice(1).join('|')})\\b`,
  'g',
);
const DIGIT_RUN = /\+?\d+(?:[\s().,\u2010-\u2015-]{1,3}\d+)*/g;
const NATIONAL_DIGIT_COUNT = 10;
const EMAIL_ADDRESS = /\w[\w.%+'-]{0,63}@[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63})+/g;
// In "me at jo at example.com", only the last "at" is part of the address.
const SPOKEN_AT_SIGN = / at (?!\S+ at )/g;

/** Rewrites "four fifteen, triple five, oh one twenty-three" as "4 15, 555, 0 1 23". */
function replaceNumberWords(text: string): string {
  return text
    .replace(
      COMPOUND_NUMBER,
      (_, tens: string, ones: string) =>
        `${TENS_WORDS.indexOf(tens) + 2}${DIGIT_WORDS.indexOf(ones)}`,
    )
    .replace(/[a-z]+/g, (word) => DIGITS_BY_WORD.get(word) ?? word)
    .replace(/double[ -](\d)/g, '$1$1')
    .replace(/triple[ -](\d)/g, '$1$1$1');
}

/** A run can hold other digits around a number, as in "unit 12, 415 555 0123". */
function listNumberCandidates(digitRun: string): string[] {
  const groups = digitRun.match(/\d+/g) ?? [];
  const candidates = digitRun.startsWith('+') ? [`+${groups.join('')}`] : [];
  for (const startIndex of groups.keys()) {
    let digits = '';
    for (const group of groups.slice(startIndex, startIndex + NATIONAL_DIGIT_COUNT)) {
      digits += group;
      const nationalDigits = digits.replace(/^1/, '');
      if (nationalDigits.length === NATIONAL_DIGIT_COUNT) candidates.push(`+1${nationalDigits}`);
    }
  }
  return candidates;
}

function findPhoneCandidates(text: string): string[] {
  const digitRuns = replaceNumberWords(text).match(DIGIT_RUN) ?? [];
  return digitRuns.flatMap(listNumberCandidates);
}

/** Also finds spoken addresses, such as "jo at example dot com". */
function findEmailCandidates(text: string): string[] {
  const textWithSymbols = text.replaceAll(' dot ', '.').replace(SPOKEN_AT_SIGN, '@');
  return [text, textWithSymbols].flatMap((variant) => variant.match(EMAIL_ADDRESS) ?? []);
}

/**
 * Returns the phone numbers and email addresses that `text` may hold, in stored form. A false
 * positive is harmless, because the caller keeps only the addresses of known contacts.
 */
export function findMentionedAddresses(text: string): string[] {
  const edges =
    text.length > 2 * SCANNED_EDGE_LENGTH
      ? [text.slice(0, SCANNED_EDGE_LENGTH), text.slice(-SCANNED_EDGE_LENGTH)]
      : [text];
  const scannedText = edges.join('\n').toLowerCase();
  return [...new Set([...findPhoneCandidates(scannedText), ...findEmailCandidates(scannedText)])];
}
