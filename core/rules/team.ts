import { LIMITS } from '../limits';
import type { Member } from '../models/business';

export const INVITE_LIFETIME_DAYS = 7;
const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * 24 * 60 * 60 * 1000;

/** Resending an invite moves `invitedAt`, and so starts a new lifetime. */
export function isInviteExpired({ invitedAt }: Pick<Member, 'invitedAt'>, now: Date): boolean {
  return now.getTime() >= Date.parse(invitedAt) + INVITE_LIFETIME_MS;
}

/** Counts active teammates and pending invites, expired ones included. */
export function countTeammates(members: Member[]): number {
  return members.filter(({ role, status }) => role === 'teammate' && status !== 'removed').length;
}

export function isTeamFull(members: Member[]): boolean {
  return countTeammates(members) >= LIMITS.teammateCount;
}
