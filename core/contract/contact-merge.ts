import * as v from 'valibot';
import { idSchema } from '../fields/common';
import { contactSchema } from '../models/contact';
import { conversationSchema } from '../models/conversation';
import { contactDetailsSchema, MAX_CONTACT_ADDRESS_COUNT, typedAddressSchema } from './contacts';
import type { RouteTable } from './route';

/** `address` is the suggestion that the user saw, which a newer one may have replaced since. */
const suggestionSchema = v.object({ id: idSchema, address: typedAddressSchema });

export const contactMergeRoutes = {
  mergeContacts: {
    method: 'POST',
    path: '/v1/contacts/merge',
    summary: 'Repeat a create or edit that gave a 409, joining the contacts that it listed',
    access: 'member',
    input: v.object({
      /** The edited contact. Omitted for a new one. */
      id: v.optional(idSchema),
      ...contactDetailsSchema.entries,
      otherContactIds: v.pipe(
        v.array(idSchema),
        v.nonEmpty('Choose a contact to merge with.'),
        v.maxLength(2 * MAX_CONTACT_ADDRESS_COUNT),
      ),
    }),
    output: contactSchema,
  },
  acceptMergeSuggestion: {
    method: 'POST',
    path: '/v1/conversations/:id/suggestion/accept',
    summary: 'Join the contact that holds the suggested address into this conversation',
    access: 'member',
    input: suggestionSchema,
    output: contactSchema,
  },
  dismissMergeSuggestion: {
    method: 'POST',
    path: '/v1/conversations/:id/suggestion/dismiss',
    summary: 'Never suggest joining these two contacts again',
    access: 'member',
    input: suggestionSchema,
    output: conversationSchema,
  },
} as const satisfies RouteTable;
