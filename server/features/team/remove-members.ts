import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { deleteUserSessions, disconnectDevices } from '../auth/sessions';
import { deleteInviteCodes } from './invite-codes';
import { getMember, listMembers, updateMember } from './members';

/**
 * Removes a teammate or revokes an invite. Push tokens and ring targets are sessions, so deleting
 * those ends both. The member row stays, and with it the name on past replies.
 */
export async function removeMember(
  context: ServerContext,
  write: WorkspaceWrite,
  memberId: string,
): Promise<void> {
  const { role, status, userId } = await getMember(write, memberId);
  if (role === 'owner') {
    throw new ApiError(409, { code: 'is_owner', message: 'The owner can’t be removed.' });
  }
  // The user of a removed member may since have signed in to another workspace.
  if (status === 'removed') return;

  await updateMember(write, memberId, { status: 'removed' });
  await deleteInviteCodes(write.tx, memberId);
  if (userId) {
    const deviceIds = await deleteUserSessions(write.tx, userId);
    write.afterCommit(() => disconnectDevices(context, deviceIds));
  }
}

/** Removes every teammate and revokes every invite. */
export async function removeTeammates(
  context: ServerContext,
  write: WorkspaceWrite,
): Promise<void> {
  for (const member of await listMembers(write.tx, write.workspace.id)) {
    if (member.role === 'teammate') await removeMember(context, write, member.id);
  }
}
