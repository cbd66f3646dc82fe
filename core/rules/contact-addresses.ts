import type { Contact } from '../models/contact';

export function listContactAddresses({
  phones,
  emails,
}: Pick<Contact, 'phones' | 'emails'>): string[] {
  return [...phones, ...emails];
}
