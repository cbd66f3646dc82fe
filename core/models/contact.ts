import * as v from 'valibot';

export const contactSchema = v.object({
  id: v.string(),
  workspaceId: v.string(),
  sequence: v.number(),
  name: v.nullable(v.string()),
  /** E.164 numbers. Inbound items can also add short codes, sender names and WITHHELD_ADDRESS. */
  phones: v.array(v.string()),
  emails: v.array(v.string()),
  note: v.nullable(v.string()),
  optedOutPhones: v.array(v.string()),
  blockedAddresses: v.array(v.string()),
  updatedAt: v.string(),
});

export type Contact = v.InferOutput<typeof contactSchema>;

/** A block on any one of a contact's addresses applies to the whole contact. */
export function isContactBlocked(contact: Pick<Contact, 'blockedAddresses'>): boolean {
  return contact.blockedAddresses.length > 0;
}
