import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import type { Membership } from '../../platform/http/access';
import { enqueueJob } from '../../platform/jobs/jobs';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import { retireAddresses } from '../addresses/retire-addresses';
import { disconnectDevices } from '../auth/sessions';
import { confirmPassword, getUserEmail, replacePassword } from '../auth/users';
import { abandonPendingCharge } from '../billing/checkouts';
import { endSubscription } from '../billing/subscriptions';
import { listLiveCalls } from '../calls/call-store';
import { hangUpJob } from '../calls/provider-commands';
import { releaseBusinessNumber } from '../numbers/business-numbers';
import { removeMember, removeTeammates } from '../team/remove-members';
import { deleteQuotas, eraseWorkspaceJob } from './erase-workspace';

interface DeletionRequest {
  userId: string;
  membership: Omit<Membership, 'planStatus'> | null;
  password: string;
  clientIp: string;
}

/** A number that the user had reserved is released when the reservation expires. */
async function deleteUser(db: Database, userId: string): Promise<void> {
  const user = await db
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirst();
  if (user) await deleteQuotas(db, user.email);
}

/** The workspace refers to its owner until it is erased, so that row is emptied instead of deleted. */
async function revokeOwner(context: ServerContext, write: WorkspaceWrite): Promise<void> {
  const {
    tx,
    workspace: { ownerId },
  } = write;
  await deleteQuotas(tx, await getUserEmail(tx, ownerId));
  const deviceIds = await replacePassword(tx, { userId: ownerId, passwordHash: '' });
  await tx
    .updateTable('users')
    .set({ email: `deleted:${ownerId}` })
    .where('id', '=', ownerId)
    .execute();
  await tx
    .updateTable('members')
    .set({ status: 'removed' })
    .where('userId', '=', ownerId)
    .execute();
  write.afterCommit(() => disconnectDevices(context, deviceIds));
}

async function hangUpLiveCalls({ tx, workspace }: WorkspaceWrite): Promise<void> {
  for (const call of await listLiveCalls(tx, workspace.id)) {
    await enqueueJob(tx, hangUpJob, { callId: call.id });
  }
}

/** Makes the business unreachable in one short transaction. A job then erases its history. */
async function closeBusiness(context: ServerContext, write: WorkspaceWrite): Promise<void> {
  await abandonPendingCharge(write);
  await endSubscription(context, write);
  await hangUpLiveCalls(write);
  await releaseBusinessNumber(write);
  await retireAddresses(write);
  await removeTeammates(context, write);
  await revokeOwner(context, write);
  await enqueueJob(write.tx, eraseWorkspaceJob, { workspaceId: write.workspace.id });
}

/** Throws a 400 ApiError for the field "password" if the password is wrong. */
export async function deleteAccount(
  context: ServerContext,
  { membership, ...credentials }: DeletionRequest,
): Promise<void> {
  await confirmPassword(context, { ...credentials, field: 'password' });
  if (!membership) return deleteUser(context.db, credentials.userId);

  return writeWorkspace(context, membership.workspaceId, async (write) => {
    if (membership.role === 'owner') return closeBusiness(context, write);
    await removeMember(context, write, membership.memberId);
    return deleteUser(write.tx, credentials.userId);
  });
}
