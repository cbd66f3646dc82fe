import { contactSchema, type Contact } from '@inbox/core/models/contact';
import { listContactAddresses } from '@inbox/core/rules/contact-addresses';
import { isEmailAddress } from '@inbox/core/rules/contact-names';
import { getContactSearchText } from '@inbox/core/rules/search';
import { sql, type Expression } from 'kysely';
import { v7 as generateId } from 'uuid';
import type { Database, Row } from '../../platform/db/database';
import { defineBatchedInsert } from '../../platform/db/define-batched-insert';
import { defineBatchedSelect, type KeyExpressions } from '../../platform/db/define-batched-select';
import { toExcludedColumns } from '../../platform/db/excluded-columns';
import { createNotFoundError } from '../../platform/http/api-error';
import type { WorkspaceWrite } from '../../platform/workspace-write';

export const CONTACT_COLUMNS = Object.keys(contactSchema.entries) as (keyof Contact)[];

export type ContactFields = Partial<Omit<Contact, 'workspaceId' | 'sequence' | 'updatedAt'>>;

export async function findContacts(
  db: Database,
  workspaceId: string,
  contactIds: string[],
): Promise<Contact[]> {
  if (contactIds.length === 0) return [];
  const contacts = await db
    .selectFrom('contacts')
    .select(CONTACT_COLUMNS)
    .where('id', '=', sql<string>`any(${contactIds})`)
    .execute();
  // As an SQL condition, this would let the planner scan all of a large workspace's contacts.
  return contacts.filter((contact) => contact.workspaceId === workspaceId);
}

export async function getContact(
  db: Database,
  workspaceId: string,
  contactId: string,
): Promise<Contact> {
  const [contact] = await findContacts(db, workspaceId, [contactId]);
  if (!contact) throw createNotFoundError('contact');
  return contact;
}

export const CONTACT_ADDRESS_KEY = { workspaceId: 'uuid', address: 'text' } as const;

/** Returns a subquery for the ID of the contact that holds `address`. */
export function buildContactIdQuery(
  db: Database,
  { workspaceId, address }: KeyExpressions<typeof CONTACT_ADDRESS_KEY>,
): Expression<string> {
  return db
    .selectFrom('contactAddresses')
    .select('contactId')
    .where('workspaceId', '=', workspaceId)
    .where('address', '=', address)
    .$asScalar();
}

const selectContactByAddress = defineBatchedSelect(CONTACT_ADDRESS_KEY, (db, key) =>
  db.selectFrom('contacts').select(CONTACT_COLUMNS).where('id', '=', buildContactIdQuery(db, key)),
);

/** `address` is in stored form: a normalized sender or a lower-case email address. */
export async function findContactByAddress(
  db: Database,
  workspaceId: string,
  address: string,
): Promise<Contact | undefined> {
  const [contact] = await selectContactByAddress(db, { workspaceId, address });
  return contact;
}

/** Returns the contacts that hold any of `addresses`, which are in stored form. */
export async function findContactsByAddresses(
  db: Database,
  workspaceId: string,
  addresses: string[],
): Promise<Contact[]> {
  if (addresses.length === 0) return [];
  const rows = await db
    .selectFrom('contactAddresses')
    .select('contactId')
    .where('workspaceId', '=', workspaceId)
    .where('address', '=', sql<string>`any(${addresses})`)
    .execute();
  const contactIds = rows.map((row) => row.contactId);
  return findContacts(db, workspaceId, contactIds);
}

const upsertContact = defineBatchedInsert((db, rows: (Contact & { searchText: string })[]) =>
  db
    .insertInto('contacts')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(toExcludedColumns(rows))),
);

const insertContactAddress = defineBatchedInsert((db, rows: Row<'contactAddresses'>[]) =>
  db.insertInto('contactAddresses').values(rows),
);

/**
 * Inserts a contact, or replaces the whole contact `fields.id`. The caller must have checked that
 * no other contact holds one of its addresses.
 */
export async function saveContact(
  { tx, workspace, sequence, now }: WorkspaceWrite,
  fields: ContactFields,
): Promise<Contact> {
  const contact: Contact = {
    id: generateId(),
    name: null,
    phones: [],
    emails: [],
    note: null,
    optedOutPhones: [],
    blockedAddresses: [],
    ...fields,
    workspaceId: workspace.id,
    sequence,
    updatedAt: now.toISOString(),
  };
  await Promise.all([
    upsertContact(tx, { ...contact, searchText: getContactSearchText(contact) }),
    fields.id
      ? tx.deleteFrom('contactAddresses').where('contactId', '=', contact.id).execute()
      : null,
    ...listContactAddresses(contact).map((address) =>
      insertContactAddress(tx, { workspaceId: workspace.id, address, contactId: contact.id }),
    ),
  ]);
  return contact;
}

/** The caller must have checked that no contact holds `address`. */
export function createUnnamedContact(write: WorkspaceWrite, address: string): Promise<Contact> {
  return saveContact(
    write,
    isEmailAddress(address) ? { emails: [address] } : { phones: [address] },
  );
}

/** Matches `address` exactly. */
export async function findOrCreateContact(
  write: WorkspaceWrite,
  address: string,
): Promise<Contact> {
  const contact = await findContactByAddress(write.tx, write.workspace.id, address);
  return contact ?? createUnnamedContact(write, address);
}
