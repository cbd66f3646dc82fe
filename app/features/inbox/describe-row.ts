import type { Member } from '@inbox/core/models/business';
import type { Contact } from '@inbox/core/models/contact';
import type { Conversation } from '@inbox/core/models/conversation';
import type { Item, ItemKind } from '@inbox/core/models/item';
import { formatAddress, getContactName } from '@inbox/core/rules/contact-names';
import { getItemSnippet, SNIPPET_LENGTH } from '@inbox/core/rules/snippets';
import { toSingleLine } from '@inbox/core/rules/storable-text';
import type { Draft } from '../../data';
import type { ColorName, IconName } from '../../ui';
import { formatActivityTime, formatFutureTime, formatWaitingTime } from './format-times';

interface Label {
  text: string;
  color: ColorName;
}

interface IconLabel extends Label {
  icon: IconName;
}

export interface RowSource {
  /** Undefined for a first message to an address, until the server has accepted it. */
  conversation?: Conversation;
  contact?: Contact;
  /** The conversation's message that is still in the outbox. */
  unsentItem?: Item;
  draft?: Draft;
  /** The text that matched a search. */
  excerpt?: string;
  members: Member[];
  currentMemberId: string;
  /** Null if the last reply is not cached. */
  lastReplierId: string | null;
  now: number;
}

export interface RowDescription {
  name: string;
  time: string;
  isUnread: boolean;
  channel: IconLabel;
  prefix?: Label;
  snippet: string;
  tags: IconLabel[];
}

const CHANNELS: Record<ItemKind, Omit<IconLabel, 'color'>> = {
  call: { text: 'Call', icon: 'call' },
  voicemail: { text: 'Voicemail', icon: 'recording-outline' },
  sms: { text: 'Text', icon: 'chatbubble' },
  email: { text: 'Email', icon: 'mail' },
  note: { text: 'Note', icon: 'lock-closed' },
};

const PREFIXES = {
  failed: { text: 'Not sent:', color: 'danger' },
  queued: { text: 'Queued:', color: 'warning' },
  draft: { text: 'Draft:', color: 'accent' },
} satisfies Record<string, Label>;

function getAuthorPrefix({ members, currentMemberId, lastReplierId }: RowSource): Label {
  const isOwnReply = members.length === 1 || lastReplierId === currentMemberId;
  const firstName = members.find(({ id }) => id === lastReplierId)?.displayName.split(' ')[0];
  return { text: isOwnReply ? 'You:' : `${firstName ?? 'Sent'}:`, color: 'secondaryText' };
}

function getPreview(source: RowSource): Pick<RowDescription, 'prefix' | 'snippet'> {
  const { conversation, unsentItem, draft, excerpt } = source;
  if (excerpt !== undefined) return { snippet: excerpt };

  const snippet = unsentItem ? getItemSnippet(unsentItem) : (conversation?.snippet ?? '');
  const status = unsentItem?.status ?? conversation?.lastItemStatus;
  const isCall = !unsentItem && conversation?.lastItemKind === 'call';
  if (status === 'failed' && !isCall) return { prefix: PREFIXES.failed, snippet };
  if (draft) {
    const draftText = draft.body.trim() || draft.subject.trim() || 'Attachment';
    return { prefix: PREFIXES.draft, snippet: toSingleLine(draftText, SNIPPET_LENGTH) };
  }
  if (unsentItem) return { prefix: PREFIXES.queued, snippet };
  const isOutbound = conversation?.lastItemDirection === 'out' && !isCall;
  return { prefix: isOutbound ? getAuthorPrefix(source) : undefined, snippet };
}

function getChannel({ conversation, unsentItem }: RowSource): IconLabel {
  const kind = unsentItem?.kind ?? conversation?.lastItemKind ?? 'sms';
  const isMissedCall =
    kind === 'call' &&
    conversation?.lastItemDirection === 'in' &&
    conversation.lastItemStatus === 'missed';
  return {
    ...CHANNELS[kind],
    color: isMissedCall || kind === 'voicemail' ? 'danger' : 'secondaryText',
  };
}

function listTags({ conversation, members, currentMemberId, now }: RowSource): IconLabel[] {
  const tags: IconLabel[] = [];
  if (conversation?.isUrgent) tags.push({ text: 'Urgent', icon: 'alert-circle', color: 'danger' });
  if (conversation?.snoozedUntil) {
    const text = `Snoozed until ${formatFutureTime(conversation.snoozedUntil, now)}`;
    tags.push({ text, icon: 'alarm-outline', color: 'secondaryText' });
  } else if (conversation?.waitingSince) {
    const text = formatWaitingTime(conversation.waitingSince, now);
    tags.push({ text, icon: 'time-outline', color: 'warning' });
  }
  const assignee = members.find(({ id }) => id === conversation?.assigneeId);
  if (assignee?.status === 'active') {
    tags.push({
      text: `Assigned to ${assignee.id === currentMemberId ? 'you' : assignee.displayName}`,
      icon: 'person-outline',
      color: 'secondaryText',
    });
  }
  return tags;
}

export function describeRow(source: RowSource): RowDescription {
  const { conversation, contact, unsentItem, now } = source;
  const activityAt = unsentItem?.occurredAt ?? conversation?.lastActivityAt;
  return {
    name: contact ? getContactName(contact) : formatAddress(unsentItem?.toAddr ?? ''),
    time: activityAt ? formatActivityTime(activityAt, now) : '',
    isUnread: Boolean(conversation?.unreadCount),
    channel: getChannel(source),
    ...getPreview(source),
    tags: listTags(source),
  };
}

/**
 * For example "Unread, Dana Lee, 9:41 AM, Are you open Saturday?, Waiting 5 min, Text". The visible
 * text stays together and in order, so that voice control can match it (WCAG 2.5.3).
 */
export function getAccessibilityLabel(row: RowDescription): string {
  const preview = row.prefix ? `${row.prefix.text} ${row.snippet}` : row.snippet;
  const parts = [row.name, row.time, preview, ...row.tags.map((tag) => tag.text), row.channel.text];
  return (row.isUnread ? ['Unread', ...parts] : parts).join(', ');
}
