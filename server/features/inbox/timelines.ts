import type { Contact } from '@inbox/core/models/contact';
import type { Database } from '../../platform/db/database';
import { defineBatchedSelect } from '../../platform/db/define-batched-select';
import type { ConversationRow } from '../../platform/db/tables/inbox';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import {
  buildContactIdQuery,
  CONTACT_ADDRESS_KEY,
  createUnnamedContact,
  findContactByAddress,
} from '../contacts/contact-store';

/** The rows on which a new item depends. */
export interface Timeline {
  contact: Contact;
  /** Undefined until the contact has an item. */
  conversation: ConversationRow | undefined;
}

const selectConversationByAddress = defineBatchedSelect(CONTACT_ADDRESS_KEY, (db, key) =>
  db.selectFrom('conversations').selectAll().where('id', '=', buildContactIdQuery(db, key)),
);

/** Takes one round trip. Returns undefined if no contact holds `address`. */
export async function findTimeline(
  tx: Database,
  workspaceId: string,
  address: string,
): Promise<Timeline | undefined> {
  const [contact, [conversation]] = await Promise.all([
    findContactByAddress(tx, workspaceId, address),
    selectConversationByAddress(tx, { workspaceId, address }),
  ]);
  return contact && { contact, conversation };
}

/** The caller must have checked that no contact holds `address`. */
export async function createTimeline(write: WorkspaceWrite, address: string): Promise<Timeline> {
  return { contact: await createUnnamedContact(write, address), conversation: undefined };
}
