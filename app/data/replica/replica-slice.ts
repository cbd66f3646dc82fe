import type { ConversationPage, ItemPage } from '@inbox/core/contract/inbox';
import type { Changes } from '@inbox/core/contract/sync';
import type { Conversation, InboxFilter } from '@inbox/core/models/conversation';
import type { Item } from '@inbox/core/models/item';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { localDataReset } from '../session/local-data-slice';
import { sessionExpired } from '../session/session-slice';
import { getSortKey, getWiderCoverage, type Coverage } from './coverage';
import { createReplicaFromSnapshot } from './create-replica-from-snapshot';
import { createEmptyReplica, type Replica } from './replica-state';
import { applyTombstone, storeRows, type Rows } from './store-rows';

/** A response, with the replica's generation at the time of its request. */
type ResponseAction<Payload> = PayloadAction<Payload & { generation: number }>;

interface ChangesResponse {
  /** The replica's cursor at the time of the request. */
  since: number | null;
  changes: Changes;
}

function getPageCoverage(nextCursor: string | null, oldestRow?: Conversation | Item): Coverage {
  return nextCursor !== null && oldestRow ? getSortKey(oldestRow) : 'complete';
}

function applyDelta(replica: Replica, changes: Changes): void {
  replica.cursor = changes.sequence;
  replica.historyId = changes.historyId;
  if (changes.business) replica.business = changes.business;
  for (const tombstone of changes.tombstones) applyTombstone(replica, tombstone);
  storeRows(replica, changes);
}

export const replicaSlice = createSlice({
  name: 'replica',
  initialState: createEmptyReplica(),
  reducers: {
    changesReceived(replica, { payload: { since, changes } }: PayloadAction<ChangesResponse>) {
      // A late or repeated response answers an earlier cursor.
      if (since !== replica.cursor) return replica;
      // A snapshot applies even with a lower sequence, which follows a restore of the server.
      if (changes.isSnapshot) return createReplicaFromSnapshot(changes, replica.generation + 1);
      applyDelta(replica, changes);
      return replica;
    },
    rowsReceived(replica, { payload }: ResponseAction<{ rows: Rows }>) {
      if (payload.generation === replica.generation) storeRows(replica, payload.rows);
    },
    conversationPageReceived(
      replica,
      { payload }: ResponseAction<{ filter: InboxFilter; page: ConversationPage }>,
    ) {
      const { generation, filter, page } = payload;
      if (generation !== replica.generation) return;
      storeRows(replica, page);
      replica.listCoverage[filter] = getWiderCoverage(
        getPageCoverage(page.nextCursor, page.conversations.at(-1)),
        replica.listCoverage[filter],
      );
    },
    itemPageReceived(replica, { payload }: ResponseAction<{ page: ItemPage }>) {
      if (payload.generation !== replica.generation) return;
      const { contact, conversation, items, nextCursor } = payload.page;
      const conversations = conversation ? [conversation] : [];
      storeRows(replica, { contacts: [contact], conversations, items });
      replica.timelineCoverage[contact.id] = getWiderCoverage(
        getPageCoverage(nextCursor, items[0]),
        replica.timelineCoverage[contact.id],
      );
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(localDataReset, sessionExpired), (replica) =>
      createEmptyReplica(replica.generation + 1),
    );
  },
});

export const { changesReceived, rowsReceived, conversationPageReceived, itemPageReceived } =
  replicaSlice.actions;
