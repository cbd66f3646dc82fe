import { ADDRESS_IN_USE, type ContactDetails } from '@inbox/core/contract/contacts';
import {
  createContactAddressSchema,
  type AddressField,
} from '@inbox/core/fields/contact-addresses';
import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import { listContactAddresses } from '@inbox/core/rules/contact-addresses';
import { getContactName, isWithheldCaller } from '@inbox/core/rules/contact-names';
import * as v from 'valibot';
import { ApiError, parseInput } from '../../platform/http/api-error';
import { insertTombstone, type WorkspaceWrite } from '../../platform/workspace-write';
import { findContactsByAddresses, saveContact } from './contact-store';

type Addresses = Pick<Contact, 'phones' | 'emails'>;

export function assertContactEditable(contact: Contact): void {
  if (isWithheldCaller(contact)) {
    throw new ApiError(409, {
      code: 'withheld_contact',
      message: '“No caller ID” holds calls from different people, so it can’t be edited.',
    });
  }
}

/** Returns `typed` in stored form, without duplicates. The addresses of `holders` pass unchanged. */
function parseAddresses(typed: Addresses, holders: Contact[]): Addresses {
  const createListSchema = (field: AddressField): v.GenericSchema<string[]> => {
    const storedAddresses = holders.flatMap((holder) => holder[field]);
    return v.array(createContactAddressSchema(field, storedAddresses));
  };
  const schema = v.object({
    phones: createListSchema('phones'),
    emails: createListSchema('emails'),
  });
  const { phones, emails } = parseInput(schema, typed);
  if (phones.length + emails.length === 0) {
    throw new ApiError(400, {
      code: 'invalid_input',
      message: 'Add a phone number or an email address.',
    });
  }
  return { phones: [...new Set(phones)], emails: [...new Set(emails)] };
}

function findHolders({ tx, workspace }: WorkspaceWrite, addresses: Addresses): Promise<Contact[]> {
  return findContactsByAddresses(tx, workspace.id, listContactAddresses(addresses));
}

function assertNoHolders(holders: Contact[]): void {
  if (holders.length === 0) return;
  throw new ApiError(409, {
    code: ADDRESS_IN_USE,
    message: `That number or address already belongs to another contact: ${holders.map(getContactName).join(', ')}.`,
    details: { contacts: holders },
  });
}

async function setDeleted({ tx }: WorkspaceWrite, id: string, isDeleted: boolean): Promise<void> {
  await tx.updateTable('contacts').set({ isDeleted }).where('id', '=', id).execute();
}

/** Moves the opt-out and block of each removed address to an unlisted contact of its own. */
async function preserveRestrictions(
  write: WorkspaceWrite,
  previous: Contact,
  current: Contact,
): Promise<void> {
  const currentAddresses = listContactAddresses(current);
  for (const address of new Set([...previous.optedOutPhones, ...previous.blockedAddresses])) {
    if (currentAddresses.includes(address)) continue;
    const isThisAddress = (other: string): boolean => other === address;
    const { id } = await saveContact(write, {
      phones: previous.phones.filter(isThisAddress),
      emails: previous.emails.filter(isThisAddress),
      optedOutPhones: previous.optedOutPhones.filter(isThisAddress),
      blockedAddresses: previous.blockedAddresses.filter(isThisAddress),
    });
    await setDeleted(write, id, true);
  }
}

/** Also returns a deleted contact to the list. */
export async function updateContact(
  write: WorkspaceWrite,
  previous: Contact,
  details: ContactDetails,
): Promise<Contact> {
  assertContactEditable(previous);
  const addresses = parseAddresses({ ...previous, ...details }, [previous]);
  assertNoHolders((await findHolders(write, addresses)).filter(({ id }) => id !== previous.id));

  const contact = await saveContact(write, {
    ...previous,
    ...details,
    ...addresses,
    optedOutPhones: previous.optedOutPhones.filter((phone) => addresses.phones.includes(phone)),
    blockedAddresses: isContactBlocked(previous) ? listContactAddresses(addresses) : [],
  });
  await setDeleted(write, contact.id, false);
  await preserveRestrictions(write, previous, contact);
  return contact;
}

export async function createContact(
  write: WorkspaceWrite,
  details: ContactDetails,
): Promise<Contact> {
  const { phones = [], emails = [] } = details;
  // Undoing a deletion sends the stored addresses back, and they need not be valid typed input.
  const exactHolders = await findHolders(write, { phones, emails });
  const addresses = parseAddresses({ phones, emails }, exactHolders);
  const holders = await findHolders(write, addresses);
  const [holder] = holders;
  // Saving a stranger who has already written joins no timelines, so it needs no confirmation.
  if (holders.length === 1 && holder?.name === null && holder.note === null) {
    return updateContact(write, holder, {
      ...details,
      phones: [...addresses.phones, ...holder.phones],
      emails: [...addresses.emails, ...holder.emails],
    });
  }
  assertNoHolders(holders);
  return saveContact(write, { ...details, ...addresses });
}

export async function deleteContact(write: WorkspaceWrite, contact: Contact): Promise<void> {
  const { id } = contact;
  const conversation = await write.tx
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (conversation || isContactBlocked(contact) || contact.optedOutPhones.length > 0) {
    await saveContact(write, { ...contact, name: null, note: null });
    await setDeleted(write, id, true);
  } else {
    await write.tx.deleteFrom('contacts').where('id', '=', id).execute();
    await insertTombstone(write, { entity: 'contact', id, replacedById: null });
  }
}
