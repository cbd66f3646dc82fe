import * as v from 'valibot';
import { createTextSchema, emptySchema, idSchema, searchQuerySchema } from '../fields/common';
import { contactSchema } from '../models/contact';
import { toSingleLine } from '../rules/storable-text';
import type { RouteTable } from './route';

/** The limit on a contact's phones, and separately on its emails. */
export const MAX_CONTACT_ADDRESS_COUNT = 20;
const MAX_NAME_LENGTH = 100;
const MAX_NOTE_LENGTH = 4000;

export const typedAddressSchema = createTextSchema('A number or address', 320);

/** The entries are as typed. `createContactAddressSchema` parses them against the stored contact. */
function createAddressListSchema(noun: string): v.GenericSchema<string[]> {
  const message = `A contact can have up to ${MAX_CONTACT_ADDRESS_COUNT} ${noun}.`;
  return v.pipe(v.array(typedAddressSchema), v.maxLength(MAX_CONTACT_ADDRESS_COUNT, message));
}

export const contactNameSchema = v.pipe(
  createTextSchema('A name', MAX_NAME_LENGTH),
  v.transform((name) => toSingleLine(name, MAX_NAME_LENGTH) || null),
);

export const contactNoteSchema = v.pipe(
  createTextSchema('A note', MAX_NOTE_LENGTH),
  v.transform((note) => note || null),
);

/** An omitted field keeps its stored value. */
export const contactDetailsSchema = v.partial(
  v.object({
    name: v.nullable(contactNameSchema),
    phones: createAddressListSchema('phone numbers'),
    emails: createAddressListSchema('email addresses'),
    note: v.nullable(contactNoteSchema),
  }),
);

/** The code of the 409 for an address that other contacts hold. Its `details` lists them. */
export const ADDRESS_IN_USE = 'address_in_use';
export const addressConflictSchema = v.object({ contacts: v.array(contactSchema) });

export const contactPageSchema = v.object({
  contacts: v.array(contactSchema),
  nextCursor: v.nullable(v.string()),
});

export type ContactDetails = v.InferOutput<typeof contactDetailsSchema>;
export type ContactPage = v.InferOutput<typeof contactPageSchema>;

export const contactRoutes = {
  listContacts: {
    method: 'GET',
    path: '/v1/contacts',
    summary: 'List or search contacts in alphabetical order, those with a name first',
    access: 'member',
    input: v.object({
      q: v.optional(searchQuerySchema),
      cursor: v.optional(v.string()),
    }),
    output: contactPageSchema,
  },
  findContactByAddress: {
    method: 'GET',
    path: '/v1/contacts/by-address',
    summary: 'Find the contact that holds a phone number or email address, as typed',
    access: 'member',
    input: v.object({ address: typedAddressSchema }),
    output: v.object({ contact: v.nullable(contactSchema) }),
  },
  getContact: {
    method: 'GET',
    path: '/v1/contacts/:id',
    summary: 'Get a contact',
    access: 'member',
    input: v.object({ id: idSchema }),
    output: contactSchema,
  },
  createContact: {
    method: 'POST',
    path: '/v1/contacts',
    summary: 'Add a contact, or name the one unnamed contact that already holds its addresses',
    access: 'member',
    input: contactDetailsSchema,
    output: contactSchema,
  },
  updateContact: {
    method: 'PATCH',
    path: '/v1/contacts/:id',
    summary: 'Edit a contact; 409 if another contact holds one of the addresses',
    access: 'member',
    input: v.object({ id: idSchema, ...contactDetailsSchema.entries }),
    output: contactSchema,
  },
  deleteContact: {
    method: 'DELETE',
    path: '/v1/contacts/:id',
    summary: 'Drop a contact’s name and note; its history, opt-outs and blocks stay',
    access: 'member',
    input: v.object({ id: idSchema }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
