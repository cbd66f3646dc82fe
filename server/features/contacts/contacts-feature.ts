import { contactRoutes } from '@inbox/core/contract/contacts';
import { parseContactAddress } from '@inbox/core/fields/contact-addresses';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { writeAsMember } from '../../platform/member-write';
import { findContactByAddress, getContact } from './contact-store';
import { createContact, deleteContact, updateContact } from './edit-contact';
import { listContacts } from './list-contacts';

export function createContactsFeature(context: ServerContext): Feature {
  const { db } = context;
  return {
    routes: bindRoutes(contactRoutes, {
      listContacts: ({ input: { q: searchText, cursor }, actor: { workspaceId } }) =>
        listContacts(db, { workspaceId, filter: 'listed', searchText, cursor }),
      async findContactByAddress({ input, actor }) {
        const address = parseContactAddress(input.address) ?? input.address;
        return { contact: (await findContactByAddress(db, actor.workspaceId, address)) ?? null };
      },
      getContact: ({ input, actor }) => getContact(db, actor.workspaceId, input.id),
      createContact: ({ input, actor }) =>
        writeAsMember(context, actor, (write) => createContact(write, input)),
      updateContact: ({ input: { id, ...details }, actor }) =>
        writeAsMember(context, actor, async (write) =>
          updateContact(write, await getContact(write.tx, actor.workspaceId, id), details),
        ),
      deleteContact: ({ input, actor }) =>
        writeAsMember(context, actor, async (write) => {
          await deleteContact(write, await getContact(write.tx, actor.workspaceId, input.id));
          return {};
        }),
    }),
  };
}
