import { WITHHELD_ADDRESS } from '@inbox/core/rules/phone-numbers';
import type { DraftChannel } from '../../../data';
import type { Customer } from '../addressing';

export type SendRestriction = 'withheld' | 'notDialable' | 'optedOut' | 'noPhone' | 'noEmail';

export function isWithheld(customer: Customer): boolean {
  return customer.phones.includes(WITHHELD_ADDRESS);
}

/** Returns why nothing can be sent to `recipient` on `channel`, or null if it can. */
export function findSendRestriction(
  customer: Customer,
  channel: DraftChannel,
  recipient: string | undefined,
): SendRestriction | null {
  if (channel === 'note') return null;
  if (recipient) return customer.optedOutPhones.includes(recipient) ? 'optedOut' : null;
  if (isWithheld(customer)) return 'withheld';
  if (channel === 'email') return 'noEmail';
  return customer.phones.length > 0 ? 'notDialable' : 'noPhone';
}
