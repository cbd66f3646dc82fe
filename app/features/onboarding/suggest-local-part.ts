import { localPartSchema } from '@inbox/core/fields/addresses';
import * as v from 'valibot';

/** Derives "rosas-cafe" from "Rosa’s Café". Returns "" if the result is not a valid local part. */
export function suggestLocalPart(businessName: string): string {
  const words = businessName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .match(/[a-z0-9]+/g);
  const suggestion = words?.join('-');
  return v.is(localPartSchema, suggestion) ? suggestion : '';
}
