import { apiContract } from '@inbox/core/contract/api-contract';
import type { Changes } from '@inbox/core/contract/sync';
import { api, SERVER_STATE_TAG } from '../api/api';
import { toApiError } from '../api/api-error';
import { deleteUnusedFiles } from '../files/local-files';
import { changesReceived } from '../replica/replica-slice';
import type { RuntimeContext } from '../runtime-context';
import { localDataReset } from '../session/local-data-slice';
import { accountReceived, startupChanged } from '../session/session-slice';
import { createSerialTask, type SerialTask } from './create-serial-task';

async function refreshAccount(context: RuntimeContext): Promise<void> {
  const { store, httpClient, platform } = context;
  const account = await httpClient.callRoute(apiContract.getAccount, {});
  const memberId = account.membership?.memberId ?? null;
  const { localData, outbox } = store.getState();
  const hasMemberChanged = memberId !== localData.memberId;
  // One member's unsent messages must never be sent as another member.
  if (hasMemberChanged) store.dispatch(localDataReset({ memberId }));
  store.dispatch(accountReceived(account));
  if (!hasMemberChanged) return;

  if (outbox.length > 0) {
    const message = 'They were written under a different sign-in.';
    platform.showToast({ preset: 'error', title: 'Unsent messages removed', message });
  }
  await deleteUnusedFiles(context);
}

function hasRows({ business, conversations, contacts, items, tombstones }: Changes): boolean {
  const tables = [conversations, contacts, items, tombstones];
  return business !== null || tables.some((rows) => rows.length > 0);
}

async function pullFeed(context: RuntimeContext): Promise<void> {
  const { store, httpClient } = context;
  const { cursor: since, historyId } = store.getState().replica;
  try {
    const changes = await httpClient.callRoute(apiContract.getChanges, {
      since: since ?? undefined,
      historyId,
    });
    store.dispatch(changesReceived({ since, changes }));
    if (hasRows(changes)) store.dispatch(api.util.invalidateTags([SERVER_STATE_TAG]));
  } catch (error) {
    if (toApiError(error).code !== 'no_workspace') throw error;
    await refreshAccount(context);
  }
}

/** The one catch-up path: start-up, sign-in, reconnect, foreground, alerts, writes and refresh. */
export function createChangePuller(context: RuntimeContext): SerialTask {
  const { store, httpClient } = context;
  const hasMembership = (): boolean => Boolean(store.getState().session.account?.membership);
  let hasRefreshedAccount = false;

  async function pullServerState(): Promise<void> {
    const { session, device } = store.getState();
    if (session.token === null) {
      if (session.startup !== 'succeeded' || !device.isOnline) await httpClient.checkHealth();
      return;
    }
    if (!hasRefreshedAccount || !hasMembership()) await refreshAccount(context);
    hasRefreshedAccount = true;
    if (hasMembership()) await pullFeed(context);
  }

  return createSerialTask(async () => {
    try {
      await pullServerState();
      store.dispatch(startupChanged('succeeded'));
    } catch (error) {
      // The retry screen must not replace a sign-in form that is in use.
      const { token, startup } = store.getState().session;
      if (token !== null || startup === 'pending') store.dispatch(startupChanged('failed'));
      throw error;
    }
  });
}
