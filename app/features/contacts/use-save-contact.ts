import { addressConflictSchema, type ContactDetails } from '@inbox/core/contract/contacts';
import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import { getContactName } from '@inbox/core/rules/contact-names';
import * as v from 'valibot';
import { api, toApiError } from '../../data';
import { confirmAction } from '../../ui';
import type { EditedContact } from './contact-form';

function confirmMerge(
  { blockedAddresses = [] }: EditedContact,
  holders: Contact[],
): Promise<boolean> {
  const isBlocked = [{ blockedAddresses }, ...holders].some(isContactBlocked);
  return confirmAction({
    title: `Merge with ${holders.map(getContactName).join(' and ')}?`,
    message: [
      'A number or address can belong to only one contact. Merging puts all their calls and messages in one conversation, and can’t be undone.',
      isBlocked ? ' One of them is blocked, so the merged contact will be blocked too.' : '',
    ].join(''),
    confirmLabel: 'Merge',
  });
}

/** The function offers a merge if other contacts hold an address, and rejects if it is declined. */
export function useSaveContact(
  contact: EditedContact,
): (details: ContactDetails) => Promise<Contact> {
  const [createContact] = api.useCreateContactMutation();
  const [updateContact] = api.useUpdateContactMutation();
  const [mergeContacts] = api.useMergeContactsMutation();
  const { id } = contact;

  return async (details) => {
    try {
      return await (id ? updateContact({ id, ...details }) : createContact(details)).unwrap();
    } catch (error) {
      const conflict = toApiError(error).details;
      if (!v.is(addressConflictSchema, conflict)) throw error;
      if (!(await confirmMerge(contact, conflict.contacts))) throw error;
      const otherContactIds = conflict.contacts.map((holder) => holder.id);
      return mergeContacts({ id, ...details, otherContactIds }).unwrap();
    }
  };
}
