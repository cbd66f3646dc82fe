import {
  SNAPSHOT_CONVERSATION_COUNT,
  SNAPSHOT_FILTERS,
  SNAPSHOT_ITEM_COUNT,
  type Changes,
} from '@inbox/core/contract/sync';
import type { Conversation } from '@inbox/core/models/conversation';
import type { Database, DatabasePool, Row } from '../../platform/db/database';
import { findContacts } from '../contacts/contact-store';
import { CONVERSATION_COLUMNS } from '../inbox/conversation-store';
import { FILTER_PREDICATES } from '../inbox/filter-predicates';
import { ITEM_COLUMNS } from '../inbox/item-store';
import { getWorkspace } from '../workspaces/workspaces';
import { findChangedRows, findMergeTombstones } from './find-changed-rows';
import { getHistoryId } from './get-history-id';
import { loadBusiness } from './load-business';

async function loadSnapshot(
  tx: Database,
  workspace: Row<'workspaces'>,
  historyId: string,
  since: number,
): Promise<Changes> {
  const conversationsById = new Map<string, Conversation>();
  for (const filter of SNAPSHOT_FILTERS) {
    const conversations = await tx
      .selectFrom('conversations')
      .select(CONVERSATION_COLUMNS)
      .where('workspaceId', '=', workspace.id)
      .where(FILTER_PREDICATES[filter])
      .orderBy('lastActivityAt', 'desc')
      .orderBy('id', 'desc')
      .limit(SNAPSHOT_CONVERSATION_COUNT)
      .execute();
    for (const conversation of conversations) conversationsById.set(conversation.id, conversation);
  }
  const items = await tx
    .selectFrom('items')
    .select(ITEM_COLUMNS)
    .where('workspaceId', '=', workspace.id)
    .orderBy('occurredAt', 'desc')
    .limit(SNAPSHOT_ITEM_COUNT)
    .execute();
  return {
    sequence: workspace.sequence,
    historyId,
    isSnapshot: true,
    business: await loadBusiness(tx, workspace),
    conversations: [...conversationsById.values()],
    contacts: await findContacts(tx, workspace.id, [...conversationsById.keys()]),
    items: items.filter((item) => conversationsById.has(item.conversationId)),
    // The client may hold drafts and queued notes under a merged ID.
    tombstones: since > 0 ? await findMergeTombstones(tx, workspace.id, since) : [],
  };
}

export interface ChangeCursor {
  since?: number;
  historyId?: string;
}

export function loadChanges(
  db: DatabasePool,
  workspaceId: string,
  cursor: ChangeCursor,
): Promise<Changes> {
  const { since = 0 } = cursor;
  // One database snapshot makes the rows exactly the state at the returned sequence.
  return db.runPipelinedTransaction('snapshot', async (tx) => {
    const [workspace, historyId, changedRows] = await Promise.all([
      getWorkspace(tx, workspaceId),
      getHistoryId(tx),
      since > 0 ? findChangedRows(tx, workspaceId, since) : null,
    ]);
    const wasRestored = since > workspace.sequence || (cursor.historyId ?? historyId) !== historyId;
    if (!changedRows || wasRestored) return loadSnapshot(tx, workspace, historyId, since);
    return {
      sequence: workspace.sequence,
      historyId,
      isSnapshot: false,
      business: workspace.businessSequence > since ? await loadBusiness(tx, workspace) : null,
      ...changedRows,
    };
  });
}
