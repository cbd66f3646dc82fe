import { DAY_MS } from '@inbox/server/platform/time';
import { listAllItems } from '../../test/support/list-all-items';
import { setUpTestServer } from '../../test/support/test-server';
import { waitUntil } from '../../test/support/wait-until';
import { createApiClient, type ApiClient } from '../client/api-client';
import { createDemoAccount } from './create-demo-account';
import { DEMO_BUSINESS } from './demo-business';
import { replayDemoHistory } from './replay-demo-history';

const server = setUpTestServer();
let api: ApiClient;

beforeAll(async () => {
  await replayDemoHistory({ databaseUrl: server.databaseUrl }, await createDemoAccount(server));
  const { token } = await server.api.signIn(DEMO_BUSINESS);
  api = createApiClient(server.origin, token);
});

test('the demo inbox holds every kind of item', async () => {
  const kinds = (await listAllItems(api)).map((item) => item.kind);

  expect(new Set(kinds)).toEqual(new Set(['call', 'voicemail', 'sms', 'email', 'note']));
});

test('the history starts about a week ago', async () => {
  const timesMs = (await listAllItems(api)).map((item) => Date.parse(item.occurredAt));

  expect(Math.min(...timesMs)).toBeLessThan(Date.now() - 5 * DAY_MS);
});

test('the server with the real clock sends every text', async () => {
  const dueTexts = (await listAllItems(api)).filter(
    ({ kind, direction, sendAt }) => kind === 'sms' && direction === 'out' && !sendAt,
  );

  await waitUntil(() => expect(server.smsNetwork.sentTexts).toHaveLength(dueTexts.length));
});
