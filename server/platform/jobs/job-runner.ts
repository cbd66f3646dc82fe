import {
  Logger as WorkerLogger,
  parseCronItems,
  runMigrations,
  type RunnerOptions,
} from 'graphile-worker';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { startWithCleanup } from '../cleanup-stack';
import { createPool, type Database } from '../db/database';
import { retryOnConnectionError } from '../db/retry-on-connection-error';
import { ignoreRepeatedReleases } from './ignore-repeated-releases';
import type { BoundJob, JobPool } from './jobs';
import { startOrphanedJobRecovery } from './orphaned-jobs';
import { openPoolLocks } from './pool-locks';
import { startWorkerPool } from './worker-pool';

/** `pollInterval` bounds the lateness of scheduled jobs; immediate jobs are started by NOTIFY. */
const POOL_OPTIONS: Record<JobPool, { concurrency: number; pollInterval: number }> = {
  deadlines: { concurrency: 2, pollInterval: 250 },
  texts: { concurrency: 8, pollInterval: 1000 },
  mail: { concurrency: 4, pollInterval: 1000 },
  background: { concurrency: 3, pollInterval: 2000 },
};

// Each worker pool keeps one connection for LISTEN.
const CONNECTION_COUNT = Object.keys(POOL_OPTIONS).length + 3;

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}

export async function migrateJobQueue(
  db: Database,
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  // graphile-worker's first migration fails if two processes run it at once.
  await db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtextextended('job-queue-migration', 0))`.execute(tx);
    await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
  });
}

function toTaskOptions(jobs: BoundJob[]): RunnerOptions {
  return {
    // graphile-worker's own backoff reaches 20 seconds at the third attempt.
    taskList: Object.fromEntries(
      jobs.map(({ name, run }) => [name, (payload) => retryOnConnectionError(() => run(payload))]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
  };
}

export function startJobRunner(
  jobs: BoundJob[],
  databaseUrl: string,
  logger: Logger,
): Promise<{ stop: () => Promise<void> }> {
  return startWithCleanup(async (cleanups) => {
    const pgPool = createPool({ connectionString: databaseUrl, max: CONNECTION_COUNT }, logger);
    ignoreRepeatedReleases(pgPool);
    cleanups.add(() => pgPool.end());

    const poolLocks = await openPoolLocks(databaseUrl, logger);
    cleanups.add(poolLocks.close);
    cleanups.add(startOrphanedJobRecovery(pgPool, poolLocks, logger).stop);

    const sharedOptions = { pgPool, logger: createWorkerLogger(logger) };
    const workerPools = await Promise.all(
      Object.entries(POOL_OPTIONS).map(([pool, poolOptions]) => {
        const taskOptions = toTaskOptions(jobs.filter((job) => job.pool === pool));
        return startWorkerPool(
          { ...sharedOptions, ...poolOptions, ...taskOptions },
          poolLocks,
          logger,
        );
      }),
    );
    // Runs first on stop: the advisory locks must outlive the jobs in progress.
    cleanups.add(() => Promise.all(workerPools.map((workerPool) => workerPool.stop())));
    return { stop: cleanups.run };
  });
}
