import { savedReplyRoutes } from '@inbox/core/contract/saved-replies';
import type { SavedReply } from '@inbox/core/models/business';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { writeAsMember, type ActingMember } from '../../platform/member-write';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { deleteSavedReply, listSavedReplies, moveSavedReply, putSavedReply } from './saved-replies';

export function createSavedRepliesFeature(context: ServerContext): Feature {
  function changeList(
    actor: ActingMember,
    applyChange: (write: WorkspaceWrite) => Promise<void>,
  ): Promise<{ savedReplies: SavedReply[] }> {
    return writeAsMember(context, actor, async (write) => {
      await applyChange(write);
      return { savedReplies: await listSavedReplies(write.tx, actor.workspaceId) };
    });
  }

  return {
    routes: bindRoutes(savedReplyRoutes, {
      listSavedReplies: async ({ actor }) => ({
        savedReplies: await listSavedReplies(context.db, actor.workspaceId),
      }),
      putSavedReply: ({ input, actor }) =>
        changeList(actor, (write) => putSavedReply(write, input)),
      moveSavedReply: ({ input, actor }) =>
        changeList(actor, (write) => moveSavedReply(write, input)),
      deleteSavedReply: ({ input, actor }) =>
        changeList(actor, (write) => deleteSavedReply(write, input.id)),
    }),
  };
}
