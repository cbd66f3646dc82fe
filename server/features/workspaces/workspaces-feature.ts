import { workspaceRoutes } from '@inbox/core/contract/workspace';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { writeAsMember } from '../../platform/member-write';
import { markBusinessChanged } from '../../platform/workspace-write';
import { toWorkspace } from './workspaces';

export function createWorkspacesFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(workspaceRoutes, {
      updateWorkspace: ({ input, actor }) =>
        writeAsMember(context, actor, async (write) => {
          const { name = write.workspace.name, timeZone = write.workspace.timeZone } = input;
          await write.tx
            .updateTable('workspaces')
            .set({ name, timeZone })
            .where('id', '=', actor.workspaceId)
            .execute();
          await markBusinessChanged(write);
          return toWorkspace({ ...write.workspace, name, timeZone });
        }),
    }),
  };
}
