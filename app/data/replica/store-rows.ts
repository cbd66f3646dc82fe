import type { Changes, Tombstone } from '@inbox/core/contract/sync';
import { getNarrowerCoverage } from './coverage';
import { resolveContactId, type Replica } from './replica-state';

type Entity = Tombstone['entity'];
export type Rows = Partial<Pick<Changes, 'contacts' | 'conversations' | 'items'>>;

interface Row {
  id: string;
  sequence: number;
}

function getTable(replica: Replica, entity: Entity): Record<string, Row> {
  return replica[`${entity}s`];
}

function storeRow(replica: Replica, entity: Entity, row: Row): void {
  const table = getTable(replica, entity);
  const knownSequence = table[row.id]?.sequence ?? replica.deletions[`${entity}:${row.id}`];
  if (knownSequence === undefined || row.sequence > knownSequence) table[row.id] = row;
}

/** The higher sequence wins, so the order in which responses arrive does not matter. */
export function storeRows(replica: Replica, rows: Rows): void {
  for (const contact of rows.contacts ?? []) storeRow(replica, 'contact', contact);
  for (const conversation of rows.conversations ?? []) {
    storeRow(replica, 'conversation', conversation);
  }
  for (const item of rows.items ?? []) {
    const currentItem = { ...item, conversationId: resolveContactId(replica, item.conversationId) };
    storeRow(replica, 'item', currentItem);
  }
}

function mergeTimelines(replica: Replica, mergedId: string, replacementId: string): void {
  replica.replacements[mergedId] = replacementId;
  replica.generation += 1;
  const survivorId = resolveContactId(replica, replacementId);
  for (const item of Object.values(replica.items)) {
    if (item.conversationId === mergedId) item.conversationId = survivorId;
  }

  const { timelineCoverage } = replica;
  const coverage = getNarrowerCoverage(timelineCoverage[mergedId], timelineCoverage[survivorId]);
  Reflect.deleteProperty(timelineCoverage, mergedId);
  if (coverage) timelineCoverage[survivorId] = coverage;
  else Reflect.deleteProperty(timelineCoverage, survivorId);
}

export function applyTombstone(replica: Replica, tombstone: Tombstone): void {
  const { entity, id, sequence, replacedById } = tombstone;
  replica.deletions[`${entity}:${id}`] = sequence;
  const table = getTable(replica, entity);
  // A conversation shares its contact's ID, so it can exist again after its deletion.
  if ((table[id]?.sequence ?? 0) <= sequence) Reflect.deleteProperty(table, id);
  if (replacedById !== null && replica.replacements[id] === undefined) {
    mergeTimelines(replica, id, replacedById);
  }
}
