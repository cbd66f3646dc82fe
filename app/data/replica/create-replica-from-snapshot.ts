import {
  SNAPSHOT_CONVERSATION_COUNT,
  SNAPSHOT_FILTERS,
  type Changes,
} from '@inbox/core/contract/sync';
import { matchesInboxFilter } from '@inbox/core/rules/inbox-filters';
import { getPrefixCoverage, sortNewestFirst } from './coverage';
import { createEmptyReplica, type Replica } from './replica-state';
import { storeRows } from './store-rows';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export function createReplicaFromSnapshot(snapshot: Changes, generation: number): Replica {
  const replica = createEmptyReplica(generation);
  replica.cursor = snapshot.sequence;
  replica.historyId = snapshot.historyId;
  replica.business = snapshot.business;
  storeRows(replica, snapshot);
  for (const { id, replacedById } of snapshot.tombstones) {
    if (replacedById !== null) replica.replacements[id] = replacedById;
  }

  const conversations = sortNewestFirst(snapshot.conversations);
  for (const filter of SNAPSHOT_FILTERS) {
    const matches = conversations.filter((row) => matchesInboxFilter(row, filter));
    replica.listCoverage[filter] = getPrefixCoverage(matches, SNAPSHOT_CONVERSATION_COUNT);
  }

  // The snapshot's item limit can fall between items with equal timestamps. MAX_UUID makes the
  // next page include all of them.
  const oldestItem = sortNewestFirst(snapshot.items).at(-1);
  if (oldestItem) {
    for (const { id } of conversations) {
      replica.timelineCoverage[id] = { time: oldestItem.occurredAt, id: MAX_UUID };
    }
  }
  return replica;
}
