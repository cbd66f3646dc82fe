import type { ConversationPage } from '@inbox/core/contract/inbox';
import { tokenizeText } from '@inbox/core/rules/search';
import { getSearchExcerpt } from '@inbox/core/rules/search-excerpt';
import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';
import { findContacts } from '../contacts/contact-store';
import { CONVERSATION_COLUMNS } from './conversation-store';
import { ITEM_COLUMNS } from './item-store';
import { toPage } from './paging';
import { findMatches } from './search-matches';
import type { SearchQuery } from './search-query';

const EMPTY_PAGE: ConversationPage = {
  conversations: [],
  contacts: [],
  excerpts: {},
  nextCursor: null,
};

export async function searchConversations(
  db: Database,
  query: SearchQuery,
): Promise<ConversationPage> {
  const [firstToken] = tokenizeText(query.text);
  if (!firstToken) return EMPTY_PAGE;

  const { rows, nextCursor } = toPage(await findMatches(db, query), (row) => row.matchedAt);
  if (rows.length === 0) return EMPTY_PAGE;

  const conversationIds = rows.map((row) => row.id);
  const itemIds = rows.flatMap((row) => row.itemId ?? []);
  const [conversations, contacts, items] = await Promise.all([
    db
      .selectFrom('conversations')
      .select(CONVERSATION_COLUMNS)
      .where('id', '=', sql<string>`any(${conversationIds})`)
      .orderBy(sql`array_position(${conversationIds}::uuid[], id)`)
      .execute(),
    findContacts(db, query.workspaceId, conversationIds),
    db
      .selectFrom('items')
      .select(ITEM_COLUMNS)
      .where('id', '=', sql<string>`any(${itemIds})`)
      .execute(),
  ]);
  const excerpts = Object.fromEntries(
    items.map((item) => [item.conversationId, getSearchExcerpt(item, firstToken)]),
  );
  return { conversations, contacts, excerpts, nextCursor };
}
