import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, type Invite } from '@inbox/core/contract/team';
import { isInviteExpired } from '@inbox/core/rules/team';
import { getClientNetwork } from '../../platform/client-network';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { ApiError } from '../../platform/http/api-error';
import { refundQuota } from '../../platform/quotas';
import { computeSha256 } from '../../platform/secrets';
import { MINUTE_MS } from '../../platform/time';
import { throttleAttempt } from '../auth/throttle';

export interface PendingInvite extends Invite {
  memberId: string;
  workspaceId: string;
}

/** Formats "7K2M9XQ4TB5D" as "7K2M-9XQ4-TB5D". */
export function formatInviteCode(code: string): string {
  return code.replace(/.{4}(?!$)/g, '$&-');
}

/** Returns a new code. Only its hash is stored. */
export async function createInviteCode(db: Database, memberId: string): Promise<string> {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  await db
    .insertInto('inviteCodes')
    .values({ codeHash: computeSha256(code), memberId })
    .execute();
  return code;
}

export async function deleteInviteCodes(db: Database, memberId: string): Promise<void> {
  await db.deleteFrom('inviteCodes').where('memberId', '=', memberId).execute();
}

/** Throws an ApiError if `code` is unknown, spent, replaced, revoked or expired. */
export async function getPendingInvite(
  db: Database,
  code: string,
  now: Date,
): Promise<PendingInvite> {
  const row = await db
    .selectFrom('inviteCodes')
    .innerJoin('members', 'members.id', 'inviteCodes.memberId')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .leftJoin('users', 'users.email', 'members.email')
    .select([
      'memberId',
      'workspaceId',
      'workspaces.name as businessName',
      'members.email',
      'displayName',
      'invitedAt',
      'users.id as userId',
    ])
    .where('codeHash', '=', computeSha256(code))
    .where('members.status', '=', 'invited')
    .executeTakeFirst();
  if (!row) {
    const message = 'That code isn’t right, or was already used. Check your newest invite email.';
    throw new ApiError(400, { code: 'invalid_invite', field: 'code', message });
  }
  if (isInviteExpired(row, now)) {
    const message = `That invite has expired. Ask ${row.businessName} to send it again.`;
    throw new ApiError(410, { code: 'invite_expired', field: 'code', message });
  }
  const { userId, invitedAt, ...invite } = row;
  return { ...invite, hasAccount: userId !== null };
}

/** `getPendingInvite` for a client's code. Only failures count toward the client's limit. */
export async function verifyInviteCode(
  context: ServerContext,
  code: string,
  clientIp: string,
): Promise<PendingInvite> {
  const quota = {
    key: `invite-code:ip:${getClientNetwork(clientIp)}`,
    limit: 20,
    windowMs: 15 * MINUTE_MS,
  };
  await throttleAttempt(context, [quota]);
  const invite = await getPendingInvite(context.db, code, context.clock.now());
  await refundQuota(context.db, quota);
  return invite;
}
