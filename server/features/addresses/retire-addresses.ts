import type { WorkspaceWrite } from '../../platform/workspace-write';

/** Stops all of the workspace's mail. Its addresses on the app's domain are never reissued. */
export async function retireAddresses({ tx, workspace }: WorkspaceWrite): Promise<void> {
  await tx.deleteFrom('domains').where('workspaceId', '=', workspace.id).execute();
  await tx
    .updateTable('emailAddresses')
    .set({ workspaceId: null })
    .where('workspaceId', '=', workspace.id)
    .execute();
}
