import type { FakeBackend } from '../stand-ins/fake-backend';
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
