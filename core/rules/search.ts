import type { Contact } from '../models/contact';
import type { Item } from '../models/item';
import { normalizeUnicode } from './normalize-unicode';
import { parsePhoneNumber, WITHHELD_ADDRESS, formatPhoneNumber } from './phone-numbers';

const MAX_TOKEN_LENGTH = 40;
const DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036F]|['’]/g;
// Chinese and Japanese have no spaces between words, so each character is one token.
const UNSPACED_CHARACTER = /[\u3041-\u3096\u30A1-\u30FF\u3400-\u9FFF]/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

function truncateToken(word: string): string {
  if (word.length <= MAX_TOKEN_LENGTH) return word;
  return Array.from(word).slice(0, MAX_TOKEN_LENGTH).join('');
}

/** Splits text into lower-case words without diacritics. Tokens never hold a search operator. */
export function tokenizeText(text: string): string[] {
  const words = normalizeUnicode(text, 'NFKD')
    .toLowerCase()
    .replace(DIACRITICS_AND_APOSTROPHES, '')
    .replace(UNSPACED_CHARACTER, ' $& ')
    .match(WORD);
  return words?.map(truncateToken) ?? [];
}

/** An item matches if it holds every token of the query, the last one as a prefix. */
export function getItemSearchTokens(
  item: Pick<Item, 'subject' | 'body' | 'transcript' | 'attachments' | 'email'>,
): string[] {
  const attachmentNames = item.attachments.map((attachment) => attachment.name);
  const text = [
    item.email?.fromName,
    item.subject,
    ...attachmentNames,
    item.body,
    item.transcript,
  ].join(' ');
  return [...new Set(tokenizeText(text))];
}

/** A contact matches if this text contains every term of `getContactSearchTerms`. */
export function getContactSearchText(contact: Pick<Contact, 'name' | 'phones' | 'emails'>): string {
  const phones = contact.phones.map((phone) =>
    phone === WITHHELD_ADDRESS ? formatPhoneNumber(phone) : phone,
  );
  return tokenizeText([contact.name, ...phones, ...contact.emails].join(' ')).join(' ');
}

/** A query of only digits and punctuation, such as "(415) 555-01", is one number fragment. */
export function getContactSearchTerms(query: string): string[] {
  const tokens = tokenizeText(parsePhoneNumber(query) ?? query);
  const joinedTokens = tokens.join('');
  return /^\d+$/.test(joinedTokens) ? [joinedTokens] : tokens;
}
