import type { Tombstone } from '@inbox/core/contract/sync';
import type { ServerContext } from './context';
import type { Database, Row } from './db/database';
import { createNotFoundError } from './http/api-error';

/** A transaction that holds its workspace's lock. It must make no network call. */
export interface WorkspaceWrite {
  /** Pipelined: statements that are started together run in call order, in one round trip. */
  tx: Database;
  /** The locked row. */
  workspace: Row<'workspaces'>;
  /** The value to store in the `sequence` column of every replicated row that this write changes. */
  sequence: number;
  now: Date;
  /** Runs `task` in the background after the commit. It is lost if the process dies. */
  afterCommit: (task: () => unknown) => void;
}

/**
 * The one write path for workspace data. Incrementing the workspace's counter takes its row lock,
 * which makes sequences follow commit order and serializes check-then-write rules.
 */
export function writeWorkspace<Result>(
  context: ServerContext,
  workspaceId: string,
  operation: (write: WorkspaceWrite) => Promise<Result>,
): Promise<Result> {
  return prepareAndWriteWorkspace(context, workspaceId, () => Promise.resolve(), operation);
}

/**
 * `writeWorkspace` that first runs `prepare` in the same transaction without the lock, so that a
 * slow insert, such as a large file, does not delay the workspace's calls.
 */
export async function prepareAndWriteWorkspace<Prepared, Result>(
  context: ServerContext,
  workspaceId: string,
  prepare: (tx: Database) => Promise<Prepared>,
  operation: (write: WorkspaceWrite, prepared: Prepared) => Promise<Result>,
): Promise<Result> {
  const afterCommitTasks: (() => unknown)[] = [];
  const result = await context.db.runPipelinedTransaction('write', async (tx) => {
    const prepared = await prepare(tx);
    const workspace = await tx
      .updateTable('workspaces')
      .set((eb) => ({ sequence: eb('sequence', '+', 1) }))
      .where('id', '=', workspaceId)
      .returningAll()
      .executeTakeFirstOrThrow(() => createNotFoundError('business'));
    const { sequence } = workspace;
    afterCommitTasks.push(() => context.bus.publish({ type: 'sequence', workspaceId, sequence }));
    const write: WorkspaceWrite = {
      tx,
      workspace,
      sequence,
      now: context.clock.now(),
      afterCommit: (task) => afterCommitTasks.push(task),
    };
    return operation(write, prepared);
  });
  for (const task of afterCommitTasks) context.backgroundTasks.start('after-commit', task);
  return result;
}

/** Makes the change feed resend the Business document. */
export async function markBusinessChanged(write: WorkspaceWrite): Promise<void> {
  await write.tx
    .updateTable('workspaces')
    .set({ businessSequence: write.sequence })
    .where('id', '=', write.workspace.id)
    .execute();
}

export async function insertTombstone(
  write: WorkspaceWrite,
  tombstone: Omit<Tombstone, 'sequence'>,
): Promise<void> {
  const row = { ...tombstone, workspaceId: write.workspace.id, sequence: write.sequence };
  // A conversation shares its contact's ID, so it can be created and deleted more than once.
  await write.tx
    .insertInto('tombstones')
    .values(row)
    .onConflict((conflict) => conflict.columns(['workspaceId', 'entity', 'id']).doUpdateSet(row))
    .execute();
}
