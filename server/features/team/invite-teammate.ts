import { LIMITS } from '@inbox/core/limits';
import type { Member } from '@inbox/core/models/business';
import { isTeamFull } from '@inbox/core/rules/team';
import { ApiError, createNotFoundError } from '../../platform/http/api-error';
import { enqueueJob } from '../../platform/jobs/jobs';
import { consumeQuota } from '../../platform/quotas';
import { DAY_MS } from '../../platform/time';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { deleteInviteCodes } from './invite-codes';
import { getMember, insertInvitedMember, listMembers, updateMember } from './members';
import { sendInviteJob } from './send-invite';

export const DAILY_INVITE_LIMIT = 30;

async function queueInviteMail(
  { tx, workspace, now }: WorkspaceWrite,
  memberId: string,
): Promise<void> {
  const quota = { key: `invites:${workspace.id}`, limit: DAILY_INVITE_LIMIT, windowMs: DAY_MS };
  if (!(await consumeQuota(tx, quota, now))) {
    const message = `You can send ${DAILY_INVITE_LIMIT} invites a day. Try again tomorrow.`;
    throw new ApiError(429, { code: 'invite_limit', message });
  }
  await deleteInviteCodes(tx, memberId);
  await enqueueJob(tx, sendInviteJob, { memberId }, { key: `send-invite:${memberId}` });
}

function createEmailConflictError(code: string, message: string): ApiError {
  return new ApiError(409, { code, field: 'email', message });
}

export async function inviteTeammate(write: WorkspaceWrite, email: string): Promise<Member> {
  if (write.workspace.plan !== 'business') {
    const message = 'Teammates are part of the Business plan. Manage your plan on the web.';
    throw new ApiError(403, { code: 'plan_required', message });
  }
  const members = await listMembers(write.tx, write.workspace.id);
  const existingMember = members.find((member) => member.email === email);
  if (existingMember?.status === 'active') {
    throw createEmailConflictError('already_member', 'That person is already on your team.');
  }
  if (existingMember?.status === 'invited') {
    throw createEmailConflictError(
      'already_invited',
      'You already invited that person. You can resend their invite.',
    );
  }
  if (isTeamFull(members)) {
    throw createEmailConflictError(
      'teammate_limit',
      `You’ve reached the limit of ${LIMITS.teammateCount} teammates. Remove a teammate or cancel an invite first.`,
    );
  }

  // A removed member keeps their row, so that their past replies stay theirs.
  const member = existingMember
    ? await updateMember(write, existingMember.id, {
        status: 'invited',
        userId: null,
        invitedAt: write.now.toISOString(),
      })
    : await insertInvitedMember(write, email);
  await queueInviteMail(write, member.id);
  return member;
}

export async function resendInvite(write: WorkspaceWrite, memberId: string): Promise<Member> {
  const { status } = await getMember(write, memberId);
  if (status !== 'invited') throw createNotFoundError('invite');
  await queueInviteMail(write, memberId);
  return updateMember(write, memberId, { invitedAt: write.now.toISOString() });
}
