import { normalizeUnicode } from './normalize-unicode';

export type SmsKeyword = 'opt_out' | 'opt_in' | 'urgent';

const OPT_OUT_WORDS = [
  'STOP',
  'STOPALL',
  'UNSUBSCRIBE',
  'CANCEL',
  'END',
  'QUIT',
  'REVOKE',
  'OPTOUT',
];
const OPT_IN_WORDS = ['START', 'UNSTOP'];

/** Matches only a whole message, ignoring case, whitespace and punctuation. */
export function parseSmsKeyword(body: string): SmsKeyword | null {
  const word = normalizeUnicode(body, 'NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
  if (OPT_OUT_WORDS.includes(word)) return 'opt_out';
  if (OPT_IN_WORDS.includes(word)) return 'opt_in';
  // Customers usually add the cause ("URGENT - burst pipe"), so a prefix is enough for this one.
  return /^\W*urgent\b/i.test(body) ? 'urgent' : null;
}
