type Cleanup = () => unknown;

export interface CleanupStack {
  add: (cleanup: Cleanup) => void;
  /** Runs each cleanup once, in reverse order of registration. */
  run: () => Promise<void>;
}

/** Runs `start`, and releases whatever it had registered if it throws. */
export async function startWithCleanup<Result>(
  start: (cleanups: CleanupStack) => Promise<Result>,
): Promise<Result> {
  const pending: Cleanup[] = [];
  const cleanups: CleanupStack = {
    add: (cleanup) => pending.push(cleanup),
    async run() {
      for (const cleanup of pending.splice(0).reverse()) await cleanup();
    },
  };
  try {
    return await start(cleanups);
  } catch (error) {
    await cleanups.run();
    throw error;
  }
}
