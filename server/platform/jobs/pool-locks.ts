import type pg from 'pg';
import type { Logger } from 'pino';
import { openDedicatedConnection } from '../db/dedicated-connection';

const LOCK_POOLS = 'select pg_advisory_lock(hashtextextended(id, 0)) from unnest($1::text[]) as id';

/** One advisory lock per live worker pool of this process. PostgreSQL frees them if it dies. */
export interface PoolLocks {
  acquire: (poolId: string) => void;
  release: (poolId: string) => void;
  isOwnPool: (poolId: string) => boolean;
  close: () => Promise<void>;
}

export async function openPoolLocks(databaseUrl: string, logger: Logger): Promise<PoolLocks> {
  const poolIds = new Set<string>();
  let client: pg.Client;
  let lastUpdate = Promise.resolve();

  // The moment without locks is far shorter than the grace period of the orphaned job scan.
  async function updateLocks(): Promise<void> {
    try {
      await client.query('select pg_advisory_unlock_all()');
      await client.query(LOCK_POOLS, [[...poolIds]]);
    } catch (error) {
      logger.warn({ err: error }, 'Worker pool locks are lost until the next connection');
    }
  }

  function queueUpdate(): void {
    lastUpdate = lastUpdate.then(updateLocks);
  }

  const connection = await openDedicatedConnection({
    databaseUrl,
    logger,
    onConnect(newClient) {
      client = newClient;
      queueUpdate();
      return lastUpdate;
    },
  });

  return {
    acquire(poolId) {
      poolIds.add(poolId);
      queueUpdate();
    },
    release(poolId) {
      poolIds.delete(poolId);
      queueUpdate();
    },
    isOwnPool: (poolId) => poolIds.has(poolId),
    async close() {
      await lastUpdate;
      await connection.close();
    },
  };
}
