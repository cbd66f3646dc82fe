import type { Contact } from '../models/contact';
import { formatPhoneNumber, WITHHELD_ADDRESS } from './phone-numbers';

export function isEmailAddress(address: string): boolean {
  return address.includes('@');
}

export function formatAddress(address: string): string {
  return isEmailAddress(address) ? address : formatPhoneNumber(address);
}

export function getContactName(contact: Pick<Contact, 'name' | 'phones' | 'emails'>): string {
  const address = contact.phones[0] ?? contact.emails[0];
  return contact.name ?? (address ? formatAddress(address) : 'Unknown');
}

/** True for "No caller ID", the contact under which withheld calls collect. */
export function isWithheldCaller(contact: Pick<Contact, 'phones'>): boolean {
  return contact.phones.includes(WITHHELD_ADDRESS);
}
