import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type WorkerEvents,
} from 'graphile-worker';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { startWithCleanup } from '../cleanup-stack';
import { createPool, type Database } from '../db/database';
import type { BoundJob, JobPool } from './jobs';
import { startOrphanedJobRecovery } from './orphaned-jobs';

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

export function startJobRunner(
  jobs: BoundJob[],
  databaseUrl: string,
  logger: Logger,
): Promise<{ stop: () => Promise<void> }> {
  return startWithCleanup(async (cleanups) => {
    const pgPool = createPool({ connectionString: databaseUrl, max: CONNECTION_COUNT }, logger);
    cleanups.add(() => pgPool.end());

    const poolIds: string[] = [];
    const runners = await Promise.all(
      Object.entries(POOL_OPTIONS).map(([pool, options]) => {
        const poolJobs = jobs.filter((job) => job.pool === pool);
        const events: WorkerEvents = new EventEmitter();
        events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
        return run({
          ...options,
          pgPool,
          events,
          noHandleSignals: true,
          logger: createWorkerLogger(logger),
          taskList: Object.fromEntries(poolJobs.map((job) => [job.name, job.run])),
          parsedCronItems: parseCronItems(
            poolJobs.flatMap(({ name, schedule }) =>
              schedule ? { task: name, match: schedule } : [],
            ),
          ),
        });
      }),
    );
    const recovery = await startOrphanedJobRecovery({ databaseUrl, pgPool, logger, poolIds });
    cleanups.add(recovery.stop);
    // Runs first on stop: the advisory locks must outlive the jobs in progress.
    cleanups.add(() => Promise.all(runners.map((runner) => runner.stop())));
    return { stop: cleanups.run };
  });
}
