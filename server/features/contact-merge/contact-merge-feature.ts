import { contactMergeRoutes } from '@inbox/core/contract/contact-merge';
import type { RouteInput } from '@inbox/core/contract/route';
import type { Contact } from '@inbox/core/models/contact';
import type { Conversation } from '@inbox/core/models/conversation';
import { listContactAddresses } from '@inbox/core/rules/contact-addresses';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { createNotFoundError } from '../../platform/http/api-error';
import { bindRoutes } from '../../platform/http/bind-routes';
import { writeAsMember } from '../../platform/member-write';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { findContactByAddress, getContact } from '../contacts/contact-store';
import { updateContact } from '../contacts/edit-contact';
import { getConversation, saveConversation } from '../inbox/conversation-store';
import { insertDismissedAddresses } from './dismissed-suggestions';
import { combineDetails, mergeContacts } from './merge-contacts';

type Suggestion = RouteInput<typeof contactMergeRoutes.acceptMergeSuggestion>;

async function saveWithMerge(
  write: WorkspaceWrite,
  { id, otherContactIds, ...details }: RouteInput<typeof contactMergeRoutes.mergeContacts>,
): Promise<Contact> {
  const { tx, workspace } = write;
  const editedContact = id ? await getContact(tx, workspace.id, id) : undefined;
  const otherContacts: Contact[] = [];
  for (const otherId of new Set(otherContactIds)) {
    if (otherId !== id) otherContacts.push(await getContact(tx, workspace.id, otherId));
  }

  let survivor = editedContact;
  for (const other of otherContacts) {
    survivor = survivor ? await mergeContacts(write, survivor, other) : other;
  }
  if (!survivor) throw createNotFoundError('contact');
  const editedDetails = { ...editedContact, ...details };
  return updateContact(write, survivor, combineDetails([editedDetails, ...otherContacts]));
}

async function acceptSuggestion(
  write: WorkspaceWrite,
  { id, address }: Suggestion,
): Promise<Contact> {
  const contact = await getContact(write.tx, write.workspace.id, id);
  const holder = await findContactByAddress(write.tx, write.workspace.id, address);
  if (!holder) throw createNotFoundError('contact');
  return holder.id === contact.id ? contact : mergeContacts(write, contact, holder);
}

async function dismissSuggestion(
  write: WorkspaceWrite,
  { id, address }: Suggestion,
): Promise<Conversation> {
  const { tx, workspace } = write;
  const conversation = await getConversation(write, id);
  const holder = await findContactByAddress(tx, workspace.id, address);
  if (holder) {
    // The answer is about two people, so it covers all their addresses, in both directions.
    const contact = await getContact(tx, workspace.id, id);
    await insertDismissedAddresses(tx, contact.id, listContactAddresses(holder));
    await insertDismissedAddresses(tx, holder.id, listContactAddresses(contact));
  }
  const isCurrent = conversation.suggestedAddress === address;
  return saveConversation(write, { ...conversation, ...(isCurrent && { suggestedAddress: null }) });
}

export function createContactMergeFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(contactMergeRoutes, {
      mergeContacts: ({ input, actor }) =>
        writeAsMember(context, actor, (write) => saveWithMerge(write, input)),
      acceptMergeSuggestion: ({ input, actor }) =>
        writeAsMember(context, actor, (write) => acceptSuggestion(write, input)),
      dismissMergeSuggestion: ({ input, actor }) =>
        writeAsMember(context, actor, (write) => dismissSuggestion(write, input)),
    }),
  };
}
