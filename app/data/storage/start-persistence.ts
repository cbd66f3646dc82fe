import { combineUnsubscribes } from '../../providers/combine-unsubscribes';
import type { Unsubscribe } from '../../providers/lane';
import type { AppState } from '../create-store';
import { observeState } from '../observe-state';
import type { Replica } from '../replica/replica-state';
import { trimReplica } from '../replica/trim-replica';
import type { RuntimeContext } from '../runtime-context';
import { reloadRecords, reloadSession } from './reload-saved-state';
import { writeRecord, type RecordKey, type SavedRecord } from './saved-records';

const REPLICA_SAVE_DELAY_MS = 1000;

/** Saves what exists only on this device at once, and the replica at most once a second. */
export function startPersistence(
  context: RuntimeContext,
  pullChanges: () => Promise<void>,
): Unsubscribe {
  const { store, platform } = context;
  let isReloading = false;
  let replicaTimer: ReturnType<typeof setTimeout> | null = null;

  function saveRecord<Key extends RecordKey>(key: Key, data: SavedRecord<Key>): void {
    // Writing back what another tab saved could overwrite its next change.
    if (isReloading) return;
    try {
      writeRecord(platform.storage, key, data);
    } catch {
      const message = 'Free up some space, and keep the app open until your messages are sent.';
      platform.showToast({ preset: 'error', title: 'Couldn’t save to this phone', message });
    }
  }

  function saveOnChange<Key extends RecordKey>(
    key: Key,
    selectRecord: (state: AppState) => SavedRecord<Key>,
  ): Unsubscribe {
    return observeState(store, selectRecord, (data) => saveRecord(key, data));
  }

  function flushReplica(): void {
    if (replicaTimer === null) return;
    clearTimeout(replicaTimer);
    replicaTimer = null;
    saveRecord('replica', trimReplica(store.getState().replica));
  }

  function scheduleReplicaSave(replica: Replica, previousReplica: Replica): void {
    replicaTimer ??= setTimeout(flushReplica, REPLICA_SAVE_DELAY_MS);
    // A wipe must not wait, and neither must the first snapshot, which an offline start needs.
    if (replica.generation !== previousReplica.generation) flushReplica();
  }

  /** Without this, a tab's next save would erase the messages that another tab has queued. */
  function handleExternalChange(): void {
    isReloading = true;
    const hasSessionChanged = reloadSession(context);
    reloadRecords(context);
    isReloading = false;
    if (hasSessionChanged) void pullChanges();
  }

  return combineUnsubscribes([
    platform.onExternalStorageChange(handleExternalChange),
    saveOnChange('outbox', (state) => state.outbox),
    saveOnChange('drafts', (state) => state.drafts),
    saveOnChange('localData', (state) => state.localData),
    saveOnChange('account', (state) => state.session.account),
    observeState(store, (state) => state.replica, scheduleReplicaSave),
    // The system can end a background app without notice, and offline nothing can be fetched again.
    observeState(store, ({ device }) => device.isForeground && device.isOnline, flushReplica),
    flushReplica,
  ]);
}
