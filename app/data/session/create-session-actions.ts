import { apiContract } from '@inbox/core/contract/api-contract';
import { api } from '../api/api';
import { deleteUnusedFiles } from '../files/local-files';
import type { RuntimeContext } from '../runtime-context';
import type { Synchronizer } from '../sync/create-synchronizer';
import { localDataReset } from './local-data-slice';
import { sessionStarted, signedOut } from './session-slice';

export interface SessionActions {
  /** Resolves once the account and the business have loaded, or have failed to. */
  startSession: (token: string) => Promise<void>;
  /** Wipes the cache, the outbox and the drafts. It does not wait for the server. */
  signOut: () => Promise<void>;
}

export function createSessionActions(
  context: RuntimeContext,
  synchronizer: Synchronizer,
): SessionActions {
  const { store, platform, httpClient } = context;
  return {
    async startSession(token) {
      await platform.tokenStore.writeToken(token);
      store.dispatch(api.util.resetApiState());
      store.dispatch(sessionStarted(token));
      await synchronizer.pullChanges();
    },
    async signOut() {
      // Best effort: offline, the server's session is left to expire.
      httpClient.callRoute(apiContract.signOut, {}).catch(() => undefined);
      store.dispatch(signedOut());
      store.dispatch(localDataReset({ memberId: null }));
      store.dispatch(api.util.resetApiState());
      await Promise.all([
        platform.tokenStore.deleteToken(),
        platform.clearImageCache(),
        deleteUnusedFiles(context),
      ]);
    },
  };
}
