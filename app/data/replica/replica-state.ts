import { businessSchema } from '@inbox/core/models/business';
import { contactSchema } from '@inbox/core/models/contact';
import { conversationSchema, type InboxFilter } from '@inbox/core/models/conversation';
import { itemSchema } from '@inbox/core/models/item';
import * as v from 'valibot';
import { coverageSchema, getWiderCoverage, type Coverage } from './coverage';

export const replicaSchema = v.object({
  /** The `since` of the next request to the change feed, or null before the first snapshot. */
  cursor: v.nullable(v.number()),
  /** The server history that `cursor` belongs to. */
  historyId: v.optional(v.string()),
  /** Incremented by snapshots and merges, which invalidate the pages that are in flight. */
  generation: v.number(),
  business: v.nullable(businessSchema),
  conversations: v.record(v.string(), conversationSchema),
  contacts: v.record(v.string(), contactSchema),
  items: v.record(v.string(), itemSchema),
  /** The sequence of each deletion, by "entity:id". */
  deletions: v.record(v.string(), v.number()),
  /** The surviving contact's ID, by the ID of the contact that was merged into it. */
  replacements: v.record(v.string(), v.string()),
  /** By inbox filter. */
  listCoverage: v.record(v.string(), coverageSchema),
  /** By conversation ID. */
  timelineCoverage: v.record(v.string(), coverageSchema),
});

export type Replica = v.InferOutput<typeof replicaSchema>;

export function createEmptyReplica(generation = 0): Replica {
  return {
    cursor: null,
    generation,
    business: null,
    conversations: {},
    contacts: {},
    items: {},
    deletions: {},
    replacements: {},
    listCoverage: {},
    timelineCoverage: {},
  };
}

/** Follows merges from a contact or conversation ID to the ID that survived them. */
export function resolveContactId(replica: Pick<Replica, 'replacements'>, id: string): string {
  const replacementId = replica.replacements[id];
  return replacementId === undefined ? id : resolveContactId(replica, replacementId);
}

export function getListCoverage(
  { listCoverage }: Pick<Replica, 'listCoverage'>,
  filter: InboxFilter,
): Coverage | undefined {
  const isSubsetOfAll = filter !== 'snoozed' && filter !== 'blocked';
  return getWiderCoverage(listCoverage[filter], isSubsetOfAll ? listCoverage.all : undefined);
}
