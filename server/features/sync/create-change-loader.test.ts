import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { setUpTestServer } from '../../../test/support/test-server';
import { createChangeLoader } from './create-change-loader';

const server = setUpTestServer();
let loadChanges: ReturnType<typeof createChangeLoader>;
let workspaceId: string;

beforeEach(async () => {
  loadChanges = createChangeLoader(server.context.db);
  ({ workspaceId } = await server.createBusiness());
});

test('simultaneous equal requests share one read', async () => {
  const [first, second] = await Promise.all([
    loadChanges(workspaceId, { since: 1 }),
    loadChanges(workspaceId, { since: 1 }),
  ]);

  expect(second).toBe(first);
});

test('a request does not join a read that has started', async () => {
  const startedRead = loadChanges(workspaceId, { since: 1 });
  await yieldToEventLoop();

  expect(await loadChanges(workspaceId, { since: 1 })).not.toBe(await startedRead);
});

test('simultaneous requests with different cursors get their own changes', async () => {
  const results = await Promise.all([
    loadChanges(workspaceId, {}),
    loadChanges(workspaceId, { since: 1 }),
  ]);

  expect(results).toMatchObject([{ isSnapshot: true }, { isSnapshot: false }]);
});

test('simultaneous requests of different workspaces get their own changes', async () => {
  const workspaceIds = [workspaceId, (await server.createBusiness()).workspaceId];

  const results = await Promise.all(workspaceIds.map((id) => loadChanges(id, {})));

  expect(results.map(({ business }) => business?.workspace.id)).toEqual(workspaceIds);
});
