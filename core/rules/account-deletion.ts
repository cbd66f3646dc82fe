import type { Member } from '../models/business';
import { formatPhoneNumber } from './phone-numbers';

export interface AccountBusiness {
  name: string;
  number: string;
  address: string;
  role: Member['role'];
}

/** What the app and the web account tell a user before deletion. `business` is null without one. */
export function listDeletionEffects(business: AccountBusiness | null): string[] {
  const signInEffect = 'Your sign-in is deleted, and you are signed out on every device.';
  if (!business) return [signInEffect];
  if (business.role === 'teammate') {
    return [
      signInEffect,
      `You leave ${business.name}. Its inbox stays, with your name on your past replies.`,
    ];
  }
  return [
    `${formatPhoneNumber(business.number)} is released. You can’t get it back.`,
    `${business.address} stops receiving email, and can never be used again.`,
    'Every call, voicemail, text, email, contact and file is erased.',
    'Your plan ends now, with no refund and no further charges.',
    'You and any teammates are signed out on every device.',
  ];
}
