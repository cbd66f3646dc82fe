import { isWithheldCaller } from '@inbox/core/rules/contact-names';
import { isContactBlocked } from '@inbox/core/models/contact';
import { listContactAddresses } from '@inbox/core/rules/contact-addresses';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { findContactsByAddresses, getContact } from '../contacts/contact-store';
import { getConversation, saveConversation } from '../inbox/conversation-store';
import { listDismissedAddresses } from './dismissed-suggestions';
import { findMentionedAddresses } from './find-mentioned-addresses';

/** Sets the conversation's suggestedAddress if `text` holds an address of another contact. */
export async function suggestSamePerson(
  write: WorkspaceWrite,
  { conversationId, text }: { conversationId: string; text: string },
): Promise<void> {
  const { tx, workspace } = write;
  const mentionedAddresses = findMentionedAddresses(text);
  const holders = await findContactsByAddresses(tx, workspace.id, mentionedAddresses);
  // Joining a blocked contact would block this one too, which one tap must not do.
  const joinableAddresses = holders
    .filter((holder) => holder.id !== conversationId && !isContactBlocked(holder))
    .flatMap(listContactAddresses);
  if (joinableAddresses.length === 0) return;

  const contact = await getContact(tx, workspace.id, conversationId);
  if (isWithheldCaller(contact) || isContactBlocked(contact)) return;

  const dismissedAddresses = await listDismissedAddresses(tx, contact.id);
  const suggestedAddress = mentionedAddresses.find(
    (address) => joinableAddresses.includes(address) && !dismissedAddresses.includes(address),
  );
  if (!suggestedAddress) return;
  const conversation = await getConversation(write, conversationId);
  await saveConversation(write, { ...conversation, suggestedAddress });
}
