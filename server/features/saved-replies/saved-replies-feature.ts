import { savedReplyRoutes } from '@inbox/core/contract/saved-replies';
import type { SavedReply } from '@inbox/core/models/business';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import { deleteSavedReply, listSavedReplies, moveSavedReply, putSavedReply } from './saved-replies';

export function createSavedRepliesFeature(context: ServerContext): Feature {
  function changeList(
    workspaceId: string,
    applyChange: (write: WorkspaceWrite) => Promise<void>,
  ): Promise<{ savedReplies: SavedReply[] }> {
    return writeWorkspace(context, workspaceId, async (write) => {
      await applyChange(write);
      return { savedReplies: await listSavedReplies(write.tx, workspaceId) };
    });
  }

  return {
    routes: bindRoutes(savedReplyRoutes, {
      listSavedReplies: async ({ actor }) => ({
        savedReplies: await listSavedReplies(context.db, actor.workspaceId),
      }),
      putSavedReply: ({ input, actor }) =>
        changeList(actor.workspaceId, (write) => putSavedReply(write, input)),
      moveSavedReply: ({ input, actor }) =>
        changeList(actor.workspaceId, (write) => moveSavedReply(write, input)),
      deleteSavedReply: ({ input, actor }) =>
        changeList(actor.workspaceId, (write) => deleteSavedReply(write, input.id)),
    }),
  };
}
