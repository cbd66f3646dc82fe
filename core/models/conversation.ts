import * as v from 'valibot';
import { directionSchema, itemKindSchema, itemStatusSchema } from './item';

const INBOX_FILTERS = [
  'all',
  'unread',
  'needs_reply',
  'calls',
  'texts',
  'email',
  'snoozed',
  'blocked',
] as const;

export const inboxFilterSchema = v.picklist(
  INBOX_FILTERS,
  `The filter must be one of: ${INBOX_FILTERS.join(', ')}.`,
);

export const conversationSchema = v.object({
  /** Equal to contactId: a contact has at most one conversation. */
  id: v.string(),
  workspaceId: v.string(),
  contactId: v.string(),
  sequence: v.number(),
  lastActivityAt: v.string(),
  unreadCount: v.number(),
  /** `snippet` and the `lastItem` fields describe the newest item, auto-replies and notes aside. */
  snippet: v.string(),
  lastItemKind: itemKindSchema,
  lastItemDirection: directionSchema,
  lastItemStatus: itemStatusSchema,
  hasCalls: v.boolean(),
  hasTexts: v.boolean(),
  hasEmails: v.boolean(),
  /** When the oldest unanswered item arrived, or null if no reply is needed. */
  waitingSince: v.nullable(v.string()),
  /** The server clears it when the time passes or the customer writes again. */
  snoozedUntil: v.nullable(v.string()),
  assigneeId: v.nullable(v.string()),
  isUrgent: v.boolean(),
  isBlocked: v.boolean(),
  /** Another contact's phone or email that this contact mentioned: a merge suggestion. */
  suggestedAddress: v.nullable(v.string()),
});

export type Conversation = v.InferOutput<typeof conversationSchema>;
export type InboxFilter = v.InferOutput<typeof inboxFilterSchema>;
