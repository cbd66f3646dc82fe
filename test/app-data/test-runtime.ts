import { createDataRuntime } from '../../app/data/create-data-runtime';
import { selectSessionStatus } from '../../app/data/session/session-selectors';
import { startFakeBackend, type FakeBackendOptions } from '../stand-ins/fake-backend';
import { createFakePlatform, type FakePlatform } from '../stand-ins/fake-platform';
import { waitUntil } from '../support/wait-until';

const cleanups: (() => unknown)[] = [];

export async function stopRuntimes() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

afterEach(stopRuntimes);

/** Runs the app's data layer in Node, without React. It is stopped after the test. */
export function startRuntime(apiUrl: string, platform: FakePlatform) {
  const runtime = createDataRuntime({ apiUrl, providers: {}, platform });
  const stop = runtime.start();
  cleanups.push(stop);
  const { getState } = runtime.store;
  const getStatus = () => selectSessionStatus(getState());
  const waitForStatus = (status: string) => waitUntil(() => expect(getStatus()).toBe(status));
  return { ...runtime, platform, stop, getState, getStatus, waitForStatus };
}

export async function startBackend(options?: FakeBackendOptions) {
  const backend = await startFakeBackend(options);
  cleanups.push(backend.close);
  return backend;
}

/** Starts a fake backend, and a runtime that is signed in and connected to it. */
export async function startSignedInRuntime() {
  const backend = await startBackend();
  const platform = createFakePlatform({ token: backend.token });
  const runtime = startRuntime(backend.apiUrl, platform);
  await waitUntil(() => expect(backend.hasSocket()).toBe(true));
  function setOnline(isOnline: boolean) {
    backend.setReachable(isOnline);
    platform.setConnected(isOnline);
  }
  return { backend, platform, runtime, setOnline };
}
