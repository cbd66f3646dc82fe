import type { Conversation, InboxFilter } from '@inbox/core/models/conversation';
import type { Item } from '@inbox/core/models/item';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ConversationTarget } from '../../navigation/routes';

export interface InboxEntry {
  /** Empty for a queued first message to an address that has no contact yet. */
  conversationId: string;
  unsentItem?: Item;
  excerpt?: string;
}

export function getEntryTarget({ conversationId, unsentItem }: InboxEntry): ConversationTarget {
  return conversationId === '' && unsentItem ? { address: unsentItem.toAddr } : { conversationId };
}

export function getTargetKey(target: ConversationTarget): string {
  return 'address' in target ? target.address : target.conversationId;
}

export function getEntryKey(entry: InboxEntry): string {
  return getTargetKey(getEntryTarget(entry));
}

// Memoized, because the list re-renders the cell of every entry whose identity changes.
const createEntry = weakMapMemoize(({ id }: Conversation): InboxEntry => ({ conversationId: id }));

function matchesChannelFilter(item: Item, filter: InboxFilter): boolean {
  return filter === 'all' || filter === (item.kind === 'sms' ? 'texts' : 'email');
}

/** Recipients with a message in the outbox come first, where they will be once it is sent. */
export function listInboxEntries(
  conversations: Conversation[],
  outboxItems: Item[],
  filter: InboxFilter,
): InboxEntry[] {
  const entriesByKey = new Map<string, InboxEntry>();
  const newestMessages = outboxItems.filter((item) => item.kind !== 'note').reverse();
  for (const unsentItem of newestMessages) {
    const entry = { conversationId: unsentItem.conversationId, unsentItem };
    const isListed =
      matchesChannelFilter(unsentItem, filter) ||
      conversations.some(({ id }) => id === entry.conversationId);
    // A failed message takes precedence over a newer queued one, because it needs the user.
    const isPreferred = !entriesByKey.has(getEntryKey(entry)) || unsentItem.status === 'failed';
    if (isListed && isPreferred) entriesByKey.set(getEntryKey(entry), entry);
  }
  for (const conversation of conversations) {
    const { id } = conversation;
    if (!entriesByKey.has(id)) entriesByKey.set(id, createEntry(conversation));
  }
  return [...entriesByKey.values()];
}
