import type { Member } from '@inbox/core/models/business';
import type { Database, Row } from '../../platform/db/database';
import { createNotFoundError } from '../../platform/http/api-error';
import { markBusinessChanged, type WorkspaceWrite } from '../../platform/workspace-write';

const MEMBER_COLUMNS = [
  'id',
  'workspaceId',
  'userId',
  'email',
  'displayName',
  'role',
  'status',
  'invitedAt',
] as const;

/** Derives "Sam Lee" from "sam.lee@example.com". Members can change it. */
function getDefaultDisplayName(email: string): string {
  const words = email.slice(0, email.indexOf('@')).split(/[._+-]+/);
  return (
    words
      .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
      .join(' ')
      .trim() || email
  );
}

export async function insertOwnerMember(
  tx: Database,
  workspace: Row<'workspaces'>,
  email: string,
): Promise<void> {
  await tx
    .insertInto('members')
    .values({
      workspaceId: workspace.id,
      userId: workspace.ownerId,
      email,
      displayName: getDefaultDisplayName(email),
      role: 'owner',
      status: 'active',
      invitedAt: workspace.createdAt,
    })
    .execute();
}

export async function insertInvitedMember(write: WorkspaceWrite, email: string): Promise<Member> {
  await markBusinessChanged(write);
  return write.tx
    .insertInto('members')
    .values({
      workspaceId: write.workspace.id,
      email,
      displayName: getDefaultDisplayName(email),
      role: 'teammate',
      status: 'invited',
      invitedAt: write.now,
    })
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function getMember({ tx, workspace }: WorkspaceWrite, memberId: string): Promise<Member> {
  return tx
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('workspaceId', '=', workspace.id)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('teammate'));
}

export async function updateMember(
  write: WorkspaceWrite,
  memberId: string,
  changes: Partial<Row<'members'>>,
): Promise<Member> {
  await markBusinessChanged(write);
  return write.tx
    .updateTable('members')
    .set(changes)
    .where('id', '=', memberId)
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function listMembers(db: Database, workspaceId: string): Promise<Member[]> {
  return db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('workspaceId', '=', workspaceId)
    .orderBy('invitedAt')
    .orderBy('id')
    .execute();
}

/** Takes the user's row lock, which serializes joining a workspace and creating one. */
export async function lockUser(
  tx: Database,
  userId: string,
): Promise<{ email: string; hasMembership: boolean }> {
  const { email } = await tx
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const membership = await tx
    .selectFrom('members')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  return { email, hasMembership: membership !== undefined };
}
