import type { Calling } from '../providers/calling';
import { combineUnsubscribes } from '../providers/combine-unsubscribes';
import type { Lane, Unsubscribe } from '../providers/lane';
import type { ProviderFactories } from '../providers/providers';
import type { Push } from '../providers/push';
import { api } from './api/api';
import { createHttpClient } from './api/create-http-client';
import { shareLifetime } from './background/share-lifetime';
import { startBackgroundScheduling } from './background/start-background-scheduling';
import { createStore, type AppStore } from './create-store';
import { startDraftRekeying } from './drafts/start-draft-rekeying';
import { deleteUnusedFiles } from './files/local-files';
import { createOutboxActions, type OutboxActions } from './outbox/create-outbox-actions';
import { createOutboxSender } from './outbox/create-outbox-sender';
import { startSendToasts } from './outbox/start-send-toasts';
import type { DataPlatform } from './platform/platform';
import type { RuntimeContext } from './runtime-context';
import { createSessionActions, type SessionActions } from './session/create-session-actions';
import { createSessionRevoker } from './session/create-session-revoker';
import { connectivityChanged } from './session/device-slice';
import { sessionExpired } from './session/session-slice';
import { loadSavedState } from './storage/load-saved-state';
import { startPersistence } from './storage/start-persistence';
import { createSynchronizer } from './sync/create-synchronizer';

export interface DataRuntimeOptions {
  /** The server's origin, such as "https://api.example.com". */
  apiUrl: string;
  providers: ProviderFactories;
  platform: DataPlatform;
}

export interface Providers {
  calling: Calling | undefined;
  push: Push | undefined;
}

export interface DataRuntime extends RuntimeContext {
  providers: Providers;
  session: SessionActions;
  outbox: OutboxActions;
  getLane: (name: string) => Lane;
  catchUp: () => Promise<void>;
  /** Starts saving, syncing and sending. They stop once no caller needs them any more. */
  start: () => Unsubscribe;
}

export function createDataRuntime({
  apiUrl,
  providers,
  platform,
}: DataRuntimeOptions): DataRuntime {
  const httpClient = createHttpClient({
    apiUrl,
    getToken: () => store.getState().session.token,
    onReachabilityChange(isOnline) {
      if (isOnline !== store.getState().device.isOnline) {
        store.dispatch(connectivityChanged(isOnline));
      }
    },
    onUnauthorized() {
      store.dispatch(sessionExpired());
      void platform.tokenStore.deleteToken();
      void platform.clearFileCaches();
    },
  });
  const pullChanges = (): Promise<void> => synchronizer.pullChanges();
  const store: AppStore = createStore({ httpClient, pullChanges }, loadSavedState(platform));
  const context = { apiUrl, store, platform, httpClient };
  const synchronizer = createSynchronizer(context);
  const sender = createOutboxSender(context, pullChanges);
  const revoker = createSessionRevoker(context);
  const queues = [sender, revoker];

  // The screens and the background task share one sender, so no entry is in flight twice.
  const start = shareLifetime(() => {
    void deleteUnusedFiles(context);
    return combineUnsubscribes([
      startPersistence(context, pullChanges),
      startDraftRekeying(context),
      startSendToasts(context),
      synchronizer.start(),
      sender.start(),
      revoker.start(),
      startBackgroundScheduling(context, queues),
      // Cancels RTK Query's cache eviction and polling timers.
      () => store.dispatch(api.util.resetApiState()),
    ]);
  });

  platform.backgroundScheduler.defineTask(async () => {
    if (!queues.some((queue) => queue.hasPendingRequests())) return;
    const stop = start();
    await synchronizer.catchUp();
    await Promise.all(queues.map((queue) => queue.flushRequests()));
    stop();
  });

  return {
    ...context,
    providers: {
      calling: providers.calling?.({ lane: synchronizer.getLane('telephony') }),
      push: providers.push?.({ lane: synchronizer.getLane('push') }),
    },
    session: createSessionActions(context, synchronizer, revoker),
    outbox: createOutboxActions(context, sender),
    getLane: synchronizer.getLane,
    catchUp: synchronizer.catchUp,
    start,
  };
}
