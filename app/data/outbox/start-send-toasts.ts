import type { Item, ItemStatus } from '@inbox/core/models/item';
import type { Unsubscribe } from '../../providers/lane';
import { observeState } from '../observe-state';
import type { Toast } from '../platform/platform';
import type { RuntimeContext } from '../runtime-context';
import { selectOutboxEntry } from './outbox-selectors';

function getStatusToast(item: Item, previousStatus: ItemStatus): Toast | null {
  const noun = item.kind === 'email' ? 'Email' : 'Text';
  if (item.status === 'failed' && previousStatus !== 'failed') {
    return { preset: 'error', title: `${noun} failed`, message: item.failureReason ?? undefined };
  }
  const isSent = item.status === 'sent' || item.status === 'delivered';
  return isSent && previousStatus === 'queued' ? { preset: 'done', title: `${noun} sent` } : null;
}

/** Shows a toast when the server sends or fails a message that this member wrote. */
export function startSendToasts({ store, platform }: RuntimeContext): Unsubscribe {
  return observeState(
    store,
    (state) => state.replica.items,
    (items, previousItems) => {
      const state = store.getState();
      for (const item of Object.values(items)) {
        const isMessage = item.kind === 'sms' || item.kind === 'email';
        if (!isMessage || item.handledByMemberId !== state.localData.memberId) continue;
        const previousStatus =
          previousItems[item.id]?.status ?? (selectOutboxEntry(state, item.id) && 'queued');
        const toast = previousStatus && getStatusToast(item, previousStatus);
        if (toast) platform.showToast(toast);
      }
    },
  );
}
