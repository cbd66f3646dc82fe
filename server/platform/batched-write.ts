import { awaitWithTimeout, SECOND_MS } from './time';
import {
  writeUnlockedWorkspaces,
  writeWorkspace,
  type WriteContext,
  type WriteOperation,
} from './workspace-write';

const MAX_BATCH_SIZE = 16;
// While PostgreSQL runs one batch's statements, Node prepares the other's.
const MAX_RUNNING_BATCH_COUNT = 2;
// A batch has the fixed cost of about two writes, so fewer than this wait for the running one.
const MIN_CONCURRENT_BATCH_SIZE = 4;
// A slower batch no longer counts as running: on a dead connection it can hang for many minutes.
const STALL_TIMEOUT_MS = SECOND_MS;

/**
 * `writeWorkspace` for small, frequent writes. Those of different workspaces share a transaction,
 * and with it their batched statements and the commit. A write starts at once if no batch runs.
 *
 * If its workspace is locked or its batch fails, a write is repeated alone. So `operation` must be
 * idempotent, and should return an expected refusal instead of throwing it.
 */
export type WriteInBatch = <Result>(
  workspaceId: string,
  operation: WriteOperation<Result>,
) => Promise<Result>;

interface QueuedWrite {
  workspaceId: string;
  operation: WriteOperation<unknown>;
  /** Receives the results of the batch's committed writes, by workspace ID. */
  onBatchEnd: (results: Map<string, unknown>) => void;
}

export function createWriteBatcher(context: WriteContext): WriteInBatch {
  const queuedWrites = new Set<QueuedWrite>();
  // One write for each workspace at a time, so that a locked one occupies only one connection.
  const activeWorkspaceIds = new Set<string>();
  let runningBatchCount = 0;

  function dequeueBatch(): QueuedWrite[] {
    const batch: QueuedWrite[] = [];
    for (const write of queuedWrites) {
      if (batch.length === MAX_BATCH_SIZE) break;
      if (activeWorkspaceIds.has(write.workspaceId)) continue;
      activeWorkspaceIds.add(write.workspaceId);
      queuedWrites.delete(write);
      batch.push(write);
    }
    return batch;
  }

  async function commitBatch(batch: QueuedWrite[]): Promise<Map<string, unknown>> {
    const operations = new Map(batch.map(({ workspaceId, operation }) => [workspaceId, operation]));
    try {
      return await writeUnlockedWorkspaces(context, operations);
    } catch (error) {
      context.logger.warn({ err: error, writeCount: batch.length }, 'Write batch failed');
      return new Map();
    }
  }

  async function runNextBatch(): Promise<void> {
    if (runningBatchCount === MAX_RUNNING_BATCH_COUNT) return;
    if (runningBatchCount > 0 && queuedWrites.size < MIN_CONCURRENT_BATCH_SIZE) return;
    const batch = dequeueBatch();
    if (batch.length === 0) return;
    runningBatchCount += 1;
    const commit = commitBatch(batch);
    await awaitWithTimeout(commit, STALL_TIMEOUT_MS).catch(() =>
      context.logger.warn({ writeCount: batch.length }, 'Write batch stalled'),
    );
    runningBatchCount -= 1;
    scheduleNextBatch();
    const results = await commit;
    for (const { onBatchEnd } of batch) onBatchEnd(results);
  }

  /** Defers the batch so that the other writes of this tick join it. */
  function scheduleNextBatch(): void {
    process.nextTick(() => void runNextBatch());
  }

  return async <Result>(workspaceId: string, operation: WriteOperation<Result>) => {
    const results = await new Promise<Map<string, unknown>>((onBatchEnd) => {
      queuedWrites.add({ workspaceId, operation, onBatchEnd });
      scheduleNextBatch();
    });
    try {
      if (results.has(workspaceId)) return results.get(workspaceId) as Result;
      return await writeWorkspace(context, workspaceId, operation);
    } finally {
      activeWorkspaceIds.delete(workspaceId);
      scheduleNextBatch();
    }
  };
}
