import type { Contact } from '../models/contact';
import { formatPhoneNumber } from './phone-numbers';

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
