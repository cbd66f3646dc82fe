import { conversationSchema, type Conversation } from '@inbox/core/models/conversation';
import * as v from 'valibot';
import type { Database } from '../../platform/db/database';
import { defineBatchedInsert } from '../../platform/db/define-batched-insert';
import { defineQuery } from '../../platform/db/define-query';
import { toExcludedColumns } from '../../platform/db/excluded-columns';
import type { ConversationRow } from '../../platform/db/tables/inbox';
import { createNotFoundError } from '../../platform/http/api-error';
import type { WorkspaceWrite } from '../../platform/workspace-write';

export const CONVERSATION_COLUMNS = Object.keys(
  conversationSchema.entries,
) as (keyof Conversation)[];

const selectConversation = defineQuery(
  (db, { workspaceId, id }: Pick<ConversationRow, 'workspaceId' | 'id'>) =>
    db
      .selectFrom('conversations')
      .selectAll()
      .where('workspaceId', '=', workspaceId)
      .where('id', '=', id),
);

const upsertConversation = defineBatchedInsert((db, rows: ConversationRow[]) =>
  db
    .insertInto('conversations')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(toExcludedColumns(rows))),
);

export async function findConversation(
  db: Database,
  workspaceId: string,
  conversationId: string,
): Promise<ConversationRow | undefined> {
  const [conversation] = await selectConversation(db, { workspaceId, id: conversationId });
  return conversation;
}

export async function getConversation(
  { tx, workspace }: WorkspaceWrite,
  conversationId: string,
): Promise<ConversationRow> {
  const conversation = await findConversation(tx, workspace.id, conversationId);
  if (!conversation) throw createNotFoundError('conversation');
  return conversation;
}

/** Inserts or replaces the row, stamped with the write's sequence. */
export async function saveConversation(
  { tx, sequence }: WorkspaceWrite,
  conversation: ConversationRow,
): Promise<Conversation> {
  const row = { ...conversation, sequence };
  await upsertConversation(tx, row);
  // Parsing drops the columns that only the server uses.
  return v.parse(conversationSchema, row);
}
