import fc from 'fast-check';
import { FakeApiError, type FakeBackend } from '../stand-ins/fake-backend';
import { CUSTOMER_PHONE } from '../stand-ins/model-builders';
import { waitUntil } from '../support/wait-until';
import { startRuntime, startSignedInRuntime, stopRuntimes } from './test-runtime';

const OPTED_OUT = { code: 'opted_out', message: 'They opted out of texts.' };
const QUOTE_FILE = {
  uri: 'file:///quote.pdf',
  name: 'Quote #1.pdf',
  contentType: 'application/pdf',
};

const buildText = (body: string) => ({ kind: 'sms' as const, to: CUSTOMER_PHONE, body });
const listStoredBodies = (backend: FakeBackend) =>
  [...backend.data.items.values()].map(({ body }) => body);

function rejectText(backend: FakeBackend, body: string) {
  backend.handle('sendText', (input) => {
    if (input.body === body) throw new FakeApiError(409, OPTED_OUT);
    return backend.defaultHandlers.sendText!(input);
  });
}

it('saves a message before sendMessage returns', async () => {
  const { platform, runtime } = await startSignedInRuntime();

  const id = runtime.outbox.sendMessage(buildText('On my way'));

  expect(JSON.parse(platform.records.get('outbox')!).data).toMatchObject([{ id }]);
});

it('shows one toast when a text is sent', async () => {
  const { platform, runtime } = await startSignedInRuntime();

  runtime.outbox.sendMessage(buildText('On my way'));

  await waitUntil(() => expect(runtime.getState().outbox).toEqual([]));
  expect(platform.toasts).toEqual([{ preset: 'done', title: 'Text sent' }]);
});

it('shows a toast when the server later fails a sent text', async () => {
  const { backend, platform, runtime } = await startSignedInRuntime();
  const id = runtime.outbox.sendMessage(buildText('On my way'));
  await waitUntil(() => expect(runtime.getState().outbox).toEqual([]));

  const failureReason = 'That number is a landline.';
  backend.publish({ items: [{ ...backend.data.items.get(id)!, status: 'failed', failureReason }] });

  await waitUntil(() =>
    expect(platform.toasts.at(-1)).toEqual({
      preset: 'error',
      title: 'Text failed',
      message: failureReason,
    }),
  );
});

it('fails a refused message with the server’s sentence, and sends the next one', async () => {
  const { backend, runtime } = await startSignedInRuntime();
  rejectText(backend, 'First');

  const id = runtime.outbox.sendMessage(buildText('First'));
  runtime.outbox.sendMessage(buildText('Second'));

  await waitUntil(() =>
    expect(runtime.getState().outbox).toMatchObject([{ id, failureReason: OPTED_OUT.message }]),
  );
  expect(listStoredBodies(backend)).toEqual(['Second']);
});

it('retries a failed message under the same ID', async () => {
  const { backend, runtime } = await startSignedInRuntime();
  rejectText(backend, 'First');
  const id = runtime.outbox.sendMessage(buildText('First'));
  await waitUntil(() => expect(runtime.getState().outbox[0]!.failureReason).not.toBeNull());
  backend.restoreHandler('sendText');

  await runtime.outbox.retryMessage(id);

  await waitUntil(() => expect([...backend.data.items.keys()]).toEqual([id]));
});

it('retries by itself after a 500', async () => {
  const { backend, runtime } = await startSignedInRuntime();
  backend.handle('sendText', () => {
    backend.restoreHandler('sendText');
    throw new Error('Database is restarting');
  });

  runtime.outbox.sendMessage(buildText('On my way'));

  await waitUntil(() => expect(listStoredBodies(backend)).toEqual(['On my way']));
});

it('fails a message after five 500s', async () => {
  const { backend, runtime } = await startSignedInRuntime();
  backend.handle('sendText', () => {
    throw new Error('Database is unavailable');
  });

  runtime.outbox.sendMessage(buildText('On my way'));

  await waitUntil(() => expect(runtime.getState().outbox[0]!.failureReason).not.toBeNull());
  expect(backend.listRequests('sendText')).toHaveLength(5);
});

