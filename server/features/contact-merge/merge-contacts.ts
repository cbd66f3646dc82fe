import { contactDetailsSchema, type ContactDetails } from '@inbox/core/contract/contacts';
import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import { listContactAddresses } from '@inbox/core/rules/contact-addresses';
import { parseInput } from '../../platform/http/api-error';
import { insertTombstone, type WorkspaceWrite } from '../../platform/workspace-write';
import { copySlots } from '../auto-replies/reply-slots';
import { assertContactEditable, updateContact } from '../contacts/edit-contact';
import { findConversation, saveConversation } from '../inbox/conversation-store';
import { insertDismissedAddresses, listDismissedAddresses } from './dismissed-suggestions';
import { mergeTimelines } from './merge-timelines';

/** Keeps the first name, and every note and address. */
export function combineDetails(contacts: ContactDetails[]): ContactDetails {
  const notes = new Set(contacts.flatMap((contact) => contact.note ?? []));
  return {
    name: contacts.find((contact) => contact.name)?.name ?? null,
    note: [...notes].join('\n\n') || null,
    phones: contacts.flatMap((contact) => contact.phones ?? []),
    emails: contacts.flatMap((contact) => contact.emails ?? []),
  };
}

/** Updates the conversation fields that depend on the addresses of the merged `contact`. */
async function reconcileConversation(write: WorkspaceWrite, contact: Contact): Promise<void> {
  const conversation = await findConversation(write.tx, write.workspace.id, contact.id);
  if (!conversation) return;
  const holdsSuggestedAddress = listContactAddresses(contact).some(
    (address) => address === conversation.suggestedAddress,
  );
  await saveConversation(write, {
    ...conversation,
    ...(isContactBlocked(contact) && { isBlocked: true, snoozedUntil: null }),
    ...(holdsSuggestedAddress && { suggestedAddress: null }),
  });
}

/**
 * Joins two contacts. `primary` wins where their details conflict, but the result may have the ID
 * of either.
 */
export async function mergeContacts(
  write: WorkspaceWrite,
  primary: Contact,
  secondary: Contact,
): Promise<Contact> {
  const { tx } = write;
  assertContactEditable(primary);
  assertContactEditable(secondary);
  // The result must stay within a contact's limits, or it could not be edited afterwards.
  const details = parseInput(contactDetailsSchema, combineDetails([primary, secondary]));

  const { survivorId, absorbedId } = await mergeTimelines(write, primary.id, secondary.id);
  await copySlots(tx, survivorId, absorbedId);
  await insertDismissedAddresses(tx, survivorId, await listDismissedAddresses(tx, absorbedId));
  await tx.deleteFrom('contacts').where('id', '=', absorbedId).execute();
  await insertTombstone(write, { entity: 'contact', id: absorbedId, replacedById: survivorId });

  const combinedContact: Contact = {
    ...primary,
    ...details,
    id: survivorId,
    optedOutPhones: [...primary.optedOutPhones, ...secondary.optedOutPhones],
    blockedAddresses: [...primary.blockedAddresses, ...secondary.blockedAddresses],
  };
  const contact = await updateContact(write, combinedContact, details);
  await reconcileConversation(write, contact);
  return contact;
}
