import type { Workspace } from '@inbox/core/models/business';
import type { Database, Row } from '../../platform/db/database';
import { createNotFoundError } from '../../platform/http/api-error';

export function toWorkspace({
  id,
  name,
  plan,
  planStatus,
  timeZone,
  ownerId,
  createdAt,
}: Row<'workspaces'>): Workspace {
  return { id, name, plan, planStatus, timeZone, ownerId, createdAt };
}

export function getWorkspace(db: Database, workspaceId: string): Promise<Row<'workspaces'>> {
  return db
    .selectFrom('workspaces')
    .selectAll()
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow(() => createNotFoundError('business'));
}
