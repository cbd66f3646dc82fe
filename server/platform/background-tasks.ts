import type { Logger } from 'pino';

/** Best-effort work that no request waits for. Work that must survive a crash is a job instead. */
export interface BackgroundTasks {
  /** Starts `task` now and logs its failure under `name`. */
  start: (name: string, task: () => unknown) => void;
  waitUntilIdle: () => Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<void>>();

  async function runTask(name: string, task: () => unknown): Promise<void> {
    try {
      await task();
    } catch (error) {
      logger.error({ err: error, task: name }, 'Background task failed');
    }
  }

  return {
    start(name, task) {
      const runningTask = runTask(name, task).finally(() => runningTasks.delete(runningTask));
      runningTasks.add(runningTask);
    },
    async waitUntilIdle() {
      while (runningTasks.size > 0) await Promise.all(runningTasks);
    },
  };
}
