import * as v from 'valibot';
import { createLineSchema, createTextSchema, emptySchema, idSchema } from '../fields/common';
import { LIMITS } from '../limits';
import { savedReplySchema } from '../models/business';
import type { RouteTable } from './route';

/** Every device holds all of a workspace's saved replies, in the Business document. */
export const MAX_SAVED_REPLY_COUNT = 100;

export const savedReplyContentSchema = v.object({
  title: v.pipe(
    createLineSchema('A title', LIMITS.savedReplyTitleLength),
    v.nonEmpty('Give the reply a title.'),
  ),
  body: v.pipe(
    createTextSchema('A saved reply', LIMITS.savedReplyBodyLength),
    v.nonEmpty('Write the reply.'),
  ),
});

/** A zero-based index. One past the end of the list means the end. */
const positionSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const savedReplyListSchema = v.object({ savedReplies: v.array(savedReplySchema) });

export const savedReplyRoutes = {
  listSavedReplies: {
    method: 'GET',
    path: '/v1/saved-replies',
    summary: 'List the saved replies in order',
    access: 'member',
    input: emptySchema,
    output: savedReplyListSchema,
  },
  putSavedReply: {
    method: 'PUT',
    path: '/v1/saved-replies/:id',
    summary: 'Create or edit a saved reply; a new one goes last unless `position` is set',
    access: 'member',
    input: v.object({
      id: idSchema,
      ...savedReplyContentSchema.entries,
      position: v.optional(positionSchema),
    }),
    output: savedReplyListSchema,
  },
  moveSavedReply: {
    method: 'PUT',
    path: '/v1/saved-replies/:id/position',
    summary: 'Move a saved reply to a zero-based position',
    access: 'member',
    input: v.object({ id: idSchema, position: positionSchema }),
    output: savedReplyListSchema,
  },
  deleteSavedReply: {
    method: 'DELETE',
    path: '/v1/saved-replies/:id',
    summary: 'Delete a saved reply',
    access: 'member',
    input: v.object({ id: idSchema }),
    output: savedReplyListSchema,
  },
} as const satisfies RouteTable;
