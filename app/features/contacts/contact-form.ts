import {
  contactNameSchema,
  contactNoteSchema,
  type ContactDetails,
} from '@inbox/core/contract/contacts';
import {
  createContactAddressSchema,
  type AddressField,
} from '@inbox/core/fields/contact-addresses';
import type { Contact } from '@inbox/core/models/contact';
import { formatPhoneNumber, isDialable } from '@inbox/core/rules/phone-numbers';
import * as v from 'valibot';

/** A stored contact, or the initial addresses of a new one. */
export type EditedContact = Partial<Contact> & Pick<Contact, AddressField>;

/** `useFieldArray` requires its rows to be objects. */
interface AddressRow {
  address: string;
}

export interface ContactFormValues extends Record<AddressField, AddressRow[]> {
  name: string;
  note: string;
}

const blankSchema = v.pipe(v.string(), v.trim(), v.empty());

/** Blank rows are dropped after validation, so that an error's index is that of its row. */
function createAddressRowsSchema(
  contact: EditedContact,
  field: AddressField,
): v.GenericSchema<AddressRow[], string[]> {
  const addressSchema = createContactAddressSchema(field, contact.id ? contact[field] : []);
  const address = v.lazy((input) => (v.is(blankSchema, input) ? blankSchema : addressSchema));
  return v.pipe(
    v.array(v.object({ address })),
    v.transform((rows) => rows.map((row) => row.address).filter(Boolean)),
  );
}

export function createContactFormSchema(
  contact: EditedContact,
): v.GenericSchema<ContactFormValues, ContactDetails> {
  return v.object({
    name: contactNameSchema,
    phones: createAddressRowsSchema(contact, 'phones'),
    emails: createAddressRowsSchema(contact, 'emails'),
    note: contactNoteSchema,
  });
}

function toAddressRows(addresses: string[]): AddressRow[] {
  return (addresses.length > 0 ? addresses : ['']).map((address) => ({ address }));
}

export function toContactFormValues({
  name,
  phones,
  emails,
  note,
}: EditedContact): ContactFormValues {
  return {
    name: name ?? '',
    phones: toAddressRows(
      phones.map((phone) => (isDialable(phone) ? formatPhoneNumber(phone) : phone)),
    ),
    emails: toAddressRows(emails),
    note: note ?? '',
  };
}
