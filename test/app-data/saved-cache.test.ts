import savedCache from '../fixtures/app-cache-v1.json';
import { createFakePlatform } from '../stand-ins/fake-platform';
import { waitUntil } from '../support/wait-until';
import { startBackend, startRuntime } from './test-runtime';

// The fixture is what version 1 left in MMKV. If a test here fails, add a migration: never edit it.
const SAVED_RECORDS = Object.fromEntries(
  Object.entries(savedCache).map(([key, record]) => [key, JSON.stringify(record)]),
);
const QUEUED_TEXT = { id: savedCache.outbox.data[0]!.id, to: '+14155550123', body: 'Yes, 9 to 1.' };

async function openCache(records: Record<string, string>) {
  const backend = await startBackend();
  const runtime = startRuntime(
    backend.apiUrl,
    createFakePlatform({ token: backend.token, records }),
  );
  return { backend, initialStatus: runtime.getStatus(), initialState: runtime.getState() };
}

it('opens the inbox and drafts of a version 1 cache before any response', async () => {
  const { initialStatus, initialState } = await openCache(SAVED_RECORDS);

  expect(initialStatus).toBe('signedIn');
  expect(Object.values(initialState.replica.items)).toMatchObject([
    { body: 'Are you open Saturday?' },
  ]);
  expect(initialState.drafts).toMatchObject([{ draft: { body: 'Bring the old valve' } }]);
});

it('sends the text queued in a version 1 cache under its original ID', async () => {
  const { backend } = await openCache(SAVED_RECORDS);

  await waitUntil(() => expect(backend.listRequests('sendText')).toMatchObject([QUEUED_TEXT]));
});

it('still sends the queued text if the saved replica is corrupt', async () => {
  const { backend } = await openCache({ ...SAVED_RECORDS, replica: '{"version":1,"da' });

  await waitUntil(() => expect(backend.listRequests('sendText')).toMatchObject([QUEUED_TEXT]));
});
