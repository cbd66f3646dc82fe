import { conversationSchema, type Conversation } from '@inbox/core/models/conversation';
import * as v from 'valibot';
import type { Database } from '../../platform/db/database';
import type { ConversationRow } from '../../platform/db/tables/inbox';
import { createNotFoundError } from '../../platform/http/api-error';
import type { WorkspaceWrite } from '../../platform/workspace-write';

export const CONVERSATION_COLUMNS = Object.keys(
  conversationSchema.entries,
) as (keyof Conversation)[];

export function findConversation(
  db: Database,
  workspaceId: string,
  conversationId: string,
): Promise<ConversationRow | undefined> {
  return db
    .selectFrom('conversations')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', conversationId)
    .executeTakeFirst();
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
  await tx
    .insertInto('conversations')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  // Parsing drops the columns that only the server uses.
  return v.parse(conversationSchema, row);
}
