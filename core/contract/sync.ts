import * as v from 'valibot';
import { businessSchema } from '../models/business';
import { contactSchema } from '../models/contact';
import { conversationSchema, type InboxFilter } from '../models/conversation';
import { itemSchema } from '../models/item';
import type { RouteTable } from './route';

/** "unread" and "needs_reply" are included so that the app's badges count old conversations too. */
export const SNAPSHOT_FILTERS: InboxFilter[] = ['all', 'unread', 'needs_reply', 'snoozed'];

/** A snapshot holds this many conversations of each of those filters, and this many newest items. */
export const SNAPSHOT_CONVERSATION_COUNT = 100;
export const SNAPSHOT_ITEM_COUNT = 500;

const tombstoneSchema = v.object({
  entity: v.picklist(['contact', 'conversation', 'item']),
  id: v.string(),
  sequence: v.number(),
  /** After a merge, the ID of the surviving contact and conversation. */
  replacedById: v.nullable(v.string()),
});

const changesSchema = v.object({
  /** The value to pass as `since` next time. */
  sequence: v.number(),
  /** Sequences are comparable only within one history. A restore from backup begins another. */
  historyId: v.string(),
  /** The rows are the newest part of the workspace and replace everything older in the replica. */
  isSnapshot: v.boolean(),
  /** Null if unchanged. */
  business: v.nullable(businessSchema),
  conversations: v.array(conversationSchema),
  /** The changed contacts, and the contact of every row in `conversations`. */
  contacts: v.array(contactSchema),
  items: v.array(itemSchema),
  /** In a snapshot, only those of the contacts that were merged after `since`. */
  tombstones: v.array(tombstoneSchema),
});

export type Tombstone = v.InferOutput<typeof tombstoneSchema>;
export type Changes = v.InferOutput<typeof changesSchema>;

const INVALID_SEQUENCE = '"since" must be a non-negative integer.';

export const syncRoutes = {
  getChanges: {
    method: 'GET',
    path: '/v1/changes',
    summary: 'Get the rows changed after a sequence, or a snapshot without one or when far behind',
    access: 'member',
    input: v.object({
      since: v.optional(
        v.pipe(
          v.union([v.string(), v.number()]),
          v.transform(Number),
          v.safeInteger(INVALID_SEQUENCE),
          v.minValue(0, INVALID_SEQUENCE),
        ),
      ),
      /** The history that `since` belongs to. If it is not the current one, the result is a snapshot. */
      historyId: v.optional(v.string()),
    }),
    output: changesSchema,
  },
} as const satisfies RouteTable;
