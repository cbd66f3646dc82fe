import {
  SNAPSHOT_CONVERSATION_COUNT,
  SNAPSHOT_ITEM_COUNT,
  type Changes,
} from '@inbox/core/contract/sync';
import type { Conversation, InboxFilter } from '@inbox/core/models/conversation';
import { sql } from 'kysely';
import type { Database, Row } from '../../platform/db/database';
import { CONTACT_COLUMNS, findContacts } from '../contacts/contact-store';
import { CONVERSATION_COLUMNS } from '../inbox/conversation-store';
import { FILTER_PREDICATES } from '../inbox/filter-predicates';
import { ITEM_COLUMNS } from '../inbox/item-store';
import { getWorkspace } from '../workspaces/workspaces';
import { loadBusiness } from './load-business';

const MAX_DELTA_ROW_COUNT = 500;

// "unread" and "needs_reply" are included so that the app's badges count old conversations too.
const SNAPSHOT_FILTERS: InboxFilter[] = ['all', 'unread', 'needs_reply', 'snoozed'];

async function loadSnapshot(tx: Database, workspace: Row<'workspaces'>): Promise<Changes> {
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
    isSnapshot: true,
    business: await loadBusiness(tx, workspace),
    conversations: [...conversationsById.values()],
    contacts: await findContacts(tx, workspace.id, [...conversationsById.keys()]),
    items: items.filter((item) => conversationsById.has(item.conversationId)),
    tombstones: [],
  };
}

/** Returns null if a table has more changed rows than a delta may hold. */
async function loadDelta(
  tx: Database,
  workspace: Row<'workspaces'>,
  since: number,
): Promise<Changes | null> {
  const isChanged = sql<boolean>`workspace_id = ${workspace.id} and sequence > ${since}`;
  const limit = MAX_DELTA_ROW_COUNT + 1;
  const conversations = await tx
    .selectFrom('conversations')
    .select(CONVERSATION_COLUMNS)
    .where(isChanged)
    .orderBy('sequence')
    .limit(limit)
    .execute();
  const contacts = await tx
    .selectFrom('contacts')
    .select(CONTACT_COLUMNS)
    .where(isChanged)
    .orderBy('sequence')
    .limit(limit)
    .execute();
  const items = await tx
    .selectFrom('items')
    .select(ITEM_COLUMNS)
    .where(isChanged)
    .orderBy('sequence')
    .limit(limit)
    .execute();
  const tombstones = await tx
    .selectFrom('tombstones')
    .select(['entity', 'id', 'sequence', 'replacedById'])
    .where(isChanged)
    .orderBy('sequence')
    .limit(limit)
    .execute();
  if ([conversations, contacts, items, tombstones].some((rows) => rows.length === limit))
    return null;

  const changedContactIds = new Set(contacts.map((contact) => contact.id));
  const otherContactIds = conversations
    .map((row) => row.contactId)
    .filter((id) => !changedContactIds.has(id));
  return {
    sequence: workspace.sequence,
    isSnapshot: false,
    business: workspace.businessSequence > since ? await loadBusiness(tx, workspace) : null,
    conversations,
    contacts: [...contacts, ...(await findContacts(tx, workspace.id, otherContactIds))],
    items,
    tombstones,
  };
}

export function loadChanges(
  db: Database,
  workspaceId: string,
  since: number | undefined,
): Promise<Changes> {
  // One database snapshot makes the rows exactly the state at the returned sequence.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (tx) => {
      const workspace = await getWorkspace(tx, workspaceId);
      // A client is ahead of the server after a restore from backup.
      const canUseDelta = since !== undefined && since > 0 && since <= workspace.sequence;
      const delta = canUseDelta ? await loadDelta(tx, workspace, since) : null;
      return delta ?? loadSnapshot(tx, workspace);
    });
}
