import { apiContract } from '@inbox/core/contract/api-contract';
import { LIMITS } from '@inbox/core/limits';
import { setUpTestServer } from '../../../test/support/test-server';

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
