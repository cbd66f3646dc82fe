import type { Tombstone } from '@inbox/core/contract/sync';
import { sql, type Compilable, type Expression } from 'kysely';
import type { ServerContext } from './context';
import type { Database, Row } from './db/database';
import { defineQuery } from './db/define-query';
import { createNotFoundError } from './http/api-error';

/** A transaction that holds its workspace's lock. It must make no network call. */
export interface WorkspaceWrite {
  /** Pipelined: statements that are started together share one round trip. */
  tx: Database;
  /** The locked row. */
  workspace: Row<'workspaces'>;
  /** The value to store in the `sequence` column of every replicated row that this write changes. */
  sequence: number;
  now: Date;
  /** Runs `task` in the background after the commit. It is lost if the process dies. */
  afterCommit: (task: () => unknown) => void;
}

export type WriteOperation<Result> = (write: WorkspaceWrite) => Promise<Result>;

export type WriteContext = Pick<
  ServerContext,
  'db' | 'bus' | 'clock' | 'backgroundTasks' | 'logger'
>;

function buildSequenceIncrement(
  db: Database,
  workspaceId: string | Expression<string>,
): Compilable<Row<'workspaces'>> {
  return db
    .updateTable('workspaces')
    .set((eb) => ({ sequence: eb('sequence', '+', 1) }))
    .where('id', '=', workspaceId)
    .returningAll();
}

const incrementSequence = defineQuery((db, { workspaceId }: { workspaceId: string }) =>
  buildSequenceIncrement(db, workspaceId),
);

const incrementUnlockedSequences = defineQuery(
  (db, { workspaceIds }: { workspaceIds: string[] }) => {
    const unlockedIds = db
      .selectFrom('workspaces')
      .select('id')
      .where('id', '=', sql<string>`any((select ${workspaceIds}::uuid[])::uuid[])`)
      .forNoKeyUpdate()
      .skipLocked();
    return buildSequenceIncrement(db, sql<string>`any(array${unlockedIds})`);
  },
);

/** `operation` calls `startWrite` with each workspace row whose sequence it has incremented. */
async function runWriteTransaction<Result>(
  { db, bus, clock, backgroundTasks }: WriteContext,
  operation: (
    tx: Database,
    startWrite: (workspace: Row<'workspaces'>) => WorkspaceWrite,
  ) => Promise<Result>,
): Promise<Result> {
  const afterCommitTasks: (() => unknown)[] = [];
  const afterCommit: WorkspaceWrite['afterCommit'] = (task) => afterCommitTasks.push(task);
  const result = await db.runPipelinedTransaction('write', (tx) =>
    operation(tx, (workspace) => {
      const { id: workspaceId, sequence } = workspace;
      afterCommit(() => bus.publish({ type: 'sequence', workspaceId, sequence }));
      return { tx, workspace, sequence, now: clock.now(), afterCommit };
    }),
  );
  for (const task of afterCommitTasks) backgroundTasks.start('after-commit', task);
  return result;
}

/**
 * The one write path for workspace data. Incrementing the workspace's counter takes its row lock,
 * which makes sequences follow commit order and serializes check-then-write rules.
 */
export function writeWorkspace<Result>(
  context: WriteContext,
  workspaceId: string,
  operation: WriteOperation<Result>,
): Promise<Result> {
  return runWriteTransaction(context, async (tx, startWrite) => {
    const [workspace] = await incrementSequence(tx, { workspaceId });
    if (!workspace) throw createNotFoundError('business');
    return operation(startWrite(workspace));
  });
}

/**
 * Runs each workspace's operation concurrently in one transaction, and returns the results by
 * workspace ID. A locked or deleted workspace is skipped, so that it cannot delay the others.
 */
export function writeUnlockedWorkspaces<Result>(
  context: WriteContext,
  operations: Map<string, WriteOperation<Result>>,
): Promise<Map<string, Result>> {
  return runWriteTransaction(context, async (tx, startWrite) => {
    const workspaceIds = [...operations.keys()];
    const workspaces = await incrementUnlockedSequences(tx, { workspaceIds });
    const results = new Map<string, Result>();
    await Promise.all(
      workspaces.map(async (workspace) => {
        const operation = operations.get(workspace.id);
        if (operation) results.set(workspace.id, await operation(startWrite(workspace)));
      }),
    );
    return results;
  });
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
