import type { Tombstone } from '@inbox/core/contract/sync';
import type { ServerContext } from './context';
import type { Database, Row } from './db/database';
import { defineQuery } from './db/define-query';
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

interface WriteSteps<Prepared, State, Result> {
  /** Runs before the lock, so that a slow insert, such as a large file, does not delay calls. */
  prepare: (tx: Database) => Promise<Prepared>;
  /** Runs under the lock. Its first statements share the round trip that takes the lock. */
  read: (tx: Database) => Promise<State>;
  apply: (write: WorkspaceWrite, state: State, prepared: Prepared) => Promise<Result>;
}

const incrementSequence = defineQuery((db, { workspaceId }: { workspaceId: string }) =>
  db
    .updateTable('workspaces')
    .set((eb) => ({ sequence: eb('sequence', '+', 1) }))
    .where('id', '=', workspaceId)
    .returningAll(),
);

/** The `prepare` or `read` step of a write that needs none. */
export function skipStep(): Promise<void> {
  return Promise.resolve();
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
  return writeWorkspaceInSteps(context, workspaceId, {
    prepare: skipStep,
    read: skipStep,
    apply: (write) => operation(write),
  });
}

/** `writeWorkspace` for arrivals, with a shorter lock. All steps run in one transaction. */
export async function writeWorkspaceInSteps<Prepared, State, Result>(
  context: ServerContext,
  workspaceId: string,
  { prepare, read, apply }: WriteSteps<Prepared, State, Result>,
): Promise<Result> {
  const afterCommitTasks: (() => unknown)[] = [];
  const result = await context.db.runPipelinedTransaction('write', async (tx) => {
    const prepared = await prepare(tx);
    const [[workspace], state] = await Promise.all([
      incrementSequence(tx, { workspaceId }),
      read(tx),
    ]);
    if (!workspace) throw createNotFoundError('business');
    const { sequence } = workspace;
    afterCommitTasks.push(() => context.bus.publish({ type: 'sequence', workspaceId, sequence }));
    const write: WorkspaceWrite = {
      tx,
      workspace,
      sequence,
      now: context.clock.now(),
      afterCommit: (task) => afterCommitTasks.push(task),
    };
    return apply(write, state, prepared);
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
