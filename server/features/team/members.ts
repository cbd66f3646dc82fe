import type { Member } from '@inbox/core/models/business';
import type { Database, Row } from '../../platform/db/database';

/** Derives "Sam Lee" from "sam.lee@example.com". Members can change it. */
export function getDefaultDisplayName(email: string): string {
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

export function listMembers(db: Database, workspaceId: string): Promise<Member[]> {
  return db
    .selectFrom('members')
    .select(['id', 'workspaceId', 'userId', 'email', 'displayName', 'role', 'status', 'invitedAt'])
    .where('workspaceId', '=', workspaceId)
    .orderBy('invitedAt')
    .orderBy('id')
    .execute();
}
