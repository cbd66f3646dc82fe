import { createDataRuntime } from '../../app/data/create-data-runtime';
import { CUSTOMER_PHONE } from '../stand-ins/model-builders';
import { waitUntil } from '../support/wait-until';
import { startSignedInRuntime } from './test-runtime';

type App = Awaited<ReturnType<typeof startSignedInRuntime>>;

const listRequestedBodies = ({ backend }: App) =>
  backend.listRequests('sendText').map(({ body }) => body);

const waitForRegistration = ({ platform }: App, expected: boolean) =>
  waitUntil(() => expect(platform.backgroundScheduler.isRegistered()).toBe(expected));

async function queueTextsOffline(...bodies: string[]) {
  const app = await startSignedInRuntime();
  app.setOnline(false);
  for (const body of bodies) {
    app.runtime.outbox.sendMessage({ kind: 'sms', to: CUSTOMER_PHONE, body });
  }
  return app;
}

/** Ends the process, and loads the app again as the system does: no screen starts the runtime. */
function relaunchHeadless({ backend, platform, runtime }: App) {
  platform.setForeground(false);
  runtime.stop();
  return createDataRuntime({ apiUrl: backend.apiUrl, providers: {}, platform });
}

function runTaskOnline({ backend, platform }: App) {
  backend.setReachable(true);
  return platform.backgroundScheduler.runTask();
}

describe('registration', () => {
  it('begins when a text is queued', async () => {
    const app = await queueTextsOffline('On my way');

    await waitForRegistration(app, true);
  });

  it('begins on leaving the app after an offline sign-out', async () => {
    const app = await queueTextsOffline();
    await app.runtime.session.signOut();

    app.platform.setForeground(false);

    await waitForRegistration(app, true);
  });

  it('ends once the open app has sent its queue', async () => {
    const app = await queueTextsOffline('On my way');
    await waitForRegistration(app, true);

    app.setOnline(true);

    await waitForRegistration(app, false);
  });

  it('does not end during the task’s own run', async () => {
    const app = await queueTextsOffline('On my way');
    relaunchHeadless(app);

    await runTaskOnline(app);

    expect(app.platform.backgroundScheduler.isRegistered()).toBe(true);
  });
});

describe('a run', () => {
  it('sends the queue of a suspended app, once and in order', async () => {
    const app = await queueTextsOffline('First', 'Second', 'Third');
    app.platform.setForeground(false);

    await runTaskOnline(app);

    expect(listRequestedBodies(app)).toEqual(['First', 'Second', 'Third']);
  });

  it('sends the queue of a terminated app, once and in order', async () => {
    const app = await queueTextsOffline('First', 'Second', 'Third');
    relaunchHeadless(app);

    await runTaskOnline(app);

    expect(listRequestedBodies(app)).toEqual(['First', 'Second', 'Third']);
  });

  it('removes a sent text from the saved outbox', async () => {
    const app = await queueTextsOffline('On my way');
    relaunchHeadless(app);

    await runTaskOnline(app);

    expect(JSON.parse(app.platform.records.get('outbox')!).data).toEqual([]);
  });

  it('leaves the text to the next run if the server is unreachable', async () => {
    const app = await queueTextsOffline('On my way');
    relaunchHeadless(app);

    await app.platform.backgroundScheduler.runTask();
    await runTaskOnline(app);

    expect(listRequestedBodies(app)).toEqual(['On my way']);
  });

  it('ends a session that was signed out offline', async () => {
    const app = await queueTextsOffline();
    await app.runtime.session.signOut();
    await app.runtime.catchUp();
    relaunchHeadless(app);

    await runTaskOnline(app);

    expect(app.platform.revocationStore.readToken()).toBeNull();
  });

  it('makes no request if nothing is queued', async () => {
    const app = await startSignedInRuntime();
    await app.runtime.catchUp();
    relaunchHeadless(app);
    const requestCount = app.backend.listRequests('getChanges').length;

    await runTaskOnline(app);

    expect(app.backend.listRequests('getChanges')).toHaveLength(requestCount);
  });
});

describe('an app that is opened during a run', () => {
  let app: App;
  let runtime: ReturnType<typeof relaunchHeadless>;
  let stopRuntime: () => void;

  beforeEach(async () => {
    app = await queueTextsOffline('On my way');
    runtime = relaunchHeadless(app);
    const taskRun = runTaskOnline(app);
    app.platform.setForeground(true);
    stopRuntime = runtime.start();
    await taskRun;
  });

  afterEach(() => stopRuntime());

  it('sends the text once', () => {
    expect(listRequestedBodies(app)).toEqual(['On my way']);
  });

  it('keeps syncing after the run', async () => {
    const { conversation } = app.backend.addThread();

    await waitUntil(() =>
      expect(runtime.store.getState().replica.conversations).toHaveProperty(conversation.id),
    );
  });
});

it('is in the foreground when the app is opened after a run', async () => {
  const app = await queueTextsOffline('On my way');
  const runtime = relaunchHeadless(app);
  await runTaskOnline(app);

  app.platform.setForeground(true);
  const stopRuntime = runtime.start();

  expect(runtime.store.getState().device.isForeground).toBe(true);
  stopRuntime();
});
