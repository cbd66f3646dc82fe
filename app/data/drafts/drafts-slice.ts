import { attachmentSchema } from '@inbox/core/models/item';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { localDataReset } from '../session/local-data-slice';

const draftSchema = v.object({
  body: v.string(),
  subject: v.string(),
  attachments: v.array(attachmentSchema),
  cc: v.array(v.string()),
  to: v.optional(v.string()),
  from: v.optional(v.string()),
  replyToItemId: v.optional(v.string()),
});

export const draftEntrySchema = v.object({
  /** A conversation ID, an address that has no conversation yet, or a screen's own name. */
  key: v.string(),
  /** Each channel has its own draft, so that a private note never becomes a text. */
  channel: v.picklist(['sms', 'email', 'note']),
  draft: draftSchema,
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type DraftEntry = v.InferOutput<typeof draftEntrySchema>;
export type DraftChannel = DraftEntry['channel'];
type DraftId = Omit<DraftEntry, 'draft'>;

export const EMPTY_DRAFT: Draft = { body: '', subject: '', attachments: [], cc: [] };

export function hasDraftContent({ body, subject, attachments }: Draft): boolean {
  return body.trim() !== '' || subject.trim() !== '' || attachments.length > 0;
}

export function findDraft(entries: DraftEntry[], { key, channel }: DraftId): Draft | undefined {
  return entries.find((entry) => entry.key === key && entry.channel === channel)?.draft;
}

function removeDraft(entries: DraftEntry[], { key, channel }: DraftId): DraftEntry[] {
  return entries.filter((entry) => entry.key !== key || entry.channel !== channel);
}

function saveDraft(entries: DraftEntry[], entry: DraftEntry): DraftEntry[] {
  const otherEntries = removeDraft(entries, entry);
  const values: (string | unknown[] | undefined)[] = Object.values(entry.draft);
  return values.some((value) => value?.length) ? [entry, ...otherEntries] : otherEntries;
}

function joinDrafts(first: Draft, second: Draft): Draft {
  return {
    ...first,
    subject: first.subject || second.subject,
    body: [first.body, second.body].filter(Boolean).join('\n\n'),
    attachments: [...first.attachments, ...second.attachments],
  };
}

/** Most recently edited first. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: [] as DraftEntry[],
  reducers: {
    draftChanged(entries, { payload }: PayloadAction<DraftId & { changes: Partial<Draft> }>) {
      const { changes, ...id } = payload;
      const draft = { ...(findDraft(entries, id) ?? EMPTY_DRAFT), ...changes };
      return saveDraft(entries, { ...id, draft });
    },
    draftCleared: (entries, { payload: id }: PayloadAction<DraftId>) => removeDraft(entries, id),
    draftMoved(entries, { payload }: PayloadAction<DraftId & { newKey: string }>) {
      const movedDraft = findDraft(entries, payload);
      if (!movedDraft) return entries;
      const newId = { key: payload.newKey, channel: payload.channel };
      const existingDraft = findDraft(entries, newId);
      const draft = existingDraft ? joinDrafts(existingDraft, movedDraft) : movedDraft;
      return saveDraft(removeDraft(entries, payload), { ...newId, draft });
    },
  },
  extraReducers(builder) {
    builder.addCase(localDataReset, () => []);
  },
});

export const { draftChanged, draftCleared, draftMoved } = draftsSlice.actions;
