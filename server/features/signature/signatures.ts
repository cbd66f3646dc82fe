import type { Signature } from '@inbox/core/models/business';
import { getFileUrl } from '@inbox/core/models/file-urls';
import type { Database, Row } from '../../platform/db/database';

export async function insertDefaultSignature(
  tx: Database,
  { id, name }: Row<'workspaces'>,
): Promise<void> {
  await tx.insertInto('signatures').values({ workspaceId: id, name, text: '' }).execute();
}

export async function getSignature(db: Database, workspaceId: string): Promise<Signature> {
  const { logoFileId, ...signature } = await db
    .selectFrom('signatures')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return { ...signature, logoUrl: logoFileId && getFileUrl(logoFileId) };
}
