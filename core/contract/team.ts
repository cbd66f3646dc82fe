import * as v from 'valibot';
import { emailAddressSchema } from '../fields/addresses';
import { createLineSchema, emptySchema, idSchema } from '../fields/common';
import { newPasswordSchema } from '../fields/passwords';
import { memberSchema } from '../models/business';
import { normalizeUnicode } from '../rules/normalize-unicode';
import { sessionTokenSchema } from './auth';
import type { RouteTable } from './route';

/** Crockford's Base32, which omits the letters that are confused with digits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 12;

const INVALID_INVITE_CODE = `Enter the ${INVITE_CODE_LENGTH}-character code from your invite email.`;

function normalizeInviteCode(typed: string): string {
  const code = /[?&]code=([\w-]+)/.exec(typed)?.[1] ?? typed;
  return normalizeUnicode(code, 'NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Accepts a code in any case and with any separators, or the whole invite link. */
const inviteCodeSchema = v.pipe(
  v.string(INVALID_INVITE_CODE),
  v.transform(normalizeInviteCode),
  v.length(INVITE_CODE_LENGTH, INVALID_INVITE_CODE),
);

const displayNameSchema = v.pipe(createLineSchema('A name', 60), v.nonEmpty('Enter your name.'));

const inviteSchema = v.object({
  businessName: v.string(),
  email: v.string(),
  displayName: v.string(),
  /** Whether `joinTeam` checks an existing password or sets a new one. */
  hasAccount: v.boolean(),
});

export type Invite = v.InferOutput<typeof inviteSchema>;

const acceptanceEntries = { code: inviteCodeSchema, displayName: v.optional(displayNameSchema) };

export const teamRoutes = {
  listMembers: {
    method: 'GET',
    path: '/v1/team/members',
    summary: 'List the invited, active and removed members',
    access: 'member',
    input: emptySchema,
    output: v.object({ members: v.array(memberSchema) }),
  },
  inviteTeammate: {
    method: 'POST',
    path: '/v1/team/invites',
    summary: 'Mail an invite; 409 teammate_limit at five teammates and pending invites',
    access: 'owner',
    input: v.object({ email: emailAddressSchema }),
    output: memberSchema,
  },
  resendInvite: {
    method: 'POST',
    path: '/v1/team/invites/:id/resend',
    summary: 'Mail an invited member a new code, which replaces the old one',
    access: 'owner',
    input: v.object({ id: idSchema }),
    output: memberSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/v1/team/members/:id',
    summary: 'Remove a teammate and end their sessions, or revoke an invite',
    access: 'owner',
    allowedWhenCanceled: true,
    input: v.object({ id: idSchema }),
    output: emptySchema,
  },
  updateDisplayName: {
    method: 'PATCH',
    path: '/v1/team/me',
    summary: 'Change the signed-in member’s display name',
    access: 'member',
    input: v.object({ displayName: displayNameSchema }),
    output: memberSchema,
  },
  lookUpInvite: {
    method: 'POST',
    path: '/v1/team/invites/lookup',
    summary: 'Describe the invite of a code without spending the code',
    access: 'public',
    input: v.object({ code: inviteCodeSchema }),
    output: inviteSchema,
  },
  joinTeam: {
    method: 'POST',
    path: '/v1/team/join',
    summary: 'Sign in or sign up as the invited address, and accept the invite',
    access: 'public',
    input: v.object({ ...acceptanceEntries, password: newPasswordSchema }),
    output: sessionTokenSchema,
  },
  acceptInvite: {
    method: 'POST',
    path: '/v1/team/invites/accept',
    summary: 'Accept an invite that was sent to the signed-in user’s address',
    access: 'user',
    input: v.object(acceptanceEntries),
    output: memberSchema,
  },
} as const satisfies RouteTable;
