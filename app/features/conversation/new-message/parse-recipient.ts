import { emailAddressSchema, phoneNumberSchema } from '@inbox/core/fields/addresses';
import type { Business } from '@inbox/core/models/business';
import { isEmailAddress } from '@inbox/core/rules/contact-names';
import { getBarredReason } from '@inbox/core/rules/phone-numbers';
import * as v from 'valibot';

/** `address` is in stored form, and `error` is a user-facing sentence. */
export type Recipient = { address: string; error?: never } | { address?: never; error: string };

/** Reads a phone number or email address as typed or pasted. */
export function parseRecipient(
  typed: string,
  business: Pick<Business, 'number' | 'senderAddresses'>,
  allowedCountries: readonly string[],
): Recipient {
  if (!isEmailAddress(typed) && !/\p{Nd}/u.test(typed)) {
    return { error: 'Choose a contact, or enter a phone number or email address.' };
  }
  const result = v.safeParse(isEmailAddress(typed) ? emailAddressSchema : phoneNumberSchema, typed);
  if (!result.success) return { error: result.issues[0].message };
  const address = result.output;
  if (address === business.number) return { error: 'That’s your own business number.' };
  if (business.senderAddresses.includes(address)) {
    return { error: 'That’s your own business address.' };
  }
  const barredReason = isEmailAddress(address) ? null : getBarredReason(address, allowedCountries);
  return barredReason ? { error: barredReason } : { address };
}
