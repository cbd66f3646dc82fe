import type { Workspace } from '@inbox/core/models/business';
import type { Database, Row } from '../../platform/db/database';
import { defineQuery } from '../../platform/db/define-query';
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

const selectWorkspace = defineQuery((db, { workspaceId }: { workspaceId: string }) =>
  db.selectFrom('workspaces').selectAll().where('id', '=', workspaceId),
);

export async function getWorkspace(db: Database, workspaceId: string): Promise<Row<'workspaces'>> {
  const [workspace] = await selectWorkspace(db, { workspaceId });
  if (!workspace) throw createNotFoundError('business');
  return workspace;
}
