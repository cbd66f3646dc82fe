import type { ItemPage } from '@inbox/core/contract/inbox';
import type { Database } from '../../platform/db/database';
import { createNotFoundError } from '../../platform/http/api-error';
import { findContacts } from '../contacts/contact-store';
import { CONVERSATION_COLUMNS } from './conversation-store';
import { ITEM_COLUMNS } from './item-store';
import { isBeforeCursor, PAGE_QUERY_LIMIT, toPage } from './paging';

export async function listItems(
  db: Database,
  workspaceId: string,
  { id, cursor }: { id: string; cursor?: string },
): Promise<ItemPage> {
  const itemQuery = db
    .selectFrom('items')
    .select(ITEM_COLUMNS)
    .where('conversationId', '=', id)
    .where(isBeforeCursor('occurredAt', cursor))
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  const [[contact], conversation, itemRows] = await Promise.all([
    findContacts(db, workspaceId, [id]),
    db
      .selectFrom('conversations')
      .select(CONVERSATION_COLUMNS)
      .where('id', '=', id)
      .executeTakeFirst(),
    itemQuery.execute(),
  ]);
  // The contact lookup is the workspace check for all three queries.
  if (!contact) throw createNotFoundError('conversation');
  const { rows, nextCursor } = toPage(itemRows, (item) => item.occurredAt);
  return { contact, conversation: conversation ?? null, items: rows.reverse(), nextCursor };
}
