import type { Item } from '../models/item';
import { removeEmailDecoration } from './email-decoration';
import { toSingleLine } from './storable-text';

export const SNIPPET_LENGTH = 140;

export function describeCall({ direction, status }: Pick<Item, 'direction' | 'status'>): string {
  if (direction === 'in') return status === 'answered' ? 'Incoming call' : 'Missed call';
  return status === 'answered' ? 'Outgoing call' : 'Outgoing call, not answered';
}

/** Returns the transcript, or the user-facing reason why there is none. */
export function describeTranscript(item: Pick<Item, 'transcript' | 'transcriptStatus'>): string {
  if (item.transcript) return item.transcript;
  if (item.transcriptStatus === 'pending') return 'Transcribing voicemail…';
  return item.transcriptStatus === 'done' ? 'No speech detected' : 'Transcript unavailable';
}

function describeAttachments(attachments: Item['attachments']): string {
  const [first] = attachments;
  if (!first) return 'No message';
  const areImages = attachments.every(({ contentType }) => contentType.startsWith('image/'));
  if (attachments.length === 1) return areImages ? 'Photo' : first.name;
  return `${attachments.length} ${areImages ? 'photos' : 'attachments'}`;
}

export function getItemText(item: Item): string {
  if (item.kind === 'call') return describeCall(item);
  if (item.kind === 'voicemail') return describeTranscript(item);
  const body = item.kind === 'email' ? removeEmailDecoration(item.body ?? '') : item.body;
  const parts = [item.subject, body].filter((part) => part?.trim());
  return parts.join(' – ') || describeAttachments(item.attachments);
}

export function getItemSnippet(item: Item): string {
  return toSingleLine(getItemText(item), SNIPPET_LENGTH);
}
