import type { Signature } from '@inbox/core/models/business';
import { getFileId, getFileUrl } from '@inbox/core/models/file-urls';
import type { Database, Row } from '../../platform/db/database';
import { deleteFile, storeFile } from '../../platform/files/file-store';
import type { PreparedFile } from '../../platform/files/prepare-file';
import { markBusinessChanged, type WorkspaceWrite } from '../../platform/workspace-write';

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

interface SignatureChanges extends Pick<Signature, 'name' | 'text'> {
  /** Null removes the current logo, and undefined keeps it. */
  logo: PreparedFile | null | undefined;
}

export async function updateSignature(
  write: WorkspaceWrite,
  { name, text, logo }: SignatureChanges,
): Promise<Signature> {
  const { tx, workspace } = write;
  const { logoUrl } = await getSignature(tx, workspace.id);
  if (logoUrl && logo !== undefined) await deleteFile(tx, getFileId(logoUrl));
  const logoFileId = logo && (await storeFile(tx, workspace.id, logo)).id;
  await tx
    .updateTable('signatures')
    .set({ name, text, logoFileId })
    .where('workspaceId', '=', workspace.id)
    .execute();
  await markBusinessChanged(write);
  return getSignature(tx, workspace.id);
}
