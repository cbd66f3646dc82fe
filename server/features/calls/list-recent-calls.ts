import type { RecentCallPage } from '@inbox/core/contract/calls';
import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';
import { findContacts } from '../contacts/contact-store';
import { ITEM_COLUMNS } from '../inbox/item-store';
import { isBeforeCursor, PAGE_QUERY_LIMIT, toPage } from '../inbox/paging';

/** Leaves out blocked contacts, whose calls are kept under the Blocked list. */
export async function listRecentCalls(
  db: Database,
  workspaceId: string,
  cursor: string | undefined,
): Promise<RecentCallPage> {
  const itemRows = await db
    .selectFrom('items')
    .select(ITEM_COLUMNS)
    .where('workspaceId', '=', workspaceId)
    // A literal predicate, so that the planner can use the partial index items_calls.
    .where(sql<boolean>`kind in ('call', 'voicemail')`)
    .where(sql<boolean>`not (select is_blocked from conversations where id = conversation_id)`)
    .where(isBeforeCursor('occurredAt', cursor))
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  const { rows: items, nextCursor } = toPage(itemRows, (item) => item.occurredAt);
  const contactIds = items.map((item) => item.conversationId);
  return { items, contacts: await findContacts(db, workspaceId, contactIds), nextCursor };
}
