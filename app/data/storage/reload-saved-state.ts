import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { api } from '../api/api';
import { recordsReloaded } from '../create-store';
import type { RuntimeContext } from '../runtime-context';
import { localDataReset } from '../session/local-data-slice';
import { sessionStarted, signedOut } from '../session/session-slice';
import { readRecord } from './saved-records';

/** Adopts the saved token. Returns whether it differed from the one in the store. */
export function reloadSession({ store, platform }: RuntimeContext): boolean {
  const token = platform.tokenStore.readToken();
  if (token === store.getState().session.token) return false;
  store.dispatch(token === null ? signedOut() : sessionStarted(token));
  store.dispatch(localDataReset({ memberId: null }));
  store.dispatch(api.util.resetApiState());
  return true;
}

/** Adopts the records that exist only on this device. Unchanged entries keep their identity. */
export function reloadRecords({ store, platform: { storage } }: RuntimeContext): void {
  const { localData, outbox, drafts } = store.getState();
  const records = {
    localData: readRecord(storage, 'localData') ?? localData,
    outbox: readRecord(storage, 'outbox') ?? outbox,
    drafts: readRecord(storage, 'drafts') ?? drafts,
  };
  store.dispatch(recordsReloaded(copyWithStructuralSharing(store.getState(), records)));
}
