import * as v from 'valibot';
import { createTextSchema, idSchema, timestampSchema } from '../fields/common';
import { LIMITS } from '../limits';
import { conversationSchema } from '../models/conversation';
import { itemSchema } from '../models/item';
import type { RouteTable } from './route';

/** A device sends `{conversationId}` while its user types; the server adds memberId and relays. */
export const TYPING_LANE = 'typing';
export const typingRequestSchema = v.object({ conversationId: idSchema });
export const typingEventSchema = v.object({ conversationId: v.string(), memberId: v.string() });

export const triageRoutes = {
  updateConversation: {
    method: 'PATCH',
    path: '/v1/conversations/:id',
    summary: 'Mark done or unread, snooze or assign; sending the previous values undoes it',
    access: 'member',
    input: v.object({
      id: idSchema,
      unreadCount: v.optional(
        v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(1_000_000)),
      ),
      waitingSince: v.nullish(timestampSchema),
      snoozedUntil: v.nullish(timestampSchema),
      assigneeId: v.nullish(idSchema),
      isUrgent: v.optional(v.boolean()),
    }),
    output: conversationSchema,
  },
  addNote: {
    method: 'PUT',
    path: '/v1/notes/:id',
    summary: 'Add a private note to a timeline; idempotent by ID',
    access: 'member',
    input: v.object({
      id: idSchema,
      conversationId: idSchema,
      body: v.pipe(
        createTextSchema('A note', LIMITS.noteLength),
        v.nonEmpty('Write a note first.'),
      ),
    }),
    output: itemSchema,
  },
} as const satisfies RouteTable;
