import { api } from '../api/api';
import { deleteUnusedFiles } from '../files/local-files';
import type { RuntimeContext } from '../runtime-context';
import type { Synchronizer } from '../sync/create-synchronizer';
import type { SessionRevoker } from './create-session-revoker';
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
  revoker: SessionRevoker,
): SessionActions {
  const { store, platform } = context;
  return {
    async startSession(token) {
      await platform.tokenStore.writeToken(token);
      store.dispatch(api.util.resetApiState());
      store.dispatch(sessionStarted(token));
      await synchronizer.pullChanges();
    },
    async signOut() {
      const { token } = store.getState().session;
      store.dispatch(signedOut());
      store.dispatch(localDataReset({ memberId: null }));
      store.dispatch(api.util.resetApiState());
      await Promise.all([
        token !== null && revoker.queueRevocation(token),
        platform.tokenStore.deleteToken(),
        platform.clearFileCaches(),
        deleteUnusedFiles(context),
      ]);
    },
  };
}
