import * as v from 'valibot';
import { idSchema } from '../fields/common';
import { parseContactAddress } from '../fields/contact-addresses';
import { contactSchema } from '../models/contact';
import { contactPageSchema } from './contacts';
import type { RouteTable } from './route';

const INVALID_ADDRESS = 'Enter a full phone number with its area code, or an email address.';

export const blockingRoutes = {
  listBlockedContacts: {
    method: 'GET',
    path: '/v1/blocked',
    summary: 'List blocked contacts',
    access: 'member',
    input: v.object({ cursor: v.optional(v.string()) }),
    output: contactPageSchema,
  },
  blockAddress: {
    method: 'POST',
    path: '/v1/blocked',
    summary: 'Block a phone number or email address as typed, and the contact that holds it',
    access: 'member',
    input: v.object({
      address: v.pipe(
        v.string(INVALID_ADDRESS),
        v.transform(parseContactAddress),
        v.string(INVALID_ADDRESS),
      ),
    }),
    output: contactSchema,
  },
  setContactBlocked: {
    method: 'PUT',
    path: '/v1/contacts/:id/blocked',
    summary: 'Block or unblock every address of a contact',
    access: 'member',
    input: v.object({ id: idSchema, isBlocked: v.boolean() }),
    output: contactSchema,
  },
} as const satisfies RouteTable;
