import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../../test/support/test-business';
import { setUpTestServer, startTestServer } from '../../../test/support/test-server';

const server = setUpTestServer({ HOURLY_SIGN_UP_LIMIT: '2', TRUSTED_PROXIES: '127.0.0.1' });

beforeEach(() => server.context.db.deleteFrom('quotas').execute());

const createCredentials = () => ({ email: `${randomUUID()}@example.com`, password: TEST_PASSWORD });
const signInAsUnknownUser = () => server.api.signIn(createCredentials());
const repeatRequest = (count: number, sendRequest: () => Promise<unknown>) =>
  Promise.allSettled(Array.from({ length: count }, sendRequest));

test('a client is throttled after 50 failed sign-ins to different accounts', async () => {
  await repeatRequest(50, signInAsUnknownUser);

  await expect(signInAsUnknownUser()).rejects.toMatchObject({ status: 429 });
});

test('a client behind a trusted proxy is not throttled for another client’s failures', async () => {
  await repeatRequest(50, signInAsUnknownUser);

  const response = await server.api.fetchPath('/v1/auth/sign-in', {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': '203.0.113.7' },
    body: JSON.stringify(createCredentials()),
  });

  expect(response.status).toBe(401);
});

test('an account’s failed sign-ins count on every server', async () => {
  const credentials = createCredentials();
  const otherServer = await startTestServer(server.databaseUrl);
  await repeatRequest(10, () => otherServer.api.signIn(credentials));
  await otherServer.stop();

  await expect(server.api.signIn(credentials)).rejects.toMatchObject({ status: 429 });
});

test('a client is throttled after HOURLY_SIGN_UP_LIMIT sign-ups', async () => {
  await repeatRequest(2, () => server.api.signUp(createCredentials()));

  await expect(server.api.signUp(createCredentials())).rejects.toMatchObject({ status: 429 });
});

test('an address is throttled after five reset requests', async () => {
  const { email } = createCredentials();
  await repeatRequest(5, () => server.api.requestPasswordReset({ email }));

  await expect(server.api.requestPasswordReset({ email })).rejects.toMatchObject({ status: 429 });
});
