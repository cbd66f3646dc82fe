import { blockingRoutes } from '@inbox/core/contract/blocking';
import type { Contact } from '@inbox/core/models/contact';
import { listContactAddresses } from '@inbox/core/rules/contact-addresses';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { writeAsMember } from '../../platform/member-write';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { findOrCreateContact, getContact, saveContact } from '../contacts/contact-store';
import { listContacts } from '../contacts/list-contacts';
import { findConversation, saveConversation } from '../inbox/conversation-store';

async function setBlocked(
  write: WorkspaceWrite,
  contact: Contact,
  isBlocked: boolean,
): Promise<Contact> {
  const conversation = await findConversation(write.tx, write.workspace.id, contact.id);
  if (conversation) {
    // The job that ends snoozes skips blocked conversations, so this snooze would never end.
    const snoozedUntil = isBlocked ? null : conversation.snoozedUntil;
    await saveConversation(write, { ...conversation, isBlocked, snoozedUntil });
  }
  const blockedAddresses = isBlocked ? listContactAddresses(contact) : [];
  return saveContact(write, { ...contact, blockedAddresses });
}

export function createBlockingFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(blockingRoutes, {
      listBlockedContacts: ({ input: { cursor }, actor: { workspaceId } }) =>
        listContacts(context.db, { workspaceId, filter: 'blocked', cursor }),
      blockAddress: ({ input, actor }) =>
        writeAsMember(context, actor, async (write) =>
          setBlocked(write, await findOrCreateContact(write, input.address), true),
        ),
      setContactBlocked: ({ input, actor }) =>
        writeAsMember(context, actor, async (write) =>
          setBlocked(
            write,
            await getContact(write.tx, actor.workspaceId, input.id),
            input.isBlocked,
          ),
        ),
    }),
  };
}
