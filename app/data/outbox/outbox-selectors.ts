import type { Business } from '@inbox/core/models/business';
import { ITEM_DEFAULTS, type Attachment, type Item } from '@inbox/core/models/item';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { AppState } from '../create-store';
import { selectContactsByAddress } from '../replica/replica-selectors';
import { resolveContactId } from '../replica/replica-state';
import type { OutboxEntry, OutgoingMessage } from './outbox-slice';

export function getAttachments(message: OutgoingMessage): Attachment[] {
  return message.kind === 'note' ? [] : (message.attachments ?? []);
}

export function selectOutboxEntry(state: AppState, id: string): OutboxEntry | undefined {
  return state.outbox.find((entry) => entry.id === id);
}

function getChannelFields(
  message: OutgoingMessage,
  business: Business,
): Pick<Item, 'fromAddr' | 'toAddr'> & Partial<Item> {
  if (message.kind === 'note') return { fromAddr: '', toAddr: '' };
  const fields = { toAddr: message.to, sendAt: message.sendAt ?? null };
  if (message.kind === 'sms') return { ...fields, fromAddr: business.number };
  return {
    ...fields,
    fromAddr: message.from ?? business.address,
    subject: message.subject ?? null,
    email: {
      fromName: business.workspace.name,
      replyTo: null,
      to: [message.to],
      cc: message.cc ?? [],
      hasHtml: false,
      isAutomatic: false,
      mayBeForged: false,
      rawFileId: null,
    },
  };
}

// Memoized so that an unchanged entry keeps its item's identity, and its row does not re-render.
const toOptimisticItem = weakMapMemoize(
  (
    { id, createdAt, message, failureReason }: OutboxEntry,
    business: Business,
    conversationId: string,
    memberId: string | null,
  ): Item => ({
    ...ITEM_DEFAULTS,
    id,
    conversationId,
    sequence: 0,
    kind: message.kind,
    direction: 'out',
    occurredAt: createdAt,
    status: failureReason === null ? 'queued' : 'failed',
    failureReason,
    body: message.body,
    attachments: getAttachments(message),
    handledByMemberId: memberId,
    ...getChannelFields(message, business),
  }),
);

/**
 * The entries that the replica does not hold yet, as items. `conversationId` is empty if no cached
 * contact has the recipient's address.
 */
export const selectOutboxItems = createSelector(
  [
    (state: AppState) => state.outbox,
    (state: AppState) => state.replica,
    (state: AppState) => state.localData.memberId,
    selectContactsByAddress,
  ],
  (entries, replica, memberId, contactsByAddress): Item[] => {
    const { business, items } = replica;
    if (!business) return [];
    function getConversationId({ message }: OutboxEntry): string {
      if (message.kind === 'note') return resolveContactId(replica, message.conversationId);
      // A reply stays in its conversation even if it goes to a different Reply-To address.
      const repliedItem = message.kind === 'email' ? items[message.replyToItemId ?? ''] : undefined;
      return repliedItem?.conversationId ?? contactsByAddress.get(message.to)?.id ?? '';
    }
    return entries
      .filter((entry) => !items[entry.id])
      .map((entry) => toOptimisticItem(entry, business, getConversationId(entry), memberId));
  },
);
