import type { AppState } from '../create-store';
import type { DataPlatform } from '../platform/platform';
import { INITIAL_SESSION } from '../session/session-slice';
import { readRecord } from './saved-records';

/** Synchronous, so that the first render already shows the cached inbox. */
export function loadSavedState({ storage, tokenStore }: DataPlatform): Partial<AppState> {
  const token = tokenStore.readToken();
  const account = token === null ? null : (readRecord(storage, 'account') ?? null);
  const replica = readRecord(storage, 'replica');
  // The replica is saved with a delay, so after a crash it can be the previous account's.
  const isOwnReplica = replica?.business?.workspace.id === account?.membership?.workspaceId;
  return {
    session: { ...INITIAL_SESSION, token, account },
    localData: readRecord(storage, 'localData'),
    replica: isOwnReplica ? replica : undefined,
    outbox: readRecord(storage, 'outbox'),
    drafts: readRecord(storage, 'drafts'),
  };
}
