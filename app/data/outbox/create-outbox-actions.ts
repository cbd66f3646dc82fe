import type { Attachment } from '@inbox/core/models/item';
import { api, UNTRACKED } from '../api/api';
import { toApiError } from '../api/api-error';
import { importAttachment, type PickedFile } from '../files/local-files';
import type { RuntimeContext } from '../runtime-context';
import type { OutboxSender } from './create-outbox-sender';
import { selectOutboxEntry } from './outbox-selectors';
import { entryQueued, entryRetried, type OutboxEntry, type OutgoingMessage } from './outbox-slice';

export interface OutboxActions {
  /** Saves the message to storage before it returns the new item's ID. */
  sendMessage: (message: OutgoingMessage) => string;
  /** Resolves to false, after showing a toast, if the item could not be queued again. */
  retryMessage: (itemId: string) => Promise<boolean>;
  /** Resolves to false, after showing a toast, if the item could not be cancelled. */
  cancelMessage: (itemId: string) => Promise<boolean>;
  /** Copies the file to durable storage, where it stays while a draft or a message refers to it. */
  importAttachment: (file: PickedFile) => Promise<Attachment>;
}

export function createOutboxActions(
  { store, platform }: RuntimeContext,
  sender: OutboxSender,
): OutboxActions {
  function findLocalEntry(itemId: string): OutboxEntry | undefined {
    const state = store.getState();
    return state.replica.items[itemId] ? undefined : selectOutboxEntry(state, itemId);
  }

  async function updateServerItem(
    routeName: 'retryItem' | 'cancelItem',
    id: string,
    failureTitle: string,
  ): Promise<boolean> {
    const request =
      routeName === 'retryItem'
        ? store.dispatch(api.endpoints.retryItem.initiate({ id }, UNTRACKED))
        : store.dispatch(api.endpoints.cancelItem.initiate({ id }, UNTRACKED));
    const { error } = await request;
    if (!error) return true;
    platform.showToast({
      preset: 'error',
      title: failureTitle,
      message: toApiError(error).message,
    });
    return false;
  }

  return {
    sendMessage(message) {
      const id = platform.createId();
      const createdAt = new Date().toISOString();
      store.dispatch(entryQueued({ id, createdAt, message, failureReason: null }));
      return id;
    },
    async retryMessage(itemId) {
      if (!findLocalEntry(itemId)) return updateServerItem('retryItem', itemId, 'Couldn’t retry');
      store.dispatch(entryRetried(itemId));
      return true;
    },
    async cancelMessage(itemId) {
      const title = 'Couldn’t cancel';
      const entry = findLocalEntry(itemId);
      if (!entry) return updateServerItem('cancelItem', itemId, title);
      if (sender.isSubmitting(itemId)) {
        platform.showToast({ preset: 'error', title, message: 'It’s already being sent.' });
        return false;
      }
      await sender.removeEntry(entry);
      return true;
    },
    importAttachment: (file) => importAttachment(platform, file),
  };
}
