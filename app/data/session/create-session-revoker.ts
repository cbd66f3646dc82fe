import { apiContract } from '@inbox/core/contract/api-contract';
import { combineUnsubscribes } from '../../providers/combine-unsubscribes';
import type { Unsubscribe } from '../../providers/lane';
import { toApiError } from '../api/api-error';
import { createHttpClient } from '../api/create-http-client';
import type { RequestQueue } from '../background/request-queue';
import { observeState } from '../observe-state';
import type { RuntimeContext } from '../runtime-context';
import { createSerialTask } from '../sync/create-serial-task';

const TOKEN_SEPARATOR = ' ';

export interface SessionRevoker extends RequestQueue {
  /** Resolves once `token` is saved. It does not wait for the server. */
  queueRevocation: (token: string) => Promise<void>;
  start: () => Unsubscribe;
}

async function revokeSession(apiUrl: string, token: string): Promise<void> {
  try {
    await createHttpClient({ apiUrl, getToken: () => token }).callRoute(apiContract.signOut, {});
  } catch (error) {
    const hasAlreadyEnded = toApiError(error).code === 'unauthorized';
    if (!hasAlreadyEnded) throw error;
  }
}

/** Retries until the server ends each signed-out session, whose push token gets alerts until then. */
export function createSessionRevoker({ apiUrl, store, platform }: RuntimeContext): SessionRevoker {
  const { revocationStore } = platform;
  const readTokens = (): string[] => revocationStore.readToken()?.split(TOKEN_SEPARATOR) ?? [];

  function writeTokens(tokens: string[]): Promise<void> {
    if (tokens.length === 0) return revocationStore.deleteToken();
    return revocationStore.writeToken(tokens.join(TOKEN_SEPARATOR));
  }

  const task = createSerialTask(async () => {
    for (const token of readTokens()) {
      await revokeSession(apiUrl, token);
      await writeTokens(readTokens().filter((pendingToken) => pendingToken !== token));
    }
  });

  function handleConnectivityChange(isOnline: boolean): void {
    if (isOnline) void task.run();
  }

  return {
    async queueRevocation(token) {
      await writeTokens([...readTokens(), token]);
      void task.run();
    },
    hasPendingRequests: () => readTokens().length > 0,
    flushRequests: task.run,
    start: () =>
      combineUnsubscribes([
        task.start(),
        observeState(store, (state) => state.device.isOnline, handleConnectivityChange),
      ]),
  };
}
