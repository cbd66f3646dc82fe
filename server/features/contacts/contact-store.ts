import { contactSchema, type Contact } from '@inbox/core/models/contact';
import { isEmailAddress } from '@inbox/core/rules/contact-names';
import { getContactSearchText } from '@inbox/core/rules/search';
import { sql } from 'kysely';
import { v7 as generateId } from 'uuid';
import type { Database } from '../../platform/db/database';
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

/** `address` is in stored form: a normalized sender or a lower-case email address. */
export function findContactByAddress(
  db: Database,
  workspaceId: string,
  address: string,
): Promise<Contact | undefined> {
  const contactId = db
    .selectFrom('contactAddresses')
    .select('contactId')
    .where('workspaceId', '=', workspaceId)
    .where('address', '=', address);
  return db
    .selectFrom('contacts')
    .select(CONTACT_COLUMNS)
    .where('id', '=', contactId)
    .executeTakeFirst();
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
  const row = { ...contact, searchText: getContactSearchText(contact) };
  await tx
    .insertInto('contacts')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();

  if (fields.id)
    await tx.deleteFrom('contactAddresses').where('contactId', '=', contact.id).execute();
  const addressRows = [...contact.phones, ...contact.emails].map((address) => ({
    workspaceId: workspace.id,
    address,
    contactId: contact.id,
  }));
  if (addressRows.length > 0) await tx.insertInto('contactAddresses').values(addressRows).execute();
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
