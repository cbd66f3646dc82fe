import { apiContract } from '@inbox/core/contract/api-contract';
import { findAttachmentSizeError } from '@inbox/core/rules/attachment-limits';
import * as v from 'valibot';
import type { Draft, DraftChannel, OutgoingMessage } from '../../../data';

// The route schemas require an item ID, which the outbox assigns later.
const PLACEHOLDER_ID = '00000000-0000-4000-8000-000000000000';

/** `error` is a user-facing sentence. */
export type BuildResult = { message: OutgoingMessage } | { error: string };

interface SendOptions {
  conversationId: string | undefined;
  sendAt?: string;
}

function buildNote({ body }: Draft, { conversationId }: SendOptions): BuildResult {
  const input = { id: PLACEHOLDER_ID, conversationId, body };
  const result = v.safeParse(apiContract.addNote.input, input);
  if (!result.success) return { error: result.issues[0].message };
  const { id, ...fields } = result.output;
  return { message: { kind: 'note', ...fields } };
}

/** Applies the server's input rules to a draft, so that an invalid one never leaves the composer. */
export function buildMessage(
  channel: DraftChannel,
  draft: Draft,
  options: SendOptions,
): BuildResult {
  if (channel === 'note') return buildNote(draft, options);

  const { attachments } = draft;
  const route = channel === 'sms' ? apiContract.sendText : apiContract.sendEmail;
  const result = v.safeParse(route.input, {
    ...draft,
    id: PLACEHOLDER_ID,
    attachmentIds: attachments.map((attachment) => attachment.id),
    sendAt: options.sendAt,
  });
  if (!result.success) return { error: result.issues[0].message };
  const sizeError = findAttachmentSizeError(channel, attachments);
  if (sizeError) return { error: sizeError };

  const { id, attachmentIds, ...fields } = result.output;
  return { message: { kind: channel, ...fields, attachments } };
}
