import { inboxRoutes } from '@inbox/core/contract/inbox';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { bindJob } from '../../platform/jobs/jobs';
import { writeAsMember } from '../../platform/member-write';
import { writeWorkspace } from '../../platform/workspace-write';
import { assertSendAllowed } from './accept-send';
import { cancelItem } from './cancel-item';
import { getConversation, saveConversation } from './conversation-store';
import { findItem, getItem } from './item-store';
import { listConversations } from './list-conversations';
import { listItems } from './list-items';
import { searchConversations } from './search-conversations';
import { releaseScheduledItemJob, requeueItem } from './send-queue';

export function createInboxFeature(context: ServerContext): Feature {
  const { db } = context;
  return {
    routes: bindRoutes(inboxRoutes, {
      listConversations({ input: { filter, cursor, q: text }, actor: { workspaceId } }) {
        const query = { workspaceId, filter, cursor };
        return text ? searchConversations(db, { ...query, text }) : listConversations(db, query);
      },
      listItems: ({ input, actor }) => listItems(db, actor.workspaceId, input),
      markConversationRead: ({ input: { id, sequence = Infinity }, actor }) =>
        writeAsMember(context, actor, async (write) => {
          const conversation = await getConversation(write, id);
          const hasSeenAll = sequence >= conversation.unreadSequence;
          return saveConversation(
            write,
            hasSeenAll ? { ...conversation, unreadCount: 0 } : conversation,
          );
        }),
      retryItem: ({ input, actor }) =>
        writeAsMember(context, actor, async (write) => {
          const item = await getItem(write.tx, actor.workspaceId, input.id);
          if (item.status !== 'failed' || (item.kind !== 'sms' && item.kind !== 'email')) {
            return item;
          }
          await assertSendAllowed(context, write, item.kind);
          return requeueItem(write, item);
        }),
      async cancelItem({ input, actor }) {
        await writeAsMember(context, actor, (write) => cancelItem(write, input.id));
        return {};
      },
    }),
    jobs: [
      bindJob(releaseScheduledItemJob, ({ workspaceId, itemId }) =>
        writeWorkspace(context, workspaceId, async (write) => {
          const item = await findItem(write.tx, workspaceId, itemId);
          if (item?.sendAt) await requeueItem(write, item);
        }),
      ),
    ],
  };
}
