import type { teamRoutes } from '@inbox/core/contract/team';
import type { Member } from '@inbox/core/models/business';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';
import type { HandlerRequest } from '../../platform/http/bind-routes';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import { hashNewPassword } from '../auth/passwords';
import { createSession } from '../auth/sessions';
import { authenticateUser, insertUser } from '../auth/users';
import { deleteInviteCodes, getPendingInvite, verifyInviteCode } from './invite-codes';
import { lockUser, updateMember } from './members';

/** Spends the code, which is read again because the caller verified it outside the lock. */
async function activateMember(
  write: WorkspaceWrite,
  userId: string,
  { code, displayName }: { code: string; displayName?: string },
): Promise<Member> {
  const invite = await getPendingInvite(write.tx, code, write.now);
  const { email, hasMembership } = await lockUser(write.tx, userId);
  if (email !== invite.email) {
    const message = `This invite is for ${invite.email}. Sign out, then enter the code again.`;
    throw new ApiError(403, { code: 'wrong_account', field: 'code', message });
  }
  if (hasMembership) {
    const message = `${email} already belongs to a business. Ask for an invite to another email address.`;
    throw new ApiError(409, { code: 'has_workspace', message });
  }
  await deleteInviteCodes(write.tx, invite.memberId);
  return updateMember(write, invite.memberId, {
    userId,
    displayName,
    status: 'active',
    mutedTopics: [],
  });
}

export async function acceptInvite(
  context: ServerContext,
  { input, actor, clientIp }: HandlerRequest<typeof teamRoutes.acceptInvite>,
): Promise<Member> {
  const { workspaceId } = await verifyInviteCode(context, input.code, clientIp);
  return writeWorkspace(context, workspaceId, (write) =>
    activateMember(write, actor.userId, input),
  );
}

/** Checks the password of the invited address's user, or creates that user with it. */
export async function joinTeam(
  context: ServerContext,
  { input, clientIp }: HandlerRequest<typeof teamRoutes.joinTeam>,
): Promise<{ token: string }> {
  const { code, password } = input;
  const { workspaceId, email, hasAccount } = await verifyInviteCode(context, code, clientIp);

  async function activateAndSignIn(
    write: WorkspaceWrite,
    userId: string,
  ): Promise<{ token: string }> {
    await activateMember(write, userId, input);
    return createSession(write.tx, userId, write.now);
  }

  if (hasAccount) {
    const userId = await authenticateUser(context, { email, password, clientIp });
    return writeWorkspace(context, workspaceId, (write) => activateAndSignIn(write, userId));
  }
  const passwordHash = await hashNewPassword(password, 'password');
  return writeWorkspace(context, workspaceId, async (write) => {
    const userId = await insertUser(write.tx, { email, passwordHash, createdAt: write.now });
    return activateAndSignIn(write, userId);
  });
}
