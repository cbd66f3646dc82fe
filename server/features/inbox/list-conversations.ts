import type { ConversationPage } from '@inbox/core/contract/inbox';
import type { InboxFilter } from '@inbox/core/models/conversation';
import type { Database } from '../../platform/db/database';
import { findContacts } from '../contacts/contact-store';
import { CONVERSATION_COLUMNS } from './conversation-store';
import { FILTER_PREDICATES } from './filter-predicates';
import { isBeforeCursor, PAGE_QUERY_LIMIT, toPage } from './paging';

export interface ConversationQuery {
  workspaceId: string;
  filter: InboxFilter;
  cursor?: string;
}

export async function listConversations(
  db: Database,
  { workspaceId, filter, cursor }: ConversationQuery,
): Promise<ConversationPage> {
  const rows = await db
    .selectFrom('conversations')
    .select(CONVERSATION_COLUMNS)
    .where('workspaceId', '=', workspaceId)
    .where(FILTER_PREDICATES[filter])
    .where(isBeforeCursor('lastActivityAt', cursor))
    .orderBy('lastActivityAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  const { rows: conversations, nextCursor } = toPage(rows, (row) => row.lastActivityAt);
  const contacts = await findContacts(
    db,
    workspaceId,
    conversations.map((row) => row.contactId),
  );
  return { conversations, contacts, excerpts: {}, nextCursor };
}
