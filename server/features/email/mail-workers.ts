import { Piscina } from 'piscina';
import type { ServerContext } from '../../platform/context';
import { MINUTE_MS, SECOND_MS } from '../../platform/time';
import type * as WorkerModule from './mail-parser-worker';

type Tasks = typeof WorkerModule;

const TASK_TIMEOUT_MS = 60 * SECOND_MS;
const IDLE_TIMEOUT_MS = 60 * MINUTE_MS;
const WORKER_HEAP_MB = 256;

export interface MailWorkers {
  /** Rejects if the task throws, exceeds its timeout or exhausts the worker's heap. */
  runTask: <Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ) => Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close: () => Promise<void>;
}

/** Runs the CPU-bound work on untrusted mail in worker threads, which start on first use. */
export function createMailWorkers({ mailParserWorkerUrl, logger }: ServerContext): MailWorkers {
  const options = {
    filename: mailParserWorkerUrl.href,
    minThreads: 0,
    recordTiming: false,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  };
  const parserPool = new Piscina({ ...options, name: 'parseMail', maxThreads: 2 });
  // A task with a timeout occupies a whole thread. DMARC mostly waits for DNS, so it has its own.
  const dmarcPool = new Piscina({
    ...options,
    name: 'checkDmarc',
    maxThreads: 1,
    concurrentTasksPerWorker: 100,
    atomics: 'disabled',
  });
  const pools = [parserPool, dmarcPool];
  for (const pool of pools) {
    pool.on('error', (error: Error) => logger.error({ err: error }, 'Mail worker failed'));
  }

  return {
    runTask: (name, input) =>
      name === 'checkDmarc'
        ? dmarcPool.run(input)
        : parserPool.run(input, { name, signal: AbortSignal.timeout(TASK_TIMEOUT_MS) }),
    async close() {
      await Promise.all(pools.map((pool) => pool.destroy()));
    },
  };
}
