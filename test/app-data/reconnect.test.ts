import { api } from '../../app/data/api/api';
import { FakeApiError, type FakeBackend } from '../stand-ins/fake-backend';
import { CUSTOMER_PHONE } from '../stand-ins/model-builders';
import { waitUntil } from '../support/wait-until';
import { startSignedInRuntime } from './test-runtime';

// Half of the request timeout, after which a stalled request would end by itself.
const RECOVERY_TIMEOUT_MS = 10_000;

/** Resolves when the route's next request arrives. That request never gets a response. */
function stallNextRequest(backend: FakeBackend, name: 'getChanges' | 'sendText') {
  return new Promise<void>((resolve) => {
    backend.handle(name, () => {
      backend.restoreHandler(name);
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}

it('repeats a send that stalled on a lost network as soon as the network returns', async () => {
  const { backend, runtime, setOnline } = await startSignedInRuntime();
  const stalledRequest = stallNextRequest(backend, 'sendText');
  runtime.outbox.sendMessage({ kind: 'sms', to: CUSTOMER_PHONE, body: 'On my way' });
  await stalledRequest;

  setOnline(false);
  setOnline(true);

  await waitUntil(() => expect(backend.data.items.size).toBe(1), RECOVERY_TIMEOUT_MS);
});

it('is online as soon as the network returns, although a pull stalled on the lost one', async () => {
  const { backend, runtime, setOnline } = await startSignedInRuntime();
  const stalledRequest = stallNextRequest(backend, 'getChanges');
  void runtime.catchUp();
  await stalledRequest;

  setOnline(false);
  setOnline(true);

  await waitUntil(() => expect(runtime.getState().device.isOnline).toBe(true), RECOVERY_TIMEOUT_MS);
});

it('repeats a send that a gateway drops only after a reachability check', async () => {
  const { backend, runtime } = await startSignedInRuntime();
  // The query of a mounted screen. Each successful refetch marks the server as reachable.
  await runtime.store.dispatch(api.endpoints.getNotificationPrefs.initiate({}));
  await runtime.catchUp();
  const pullCounts: number[] = [];
  backend.handle('sendText', () => {
    pullCounts.push(backend.listRequests('getChanges').length);
    throw new FakeApiError(502, 'Bad Gateway' as never);
  });

  runtime.outbox.sendMessage({ kind: 'sms', to: CUSTOMER_PHONE, body: 'On my way' });

  await waitUntil(() => expect(pullCounts.length).toBeGreaterThan(1), RECOVERY_TIMEOUT_MS);
  expect(pullCounts[1]).toBeGreaterThan(pullCounts[0]!);
});
