import type { RouteInput } from '@inbox/core/contract/route';
import { MAX_SAVED_REPLY_COUNT, type savedReplyRoutes } from '@inbox/core/contract/saved-replies';
import type { SavedReply } from '@inbox/core/models/business';
import { moveToPosition } from '@inbox/core/rules/move-to-position';
import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';
import {
  ApiError,
  createIdConflictError,
  createNotFoundError,
} from '../../platform/http/api-error';
import { markBusinessChanged, type WorkspaceWrite } from '../../platform/workspace-write';

export function listSavedReplies(db: Database, workspaceId: string): Promise<SavedReply[]> {
  return db
    .selectFrom('savedReplies')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('position')
    .execute();
}

async function listOrderedIds({ tx, workspace }: WorkspaceWrite): Promise<string[]> {
  return (await listSavedReplies(tx, workspace.id)).map((reply) => reply.id);
}

/** Renumbers the replies from 0, so that a reply's position is always its index. */
async function saveOrder(write: WorkspaceWrite, orderedIds: string[]): Promise<void> {
  await write.tx
    .updateTable('savedReplies')
    .set({ position: sql`array_position(${orderedIds}::uuid[], id) - 1` })
    .where('workspaceId', '=', write.workspace.id)
    .execute();
  await markBusinessChanged(write);
}

export async function putSavedReply(
  write: WorkspaceWrite,
  { id, position, ...content }: RouteInput<typeof savedReplyRoutes.putSavedReply>,
): Promise<void> {
  const workspaceId = write.workspace.id;
  const orderedIds = await listOrderedIds(write);
  const currentPosition = orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  if (currentPosition >= MAX_SAVED_REPLY_COUNT) {
    throw new ApiError(409, {
      code: 'saved_reply_limit',
      message: `You can keep up to ${MAX_SAVED_REPLY_COUNT} saved replies. Delete one first.`,
    });
  }
  await write.tx
    .insertInto('savedReplies')
    .values({ id, workspaceId, position: currentPosition, ...content })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(content)
        .where('savedReplies.workspaceId', '=', workspaceId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createIdConflictError());
  await saveOrder(write, moveToPosition(orderedIds, id, position ?? currentPosition));
}

export async function moveSavedReply(
  write: WorkspaceWrite,
  { id, position }: Pick<SavedReply, 'id' | 'position'>,
): Promise<void> {
  const orderedIds = await listOrderedIds(write);
  if (!orderedIds.includes(id)) throw createNotFoundError('saved reply');
  await saveOrder(write, moveToPosition(orderedIds, id, position));
}

export async function deleteSavedReply(write: WorkspaceWrite, id: string): Promise<void> {
  await write.tx
    .deleteFrom('savedReplies')
    .where('workspaceId', '=', write.workspace.id)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('saved reply'));
  await saveOrder(write, await listOrderedIds(write));
}
