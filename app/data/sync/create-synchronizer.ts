import { combineUnsubscribes } from '../../providers/combine-unsubscribes';
import { createEmitter } from '../../providers/create-emitter';
import type { Lane, Unsubscribe } from '../../providers/lane';
import { api, SERVER_STATE_TAG } from '../api/api';
import { observeState } from '../observe-state';
import type { AppState } from '../create-store';
import type { RuntimeContext } from '../runtime-context';
import { connectivityChanged, foregroundChanged } from '../session/device-slice';
import { createChangePuller } from './create-change-puller';
import { createSocket } from './create-socket';

const REACHABILITY_CHECK_DELAY_MS = 1000;

export interface Synchronizer {
  /** Resolves after one attempt and never rejects. A failed attempt is retried with backoff. */
  pullChanges: () => Promise<void>;
  /** Like `pullChanges`, and also reconnects the socket without waiting for its backoff. */
  catchUp: () => Promise<void>;
  getLane: (name: string) => Lane;
  start: () => Unsubscribe;
}

/** The socket opens once the business is cached, when the screens that use its lanes mount. */
function selectSocketToken({ session, replica }: AppState): string | null {
  return session.account?.membership && replica.business ? session.token : null;
}

export function createSynchronizer(context: RuntimeContext): Synchronizer {
  const { apiUrl, store, platform, httpClient } = context;
  const puller = createChangePuller(context);
  const connectEvents = createEmitter<[]>();
  const laneMessages = createEmitter<[lane: string, payload: unknown]>();

  const socket = createSocket({
    apiUrl,
    createWebSocket: platform.createWebSocket,
    onConnect: connectEvents.emit,
    onMessage(message) {
      const { replica, device } = store.getState();
      if (message.type === 'lane') laneMessages.emit(message.lane, message.payload);
      else if (message.sequence !== replica.cursor || !device.isOnline) void puller.run();
    },
    // The request tells an unreachable server from a revoked session.
    onDisconnect() {
      if (store.getState().device.isOnline) void puller.run();
    },
  });

  function catchUp(): Promise<void> {
    socket.resume();
    puller.resetBackoff();
    return puller.run();
  }

  function refetchQueries(): void {
    store.dispatch(api.util.invalidateTags([SERVER_STATE_TAG]));
  }

  function handleNetworkChange(isConnected: boolean): void {
    if (!isConnected) store.dispatch(connectivityChanged(false));
    // A request that stalled on the previous network would block its queue until its timeout.
    if (!store.getState().device.isOnline) httpClient.abortRequests();
    socket.reconnect();
    // The first request on a new network often fails, because it has no route or DNS yet.
    puller.resetBackoff();
    void puller.run();
  }

  function handleForegroundChange(isForeground: boolean): void {
    store.dispatch(foregroundChanged(isForeground));
    if (!isForeground) return;
    refetchQueries();
    void catchUp();
  }

  function handleConnectivityChange(isOnline: boolean): void {
    if (isOnline) {
      socket.resume();
      refetchQueries();
    } else {
      // The puller detects the server's return. Without the delay, one request that always fails
      // would be repeated in a tight loop.
      puller.runAfter(REACHABILITY_CHECK_DELAY_MS);
    }
  }

  return {
    pullChanges: puller.run,
    catchUp,
    getLane: (name) => ({
      send: (payload) => socket.sendMessage({ type: 'lane', lane: name, payload }),
      onConnect: connectEvents.subscribe,
      onMessage: (listener) =>
        laneMessages.subscribe((lane, payload) => {
          if (lane === name) listener(payload);
        }),
    }),
    start() {
      store.dispatch(foregroundChanged(platform.isForeground()));
      socket.setToken(selectSocketToken(store.getState()));
      return combineUnsubscribes([
        puller.start(),
        observeState(store, selectSocketToken, socket.setToken),
        observeState(store, (state) => state.device.isOnline, handleConnectivityChange),
        platform.onNetworkChange(handleNetworkChange),
        platform.onForegroundChange(handleForegroundChange),
        () => socket.setToken(null),
      ]);
    },
  };
}
