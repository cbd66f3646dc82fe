import { attachmentSchema } from '@inbox/core/models/item';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { localDataReset } from '../session/local-data-slice';

const addressedFields = {
  /** An E.164 number or a lower-case email address. */
  to: v.string(),
  body: v.string(),
  /** Results of `importAttachment`. */
  attachments: v.optional(v.array(attachmentSchema)),
  sendAt: v.optional(v.string()),
};

const outgoingMessageSchema = v.variant('kind', [
  v.object({ kind: v.literal('sms'), ...addressedFields }),
  v.object({
    kind: v.literal('email'),
    ...addressedFields,
    subject: v.optional(v.string()),
    cc: v.optional(v.array(v.string())),
    from: v.optional(v.string()),
    replyToItemId: v.optional(v.string()),
  }),
  v.object({ kind: v.literal('note'), conversationId: v.string(), body: v.string() }),
]);

export const outboxEntrySchema = v.object({
  /** Becomes the item's ID, which makes the request idempotent. */
  id: v.string(),
  createdAt: v.string(),
  message: outgoingMessageSchema,
  /** Set while the entry waits for the user to retry or cancel it. */
  failureReason: v.nullable(v.string()),
});

export type OutgoingMessage = v.InferOutput<typeof outgoingMessageSchema>;
export type OutboxEntry = v.InferOutput<typeof outboxEntrySchema>;

/** The messages that the server has not accepted yet, oldest first. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: {
    entryQueued(entries, { payload: entry }: PayloadAction<OutboxEntry>) {
      entries.push(entry);
    },
    entryFailed(entries, { payload }: PayloadAction<{ id: string; reason: string }>) {
      const entry = entries.find(({ id }) => id === payload.id);
      if (entry) entry.failureReason = payload.reason;
    },
    entryRetried(entries, { payload: entryId }: PayloadAction<string>) {
      const entry = entries.find(({ id }) => id === entryId);
      if (entry) entry.failureReason = null;
    },
    entryRemoved: (entries, { payload: entryId }: PayloadAction<string>) =>
      entries.filter(({ id }) => id !== entryId),
  },
  extraReducers(builder) {
    builder.addCase(localDataReset, () => []);
  },
});

export const { entryQueued, entryFailed, entryRetried, entryRemoved } = outboxSlice.actions;
