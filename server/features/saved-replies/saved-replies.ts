import type { SavedReply } from '@inbox/core/models/business';
import type { Database } from '../../platform/db/database';

export function listSavedReplies(db: Database, workspaceId: string): Promise<SavedReply[]> {
  return db
    .selectFrom('savedReplies')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('position')
    .execute();
}
