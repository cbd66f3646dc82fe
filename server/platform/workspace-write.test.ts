import { setUpTestServer } from '../../test/support/test-server';
import { skipStep, writeWorkspaceInSteps } from './workspace-write';

const server = setUpTestServer();

test('the read step of concurrent writes runs after each has taken the lock', async () => {
  const { workspaceId } = await server.createBusiness();
  const measureReadLag = () =>
    writeWorkspaceInSteps(server.context, workspaceId, {
      prepare: skipStep,
      read: (tx) =>
        tx
          .selectFrom('workspaces')
          .select('sequence')
          .where('id', '=', workspaceId)
          .executeTakeFirstOrThrow(),
      apply: async (write, row) => write.sequence - row.sequence,
    });

  const lags = await Promise.all([measureReadLag(), measureReadLag(), measureReadLag()]);

  expect(lags).toEqual([0, 0, 0]);
});
