import * as v from 'valibot';
import { emptySchema, idSchema, searchQuerySchema } from '../fields/common';
import { contactSchema } from '../models/contact';
import { conversationSchema, inboxFilterSchema } from '../models/conversation';
import { itemSchema } from '../models/item';
import type { RouteTable } from './route';

const conversationPageSchema = v.object({
  conversations: v.array(conversationSchema),
  contacts: v.array(contactSchema),
  /** For a search, an excerpt of the newest matching item, by conversation ID. */
  excerpts: v.record(v.string(), v.string()),
  nextCursor: v.nullable(v.string()),
});

const itemPageSchema = v.object({
  contact: contactSchema,
  /** Null for a contact that has no items yet. */
  conversation: v.nullable(conversationSchema),
  /** Oldest first within the page. The first page is the newest, and nextCursor leads to older. */
  items: v.array(itemSchema),
  nextCursor: v.nullable(v.string()),
});

export type ConversationPage = v.InferOutput<typeof conversationPageSchema>;
export type ItemPage = v.InferOutput<typeof itemPageSchema>;

export const inboxRoutes = {
  listConversations: {
    method: 'GET',
    path: '/v1/conversations',
    summary: 'List or search conversations, newest first',
    access: 'member',
    input: v.object({
      filter: v.optional(inboxFilterSchema, 'all'),
      q: v.optional(searchQuerySchema),
      cursor: v.optional(v.string()),
    }),
    output: conversationPageSchema,
  },
  listItems: {
    method: 'GET',
    path: '/v1/conversations/:id/items',
    summary: 'Get a page of a timeline',
    access: 'member',
    input: v.object({ id: idSchema, cursor: v.optional(v.string()) }),
    output: itemPageSchema,
  },
  markConversationRead: {
    method: 'POST',
    path: '/v1/conversations/:id/read',
    summary: 'Clear the unread count, unless an item arrived after `sequence`',
    access: 'member',
    allowedWhenCanceled: true,
    input: v.object({ id: idSchema, sequence: v.optional(v.pipe(v.number(), v.safeInteger())) }),
    output: conversationSchema,
  },
  retryItem: {
    method: 'POST',
    path: '/v1/items/:id/retry',
    summary: 'Queue a failed text or email again',
    access: 'member',
    input: v.object({ id: idSchema }),
    output: itemSchema,
  },
  cancelItem: {
    method: 'DELETE',
    path: '/v1/items/:id',
    summary: 'Delete a scheduled or failed text or email',
    access: 'member',
    input: v.object({ id: idSchema }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
