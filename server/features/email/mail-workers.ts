import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { ServerContext } from '../../platform/context';
import { HOUR_MS, MINUTE_MS } from '../../platform/time';
import type * as WorkerModule from './mail-parser-worker';

type Tasks = typeof WorkerModule;
type PoolOptions = ConstructorParameters<typeof Piscina>[0];

const THREADS_PER_POOL = 2;
const RESOURCE_LIMITS = {
  maxOldGenerationSizeMb: 256,
  // postal-mime allocates 100 kB for each part. At the default size, minor collections are too rare
  // to free that in time, and V8 runs a full collection every 70 messages.
  maxYoungGenerationSizeMb: 12,
};

const EXCLUSIVE_POOL_OPTIONS: PoolOptions = { minThreads: 0, idleTimeout: HOUR_MS };
const SHARED_POOL_OPTIONS: PoolOptions = {
  minThreads: THREADS_PER_POOL,
  concurrentTasksPerWorker: 100,
};

/** Rejects if the task throws, exceeds the timeout or exhausts the worker's heap. */
type RunTask = <Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
) => Promise<Awaited<ReturnType<Tasks[Name]>>>;

export interface MailWorkers {
  /** Gives the task a thread of its own. */
  runExclusiveTask: RunTask;
  /**
   * For a short task, which shares its thread with others while it waits for DNS. If it fails, it
   * runs again as an exclusive task, because another task may have ended the thread.
   */
  runSharedTask: RunTask;
  close: () => Promise<void>;
}

/** Runs the CPU-bound work on untrusted mail in worker threads, which start on first use. */
export function createMailWorkers(
  { mailParserWorkerUrl, logger }: Pick<ServerContext, 'mailParserWorkerUrl' | 'logger'>,
  timeoutMs = MINUTE_MS,
): MailWorkers {
  function createPool(options: PoolOptions): Piscina {
    const pool = new Piscina({
      ...options,
      filename: mailParserWorkerUrl.href,
      maxThreads: THREADS_PER_POOL,
      resourceLimits: RESOURCE_LIMITS,
      // With Atomics, an idle thread would not process the DNS answers that its cache awaits.
      atomics: 'disabled',
      recordTiming: false,
    });
    return pool.on('error', (error: Error) => logger.error({ err: error }, 'Mail worker failed'));
  }

  const exclusivePool = createPool(EXCLUSIVE_POOL_OPTIONS);
  // Tasks wait here, not in the pool's queue, so that waiting does not count toward the timeout.
  const limitConcurrency = pLimit(THREADS_PER_POOL);
  let sharedPool: Piscina | undefined;

  async function destroySharedPool(): Promise<void> {
    const pool = sharedPool;
    sharedPool = undefined;
    await pool?.destroy();
  }

  const runExclusiveTask: RunTask = (name, input) =>
    limitConcurrency(() =>
      exclusivePool.run(input, { name, signal: AbortSignal.timeout(timeoutMs) }),
    );

  const runSharedTask: RunTask = (name, input) => {
    sharedPool ??= createPool(SHARED_POOL_OPTIONS);
    // Piscina shares no thread with a task that has an abort signal.
    const timer = setTimeout(() => void destroySharedPool(), timeoutMs);
    return sharedPool
      .run(input, { name })
      .finally(() => clearTimeout(timer))
      .catch(() => runExclusiveTask(name, input));
  };

  return {
    runExclusiveTask,
    runSharedTask,
    async close() {
      await Promise.all([destroySharedPool(), exclusivePool.destroy()]);
    },
  };
}
