import type pg from 'pg';
import type { Logger } from 'pino';
import type { PoolLocks } from './pool-locks';

const SCAN_INTERVAL_MS = 1000;
/** This many consecutive scans must agree, which gives a live process time to reconnect. */
const REQUIRED_SCAN_COUNT = 3;

// The shared try-lock succeeds only if no live process holds the worker pool's exclusive lock.
const SELECT_UNLOCKED_POOL_IDS = `
  select locked_by as "poolId"
  from (select distinct locked_by from graphile_worker.jobs where locked_by is not null) as lockers
  where pg_try_advisory_xact_lock_shared(hashtextextended(locked_by, 0))`;

/**
 * graphile-worker leaves a dead worker pool's jobs locked for four hours. This scan unlocks the
 * jobs of every pool whose advisory lock is free.
 */
export function startOrphanedJobRecovery(
  pgPool: pg.Pool,
  poolLocks: PoolLocks,
  logger: Logger,
): { stop: () => void } {
  let scanCountsByPoolId = new Map<string, number>();

  async function unlockOrphanedJobs(): Promise<void> {
    const { rows } = await pgPool.query<{ poolId: string }>(SELECT_UNLOCKED_POOL_IDS);
    const unlockedIds = rows.map((row) => row.poolId).filter((id) => !poolLocks.isOwnPool(id));
    const getScanCount = (poolId: string): number => scanCountsByPoolId.get(poolId) ?? 0;
    scanCountsByPoolId = new Map(unlockedIds.map((id) => [id, getScanCount(id) + 1]));
    const orphanedIds = unlockedIds.filter((id) => getScanCount(id) >= REQUIRED_SCAN_COUNT);
    if (orphanedIds.length > 0) {
      await pgPool.query('select graphile_worker.force_unlock_workers($1)', [orphanedIds]);
    }
  }

  const timer = setInterval(() => {
    unlockOrphanedJobs().catch((error: unknown) =>
      logger.warn({ err: error }, 'Orphaned job scan failed'),
    );
  }, SCAN_INTERVAL_MS);

  return { stop: () => clearInterval(timer) };
}
