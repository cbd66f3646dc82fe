import { encodeWord } from 'nodemailer/lib/mime-funcs';

const MAX_WORD_LENGTH = 52;

/**
 * nodemailer sends ASCII header text unchanged, so the recipient would decode any part of it that
 * has the form of an encoded word (RFC 2047).
 */
export function escapeEncodedWords(headerText: string): string {
  return headerText.includes('=?') ? encodeWord(headerText, 'B', MAX_WORD_LENGTH) : headerText;
}
