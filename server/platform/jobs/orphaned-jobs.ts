import type pg from 'pg';
import type { Logger } from 'pino';
import { openDedicatedConnection } from '../db/dedicated-connection';

const SCAN_INTERVAL_MS = 2000;

// The shared try-lock succeeds only if no live process holds the worker pool's exclusive lock.
const SELECT_UNLOCKED_POOL_IDS = `
  select locked_by as "poolId"
  from (select distinct locked_by from graphile_worker.jobs where locked_by is not null) as lockers
  where pg_try_advisory_xact_lock_shared(hashtextextended(locked_by, 0))`;

interface RecoveryOptions {
  databaseUrl: string;
  pgPool: pg.Pool;
  logger: Logger;
  /** The graphile-worker pool IDs of this process. */
  poolIds: string[];
}

/**
 * graphile-worker leaves a killed process's jobs locked for four hours. Each process therefore
 * holds an advisory lock per worker pool, and unlocks the jobs of pools whose lock is free.
 */
export async function startOrphanedJobRecovery({
  databaseUrl,
  pgPool,
  logger,
  poolIds,
}: RecoveryOptions): Promise<{ stop: () => Promise<void> }> {
  const connection = await openDedicatedConnection({
    databaseUrl,
    logger,
    async onConnect(client) {
      await client.query(
        'select pg_advisory_lock(hashtextextended(id, 0)) from unnest($1::text[]) as id',
        [poolIds],
      );
    },
  });

  let previousUnlockedIds: string[] = [];

  async function unlockOrphanedJobs(): Promise<void> {
    const { rows } = await pgPool.query<{ poolId: string }>(SELECT_UNLOCKED_POOL_IDS);
    const unlockedIds = rows.map((row) => row.poolId).filter((id) => !poolIds.includes(id));
    // Two consecutive scans must agree, which gives a live process time to reconnect.
    const orphanedIds = unlockedIds.filter((id) => previousUnlockedIds.includes(id));
    previousUnlockedIds = unlockedIds;
    if (orphanedIds.length > 0) {
      await pgPool.query('select graphile_worker.force_unlock_workers($1)', [orphanedIds]);
    }
  }

  const timer = setInterval(() => {
    unlockOrphanedJobs().catch((error: unknown) =>
      logger.warn({ err: error }, 'Orphaned job scan failed'),
    );
  }, SCAN_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await connection.close();
    },
  };
}
