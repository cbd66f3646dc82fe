import { combineUnsubscribes } from '../../providers/combine-unsubscribes';
import type { Unsubscribe } from '../../providers/lane';
import { OFFLINE_ERROR, toApiError, type ApiError } from '../api/api-error';
import type { RequestQueue } from '../background/request-queue';
import type { AppState } from '../create-store';
import { deleteFilesIfUnused, uploadAttachment } from '../files/local-files';
import { observeState } from '../observe-state';
import { rowsReceived } from '../replica/replica-slice';
import type { RuntimeContext } from '../runtime-context';
import { selectSessionStatus } from '../session/session-selectors';
import { createSerialTask } from '../sync/create-serial-task';
import { getAttachments, selectOutboxEntry } from './outbox-selectors';
import { entryFailed, entryRemoved, type OutboxEntry } from './outbox-slice';
import { submitEntry } from './submit-entry';

/** After this many 5xx responses an entry fails, so that it cannot block the queue for good. */
const MAX_SERVER_ERROR_COUNT = 5;

export interface OutboxSender extends RequestQueue {
  /** Whether the request that creates the entry's item is in flight or has succeeded. */
  isSubmitting: (entryId: string) => boolean;
  removeEntry: (entry: OutboxEntry) => Promise<void>;
  start: () => Unsubscribe;
}

/** Without a session, entries wait for the next sign-in. */
function selectOldestQueuedEntry({ session, outbox }: AppState): OutboxEntry | undefined {
  return session.token ? outbox.find((entry) => entry.failureReason === null) : undefined;
}

function selectNextEntry(state: AppState): OutboxEntry | undefined {
  const canSend = state.device.isOnline && selectSessionStatus(state) === 'signedIn';
  return canSend ? selectOldestQueuedEntry(state) : undefined;
}

/** Sends the outbox's entries one at a time, oldest first, whenever the server is reachable. */
export function createOutboxSender(
  context: RuntimeContext,
  pullChanges: () => Promise<void>,
): OutboxSender {
  const { store, platform } = context;
  const serverErrorCounts = new WeakMap<OutboxEntry, number>();
  let submittingEntryId: string | null = null;
  const getNextEntry = (): OutboxEntry | undefined => selectNextEntry(store.getState());
  const hasItem = ({ id }: OutboxEntry): boolean => id in store.getState().replica.items;
  const isCancelled = ({ id }: OutboxEntry): boolean => !selectOutboxEntry(store.getState(), id);

  function removeEntry({ id, message }: OutboxEntry): Promise<void> {
    store.dispatch(entryRemoved(id));
    const fileIds = getAttachments(message).map((attachment) => attachment.id);
    return deleteFilesIfUnused(context, fileIds);
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    for (const attachment of getAttachments(entry.message)) {
      await uploadAttachment(context, attachment);
      if (isCancelled(entry)) return;
    }

    submittingEntryId = entry.id;
    const { generation } = store.getState().replica;
    const item = await submitEntry(store, entry);
    // The pull that follows a mutation can fail, and the entry is about to be removed.
    store.dispatch(rowsReceived({ generation, rows: { items: [item] } }));
  }

  function shouldRetry(entry: OutboxEntry, { status, code }: ApiError): boolean {
    if (code === OFFLINE_ERROR.code || status === 401) return true;
    if (status >= 400 && status < 500) return false;
    const errorCount = (serverErrorCounts.get(entry) ?? 0) + 1;
    serverErrorCounts.set(entry, errorCount);
    return errorCount < MAX_SERVER_ERROR_COUNT;
  }

  async function failEntry(entry: OutboxEntry, { code, message }: ApiError): Promise<void> {
    // An earlier attempt may have succeeded unseen. Its item may since have been cancelled.
    await pullChanges();
    if (hasItem(entry) || code === 'id_conflict') return removeEntry(entry);
    store.dispatch(entryFailed({ id: entry.id, reason: message }));
    platform.showToast({ preset: 'error', title: 'Message failed', message });
  }

  async function processEntry(entry: OutboxEntry): Promise<void> {
    try {
      // The replica has the item if only the response to an earlier attempt was lost.
      if (!hasItem(entry)) await sendEntry(entry);
      await removeEntry(entry);
    } catch (error) {
      if (isCancelled(entry)) return;
      if (shouldRetry(entry, toApiError(error))) throw error;
      await failEntry(entry, toApiError(error));
    } finally {
      submittingEntryId = null;
    }
  }

  const task = createSerialTask(async () => {
    const entry = getNextEntry();
    if (entry) await processEntry(entry);
  });

  return {
    isSubmitting: (entryId) => entryId === submittingEntryId,
    removeEntry,
    hasPendingRequests: () => selectOldestQueuedEntry(store.getState()) !== undefined,
    async flushRequests() {
      let attemptedEntry: OutboxEntry | undefined;
      do {
        attemptedEntry = getNextEntry();
        await task.run();
      } while (getNextEntry() !== attemptedEntry);
    },
    start: () =>
      combineUnsubscribes([
        task.start(),
        observeState(store, selectNextEntry, () => void task.run()),
      ]),
  };
}
