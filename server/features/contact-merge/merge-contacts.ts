import { contactDetailsSchema, type ContactDetails } from '@inbox/core/contract/contacts';
import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import { listContactAddresses } from '@inbox/core/rules/contact-addresses';
import { parseInput } from '../../platform/http/api-error';
import { insertTombstone, type WorkspaceWrite } from '../../platform/workspace-write';
import { copySlots } from '../auto-replies/reply-slots';
import { assertContactEditable, updateContact } from '../contacts/edit-contact';
import { findConversation, saveConversation } from '../inbox/conversation-store';
import { insertDismissedAddresses, listDismissedAddresses } from './dismissed-suggestions';
import { mergeConversationRows } from './merge-conversation-rows';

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

async function moveTimeline(
  write: WorkspaceWrite,
  targetId: string,
  sourceId: string,
): Promise<void> {
  const { tx, workspace, sequence } = write;
  const source = await findConversation(tx, workspace.id, sourceId);
  if (!source) return;
  const target = await findConversation(tx, workspace.id, targetId);
  const summary = target ? mergeConversationRows(target, source) : source;
  await saveConversation(write, { ...summary, id: targetId, contactId: targetId });
  await tx
    .updateTable('items')
    .set({ conversationId: targetId, sequence })
    .where('conversationId', '=', sourceId)
    .execute();
  await insertTombstone(write, { entity: 'conversation', id: sourceId, replacedById: targetId });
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

/** Moves everything that belongs to `source` to `target`, and deletes `source`. */
export async function mergeContacts(
  write: WorkspaceWrite,
  target: Contact,
  source: Contact,
): Promise<Contact> {
  const { tx } = write;
  assertContactEditable(source);
  // The result must stay within a contact's limits, or it could not be edited afterwards.
  const details = parseInput(contactDetailsSchema, combineDetails([target, source]));

  await moveTimeline(write, target.id, source.id);
  await copySlots(tx, target.id, source.id);
  await insertDismissedAddresses(tx, target.id, await listDismissedAddresses(tx, source.id));
  await tx.deleteFrom('contacts').where('id', '=', source.id).execute();
  await insertTombstone(write, { entity: 'contact', id: source.id, replacedById: target.id });

  const combinedContact: Contact = {
    ...target,
    ...details,
    optedOutPhones: [...target.optedOutPhones, ...source.optedOutPhones],
    blockedAddresses: [...target.blockedAddresses, ...source.blockedAddresses],
  };
  const contact = await updateContact(write, combinedContact, details);
  await reconcileConversation(write, contact);
  return contact;
}
