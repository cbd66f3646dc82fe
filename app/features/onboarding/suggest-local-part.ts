import { localPartSchema } from '@inbox/core/fields/addresses';
import { tokenizeText } from '@inbox/core/rules/search';
import * as v from 'valibot';

/** Derives "rosas-cafe" from "Rosa’s Café", with as many words as are valid, or else returns "". */
export function suggestLocalPart(businessName: string): string {
  const words = tokenizeText(businessName.replace(/^\P{L}+/u, ''));
  const candidates = words.map((_, index) => words.slice(0, index + 1).join('-'));
  return candidates.findLast((candidate) => v.is(localPartSchema, candidate)) ?? '';
}
