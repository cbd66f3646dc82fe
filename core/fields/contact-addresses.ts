import * as v from 'valibot';
import { isEmailAddress } from '../rules/contact-names';
import { normalizeTypedText } from '../rules/typed-text';
import { emailAddressSchema, phoneNumberSchema } from './addresses';

export type AddressField = 'phones' | 'emails';

const shortCodeSchema = v.pipe(v.string(), v.transform(normalizeTypedText), v.regex(/^\d{5,6}$/));

/**
 * Parses one entry of a contact's `field`. `storedAddresses` pass unchanged, because inbound items
 * can add senders, such as "AMAZON", that are not valid as typed input.
 */
export function createContactAddressSchema(
  field: AddressField,
  storedAddresses: string[] = [],
): v.GenericSchema<string> {
  const storedAddressSchema = v.picklist(storedAddresses);
  return v.lazy((input) => {
    if (v.is(storedAddressSchema, input)) return storedAddressSchema;
    if (field === 'emails') return emailAddressSchema;
    return v.is(shortCodeSchema, input) ? shortCodeSchema : phoneNumberSchema;
  });
}

/** Returns the stored form of a typed number, short code or email address, or null if invalid. */
export function parseContactAddress(typed: string): string | null {
  const schema = createContactAddressSchema(isEmailAddress(typed) ? 'emails' : 'phones');
  const result = v.safeParse(schema, typed);
  return result.success ? result.output : null;
}
