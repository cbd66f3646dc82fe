import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Changes } from '@inbox/core/contract/sync';
import type { DatabasePool } from '../../platform/db/database';
import { loadChanges, type ChangeCursor } from './load-changes';

type LoadChanges = (workspaceId: string, cursor: ChangeCursor) => Promise<Changes>;

/**
 * A business's devices answer an announcement together, so their equal requests share one read.
 * A request never joins a read that has started, which could miss a write committed since.
 */
export function createChangeLoader(db: DatabasePool): LoadChanges {
  const unstartedReads = new Map<string, Promise<Changes>>();
  return (workspaceId, cursor) => {
    const key = JSON.stringify([workspaceId, cursor]);
    const read =
      unstartedReads.get(key) ??
      yieldToEventLoop().then(() => {
        unstartedReads.delete(key);
        return loadChanges(db, workspaceId, cursor);
      });
    unstartedReads.set(key, read);
    return read;
  };
}
