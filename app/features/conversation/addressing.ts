import type { Contact } from '@inbox/core/models/contact';
import type { Item } from '@inbox/core/models/item';
import { isEmailAddress } from '@inbox/core/rules/contact-names';
import { isDialable } from '@inbox/core/rules/phone-numbers';
import type { Draft } from '../../data';

/** The other side of a conversation: a contact, or an address that has no contact yet. */
export type Customer = Pick<Contact, 'name' | 'phones' | 'emails' | 'optedOutPhones'>;

/** Where a draft goes. */
export type Addressing = Pick<Draft, 'to' | 'from' | 'cc' | 'replyToItemId'>;

export interface AddressingContext {
  customer: Customer;
  /** Oldest first. */
  items: readonly Item[];
  /** The number or address that the user chose, which outranks the history. */
  preferredAddress?: string;
}

export function createCustomer(address: string): Customer {
  const isEmail = isEmailAddress(address);
  return {
    name: null,
    phones: isEmail ? [] : [address],
    emails: isEmail ? [address] : [],
    optedOutPhones: [],
  };
}

/** Returns the channel that the customer last used; a call counts as a text. */
export function getDefaultChannel(context: AddressingContext): 'sms' | 'email' {
  const { customer, items, preferredAddress } = context;
  const address =
    preferredAddress ??
    items.findLast((item) => item.direction === 'in')?.fromAddr ??
    items.findLast((item) => item.kind !== 'note')?.toAddr ??
    customer.phones[0];
  return address === undefined || isEmailAddress(address) ? 'email' : 'sms';
}

/** Returns the number to text or call: the preferred one, else the one that was used last. */
export function getDefaultPhone(context: AddressingContext): string | undefined {
  const { customer, items, preferredAddress } = context;
  const phones = customer.phones.filter(isDialable);
  const usedAddresses = items
    .filter((item) => item.status !== 'failed')
    .map((item) => (item.direction === 'in' ? item.fromAddr : item.toAddr));
  const candidates = preferredAddress ? [...usedAddresses, preferredAddress] : usedAddresses;
  return candidates.findLast((address) => phones.includes(address)) ?? phones[0];
}

function getReplyRecipient(email: Item): string {
  return email.email?.replyTo ?? email.fromAddr;
}

/** Addresses a reply to the inbound `email`'s Reply-To, from the address that was written to. */
export function getReplyAddressing(email: Item): Addressing {
  return { to: getReplyRecipient(email), from: email.toAddr, cc: [], replyToItemId: email.id };
}

/** Returns the inbound `email`'s other recipients, whom Reply all copies. */
export function getReplyAllCc(email: Item, ownAddresses: readonly string[]): string[] {
  const excludedAddresses = [...ownAddresses, email.toAddr, getReplyRecipient(email)];
  const recipients = [...(email.email?.to ?? []), ...(email.email?.cc ?? [])];
  return [...new Set(recipients)].filter((address) => !excludedAddresses.includes(address));
}

/** Addresses a reply to the customer's last email, or a new email if there is none. */
export function getDefaultEmailAddressing(context: AddressingContext): Addressing {
  const { customer, items, preferredAddress = '' } = context;
  const preferredEmail = isEmailAddress(preferredAddress) ? preferredAddress : undefined;
  const emails = items
    .filter((item) => item.kind === 'email' && item.direction === 'in')
    .filter((email) => !preferredEmail || getReplyRecipient(email) === preferredEmail);
  // An out-of-office notice or a forged email must not redirect the reply to a real one.
  const repliedEmail =
    emails.findLast(({ email }) => !email?.isAutomatic && !email?.mayBeForged) ?? emails.at(-1);
  return repliedEmail
    ? getReplyAddressing(repliedEmail)
    : { to: preferredEmail ?? customer.emails[0], cc: [] };
}
