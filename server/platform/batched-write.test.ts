import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { holdLock } from '../../test/support/hold-lock';
import { setUpTestServer } from '../../test/support/test-server';
import { getWorkspace } from '../features/workspaces/workspaces';
import type { WorkspaceWrite } from './workspace-write';

const server = setUpTestServer();
let firstId: string;
let secondId: string;

beforeEach(async () => {
  firstId = (await server.createBusiness()).workspaceId;
  secondId = (await server.createBusiness()).workspaceId;
});

async function getTransactionId({ tx }: WorkspaceWrite) {
  const { rows } = await sql<{ id: number }>`select txid_current() as id`.execute(tx);
  return rows[0].id;
}

const getSequence = async (write: WorkspaceWrite) => write.sequence;

const lockWorkspace = (workspaceId: string) =>
  holdLock(server.context.settings.databaseUrl, 'select from workspaces where id = $1 for update', [
    workspaceId,
  ]);

test('concurrent writes to different workspaces share a transaction', async () => {
  const [firstTransactionId, secondTransactionId] = await Promise.all([
    server.context.writeInBatch(firstId, getTransactionId),
    server.context.writeInBatch(secondId, getTransactionId),
  ]);

  expect(firstTransactionId).toBe(secondTransactionId);
});

test('each write of a batch gets its own workspace and result', async () => {
  const workspaceIds = await Promise.all(
    [firstId, secondId].map((id) =>
      server.context.writeInBatch(id, async (write) => write.workspace.id),
    ),
  );

  expect(workspaceIds).toEqual([firstId, secondId]);
});

test('concurrent writes to one workspace get consecutive sequences in call order', async () => {
  const { sequence } = await getWorkspace(server.context.db, firstId);

  const sequences = await Promise.all(
    [firstId, firstId, firstId].map((id) => server.context.writeInBatch(id, getSequence)),
  );

  expect(sequences).toEqual([sequence + 1, sequence + 2, sequence + 3]);
});

test('more writes to a locked workspace than the pool has connections do not delay another', async () => {
  const lock = await lockWorkspace(firstId);
  const blockedWrites = Array.from({ length: server.context.settings.databasePoolSize + 1 }, () =>
    server.context.writeInBatch(firstId, getSequence),
  );

  const sequence = await server.context.writeInBatch(secondId, getSequence);

  expect(await getWorkspace(server.context.db, secondId)).toMatchObject({ sequence });
  await lock.commit();
  await Promise.all(blockedWrites);
});

test('a write to a locked workspace commits after the lock is released', async () => {
  const lock = await lockWorkspace(firstId);
  const write = server.context.writeInBatch(firstId, getSequence);
  await lock.waitForWaiter();

  await lock.commit();

  const sequence = await write;
  expect(await getWorkspace(server.context.db, firstId)).toMatchObject({ sequence });
});

test('a stalled batch does not block a later write to another workspace', async () => {
  const lock = await holdLock(server.context.settings.databaseUrl, 'lock table tombstones');
  const stalledWrite = server.context.writeInBatch(firstId, ({ tx }) =>
    sql`select from tombstones`.execute(tx),
  );
  await lock.waitForWaiter();

  const sequence = await server.context.writeInBatch(secondId, getSequence);

  expect(await getWorkspace(server.context.db, secondId)).toMatchObject({ sequence });
  await lock.commit();
  await stalledWrite;
});

test('a write to a deleted workspace fails with 404', async () => {
  await expect(server.context.writeInBatch(randomUUID(), getSequence)).rejects.toMatchObject({
    status: 404,
  });
});

describe('when one write of a batch fails', () => {
  async function runBatchWithFailure() {
    const afterCommitTask = jest.fn();
    const results = await Promise.allSettled([
      server.context.writeInBatch(firstId, ({ tx }) => sql`select 1 / 0`.execute(tx)),
      server.context.writeInBatch(secondId, async (write) => write.afterCommit(afterCommitTask)),
    ]);
    return { results, afterCommitTask };
  }

  test('only that write is rejected', async () => {
    const { results } = await runBatchWithFailure();

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });

  test('another write is committed once', async () => {
    const { sequence } = await getWorkspace(server.context.db, secondId);

    await runBatchWithFailure();

    expect(await getWorkspace(server.context.db, secondId)).toMatchObject({
      sequence: sequence + 1,
    });
  });

  test('another write’s after-commit task runs once', async () => {
    const { afterCommitTask } = await runBatchWithFailure();

    expect(afterCommitTask).toHaveBeenCalledTimes(1);
  });
});
