import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';
import { createBackgroundTasks } from '../background-tasks';
import type { PoolLocks } from './pool-locks';

const MIN_RESTART_DELAY_MS = 250;
const MAX_RESTART_DELAY_MS = 4000;
/** How long a failed pool keeps its lock for the jobs that it is still running. */
const DRAIN_TIMEOUT_MS = 2000;

// Without batching, graphile-worker does not await the query that records a job's result, and its
// failure ends the process as an unhandled rejection. With batching it is a "pool:fatalError".
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/**
 * Runs a graphile-worker pool, and replaces it after a database error. A pool that loses its
 * connection while it locks or releases a job may hold a job that it will never run; releasing the
 * pool's advisory lock hands that job to the orphaned job scan.
 */
export async function startWorkerPool(
  options: RunnerOptions,
  poolLocks: PoolLocks,
  logger: Logger,
): Promise<{ stop: () => Promise<void> }> {
  const tasks = createBackgroundTasks(logger);
  let activeRunner: Runner | undefined;
  let isStopping = false;
  let restartDelayMs = MIN_RESTART_DELAY_MS;

  function resetRestartDelay(): void {
    restartDelayMs = MIN_RESTART_DELAY_MS;
  }

  async function stopFailedRunner(runner: Runner, poolId: string): Promise<void> {
    const stopped = Promise.allSettled([runner.stop(), runner.promise]);
    await Promise.race([stopped, sleep(DRAIN_TIMEOUT_MS, null, { ref: false })]);
    poolLocks.release(poolId);
    await stopped;
  }

  async function restartRunner(): Promise<void> {
    while (!activeRunner && !isStopping) {
      await sleep(restartDelayMs);
      restartDelayMs = Math.min(2 * restartDelayMs, MAX_RESTART_DELAY_MS);
      await startRunner().catch((error: unknown) =>
        logger.debug({ err: error }, 'Worker pool restart failed'),
      );
    }
  }

  async function startRunner(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    let poolId: string;
    events.once('pool:create', ({ workerPool }) => {
      poolId = workerPool.id;
      poolLocks.acquire(poolId);
    });
    events.once('worker:getJob:empty', resetRestartDelay).once('job:start', resetRestartDelay);
    const failure = new Promise<{ error: unknown }>((resolve) => {
      events.once('worker:getJob:error', resolve).once('pool:fatalError', resolve);
    });
    const runner = await run({ ...options, preset: PRESET, events, noHandleSignals: true });
    activeRunner = runner;

    void failure.then(({ error }) => {
      if (isStopping) return;
      logger.warn({ err: error, poolId }, 'Worker pool failed and is being replaced');
      activeRunner = undefined;
      tasks.start('stop-worker-pool', () => stopFailedRunner(runner, poolId));
      tasks.start('restart-worker-pool', restartRunner);
    });
  }

  await startRunner();
  return {
    async stop() {
      isStopping = true;
      await tasks.waitUntilIdle();
      await activeRunner?.stop();
    },
  };
}
