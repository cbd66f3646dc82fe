import { apiContract } from '@inbox/core/contract/api-contract';
import { LIMITS } from '@inbox/core/limits';
import { setUpTestServer, startTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';

const server = setUpTestServer();

test('/openapi.json describes every route of the contract', async () => {
  const { paths } = await (await server.api.fetchPath('/openapi.json')).json();

  const operations = Object.values<Record<string, { operationId: string }>>(paths).flatMap(
    Object.values,
  );
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(apiContract).sort(),
  );
});

test.each([
  ['malformed JSON', '{', 400, /JSON/],
  ['a missing field', '{}', 400, /"email" is required/],
  ['a body that is not an object', '7', 400, /"email" is required/],
  ['a body over 1 MB', JSON.stringify('x'.repeat(LIMITS.jsonBodyBytes)), 413, /1 MB/],
])('answers %s with a code and a message', async (_, body, status, expectedMessage) => {
  const response = await server.api.fetchPath('/v1/auth/sign-in', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({
    code: expect.any(String),
    message: expect.stringMatching(expectedMessage),
  });
});

test.each([
  ['POST', '/v1/auth/sign-out', 'application/json'],
  ['POST', '/v1/auth/sign-out', 'application/x-www-form-urlencoded'],
  ['DELETE', '/v1/busy-period', 'application/json'],
])('accepts %s %s as %s with an empty body', async (method, path, contentType) => {
  const { api } = await server.createBusiness();

  const response = await api.fetchPath(path, { method, headers: { 'content-type': contentType } });

  expect(response.status).toBe(200);
});

test.each(['text/plain', 'application/x-www-form-urlencoded'])(
  'reads JSON that is sent as %s',
  async (contentType) => {
    const response = await server.api.fetchPath('/v1/auth/password-reset', {
      method: 'POST',
      headers: { 'content-type': contentType },
      body: JSON.stringify({ email: 'jo@example.org' }),
    });

    expect(response.status).toBe(200);
  },
);

test('names the limit of an overlong URL', async () => {
  await expect(server.api.listConversations({ q: 'x'.repeat(20_000) })).rejects.toMatchObject({
    status: 431,
    message: expect.stringContaining('16 KB'),
  });
});

test.each(['/account/%zz', '/acount'])('shows a browser a page for %s', async (path) => {
  const response = await server.api.fetchPath(path, { headers: { 'sec-fetch-dest': 'document' } });

  expect(response.status).toBe(404);
  expect(response.headers.get('content-type')).toContain('text/html');
});

test('does not keep a connection alive after a request that overlaps the stop', async () => {
  const stoppingServer = await startTestServer(server.databaseUrl);
  const { token } = await server.createBusiness();
  let stopped: Promise<void> | undefined;
  jest.spyOn(stoppingServer.context.providers.telephony, 'search').mockImplementation(async () => {
    stopped = stoppingServer.stop();
    await waitUntil(() => expect(fetch(`${stoppingServer.origin}/healthz`)).rejects.toThrow());
    return [];
  });

  const response = await fetch(`${stoppingServer.origin}/v1/numbers/available?type=toll_free`, {
    headers: { authorization: `Bearer ${token}` },
  });
  await stopped;

  expect(response.headers.get('connection')).toBe('close');
});
