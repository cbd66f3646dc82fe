import type { Item } from '../models/item';
import { tokenizeText } from './search';
import { getItemText, SNIPPET_LENGTH } from './snippets';
import { toSingleLine } from './storable-text';

const LEADING_WORD_COUNT = 3;
const ASCII_WORD = /^[A-Za-z0-9]+$/;

export function matchesQueryToken(word: string, queryToken: string): boolean {
  // A page of excerpts checks thousands of words, and most need no tokenizing.
  if (ASCII_WORD.test(word)) return word.toLowerCase().startsWith(queryToken);
  return tokenizeText(word).some((token) => token.startsWith(queryToken));
}

/** Returns the item's text from shortly before the first word that starts with `queryToken`. */
export function getSearchExcerpt(item: Item, queryToken: string): string {
  const words = getItemText(item).split(/\s+/);
  const matchIndex = words.findIndex((word) => matchesQueryToken(word, queryToken));
  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  const excerpt = words
    .slice(startIndex, startIndex + SNIPPET_LENGTH)
    .join(' ')
    .slice(0, SNIPPET_LENGTH);
  return toSingleLine(startIndex > 0 ? `…${excerpt}` : excerpt, SNIPPET_LENGTH);
}
