import { isWithheldCaller } from '@inbox/core/rules/contact-names';
import { getBarredReason } from '@inbox/core/rules/phone-numbers';
import type { DraftChannel } from '../../../data';
import type { Customer } from '../addressing';

export interface SendRestriction {
  /** A user-facing sentence. */
  message: string;
  /** What the user can do instead. */
  actionName?: 'call' | 'addPhone' | 'addEmail';
}

interface SendTarget {
  customer: Customer;
  channel: DraftChannel;
  recipient: string | undefined;
}

const RESTRICTIONS = {
  withheld: { message: 'These callers hid their numbers, so they can’t be called or texted.' },
  notDialable: {
    message: 'This sender has no regular phone number, so it can’t be called or texted.',
  },
  optedOut: {
    message: 'This number replied STOP, so it can’t be texted until it replies START.',
    actionName: 'call',
  },
  noPhone: { message: 'This contact has no phone number yet.', actionName: 'addPhone' },
  noEmail: { message: 'This contact has no email address yet.', actionName: 'addEmail' },
} satisfies Record<string, SendRestriction>;

/** Returns why nothing can be sent to `recipient` on `channel`, or null if it can. */
export function findSendRestriction(
  { customer, channel, recipient }: SendTarget,
  allowedCountries: readonly string[],
): SendRestriction | null {
  if (channel === 'note') return null;
  if (isWithheldCaller(customer)) return RESTRICTIONS.withheld;
  if (channel === 'email') return recipient ? null : RESTRICTIONS.noEmail;
  if (!recipient) {
    return customer.phones.length > 0 ? RESTRICTIONS.notDialable : RESTRICTIONS.noPhone;
  }
  const barredReason = getBarredReason(recipient, allowedCountries);
  if (barredReason) return { message: barredReason };
  return customer.optedOutPhones.includes(recipient) ? RESTRICTIONS.optedOut : null;
}
