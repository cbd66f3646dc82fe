import { createApiClient } from '@inbox/dev/client/api-client';
import { createFakePlatform } from '../stand-ins/fake-platform';
import { TEST_PASSWORD } from '../support/test-business';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { startBackend, startRuntime, startSignedInRuntime } from './test-runtime';

const server = setUpTestServer();

/** Signs out while no server answers, and then stops the app. */
async function signOutOffline() {
  const { email } = await server.createBusiness();
  const signIn = async () => (await server.api.signIn({ email, password: TEST_PASSWORD })).token;
  const token = await signIn();
  const platform = createFakePlatform({ token });
  const unreachableBackend = await startBackend();
  unreachableBackend.setReachable(false);
  const runtime = startRuntime(unreachableBackend.apiUrl, platform);
  await runtime.session.signOut();
  runtime.stop();
  return { platform, signIn, signedOutApi: createApiClient(server.origin, token) };
}

it('ends the session when the connection returns', async () => {
  const { backend, runtime, setOnline } = await startSignedInRuntime();
  setOnline(false);
  await runtime.session.signOut();
  await runtime.catchUp();

  setOnline(true);

  await waitUntil(() => expect(backend.listRequests('signOut')).toHaveLength(1));
});

it('ends the session after a restart', async () => {
  const { platform, signedOutApi } = await signOutOffline();

  startRuntime(server.origin, platform);

  await waitUntil(() => expect(signedOutApi.getAccount()).rejects.toMatchObject({ status: 401 }));
});

it('leaves a later session signed in', async () => {
  const { platform, signIn } = await signOutOffline();
  await platform.tokenStore.writeToken(await signIn());

  const runtime = startRuntime(server.origin, platform);
  await waitUntil(() => expect(platform.revocationStore.readToken()).toBeNull());
  await runtime.catchUp();

  expect(runtime.getStatus()).toBe('signedIn');
});

it('forgets a token whose session has already ended', async () => {
  const { platform, signedOutApi } = await signOutOffline();
  await signedOutApi.signOut();

  startRuntime(server.origin, platform);

  await waitUntil(() => expect(platform.revocationStore.readToken()).toBeNull());
});