it('never sends a message that was cancelled while offline', async () => {
  const { backend, runtime, setOnline } = await startSignedInRuntime();
  setOnline(false);
  const id = runtime.outbox.sendMessage(buildText('Wrong price'));
  runtime.outbox.sendMessage(buildText('Right price'));

  await runtime.outbox.cancelMessage(id);
  setOnline(true);

  await waitUntil(() => expect(runtime.getState().outbox).toEqual([]));
  expect(listStoredBodies(backend)).toEqual(['Right price']);
});

it('refuses to cancel a message whose request is in flight', async () => {
  const { backend, runtime } = await startSignedInRuntime();
  const cancelResults: boolean[] = [];
  backend.handle('sendText', async (input) => {
    cancelResults.push(await runtime.outbox.cancelMessage(input.id));
    return backend.defaultHandlers.sendText!(input);
  });

  runtime.outbox.sendMessage(buildText('On my way'));

  await waitUntil(() => expect(cancelResults).toEqual([false]));
});

it('uploads an attachment after a restart, and then deletes its local copy', async () => {
  const { backend, platform, runtime, setOnline } = await startSignedInRuntime();
  setOnline(false);
  const attachments = [await runtime.outbox.importAttachment(QUOTE_FILE)];
  const id = runtime.outbox.sendMessage({
    kind: 'email',
    to: 'dana@example.com',
    body: 'Attached',
    attachments,
  });
  runtime.stop();
  setOnline(true);

  startRuntime(backend.apiUrl, platform);

  await waitUntil(() => expect(platform.files.size).toBe(0));
  expect(backend.data.items.get(id)!.attachments).toMatchObject([
    { name: QUOTE_FILE.name, size: attachments[0]!.size },
  ]);
});

it('fails a message whose attachment has disappeared, naming the file', async () => {
  const { platform, runtime } = await startSignedInRuntime();
  const attachments = [await runtime.outbox.importAttachment(QUOTE_FILE)];
  platform.files.clear();

  runtime.outbox.sendMessage({ ...buildText('Attached'), attachments });

  await waitUntil(() =>
    expect(runtime.getState().outbox[0]!.failureReason).toContain(QUOTE_FILE.name),
  );
});

it('stores every message once and in order, across outages, lost responses and restarts', async () => {
  const stepNames = ['send', 'disconnect', 'reconnect', 'loseResponse', 'restart', 'pull'] as const;
  const stepArbitrary = fc.constantFrom(...stepNames);

  async function runSteps(steps: (typeof stepNames)[number][]) {
    const { backend, platform, setOnline, ...app } = await startSignedInRuntime();
    let { runtime } = app;
    const expectedBodies: string[] = [];
    let lostResponseCount = 0;
    backend.handle('sendText', (input) => {
      if (lostResponseCount > 0) backend.setReachable(false);
      lostResponseCount = Math.max(0, lostResponseCount - 1);
      return backend.defaultHandlers.sendText!(input);
    });
    const actions = {
      send() {
        expectedBodies.push(`Text ${expectedBodies.length}`);
        runtime.outbox.sendMessage(buildText(expectedBodies.at(-1)!));
      },
      disconnect: () => setOnline(false),
      reconnect: () => setOnline(true),
      loseResponse: () => (lostResponseCount += 1),
      restart() {
        runtime.stop();
        runtime = startRuntime(backend.apiUrl, platform);
      },
      pull: () => runtime.catchUp(),
    };

    for (const step of steps) await actions[step]();
    lostResponseCount = 0;
    setOnline(true);

    await waitUntil(() => expect(runtime.getState().outbox).toEqual([]));
    expect(listStoredBodies(backend)).toEqual(expectedBodies);
  }

  await fc.assert(
    fc
      .asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }), runSteps)
      .afterEach(stopRuntimes),
    { seed: 11, numRuns: 30 },
  );
});
