import { isWithheldCaller } from '@inbox/core/rules/contact-names';
import type { DraftChannel } from '../../../data';
import type { Customer } from '../addressing';

export type SendRestriction = 'withheld' | 'notDialable' | 'optedOut' | 'noPhone' | 'noEmail';

/** Returns why nothing can be sent to `recipient` on `channel`, or null if it can. */
export function findSendRestriction(
  customer: Customer,
  channel: DraftChannel,
  recipient: string | undefined,
): SendRestriction | null {
  if (channel === 'note') return null;
  if (recipient) return customer.optedOutPhones.includes(recipient) ? 'optedOut' : null;
  if (isWithheldCaller(customer)) return 'withheld';
  if (channel === 'email') return 'noEmail';
  return customer.phones.length > 0 ? 'notDialable' : 'noPhone';
}
