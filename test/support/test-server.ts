import { createApiClient } from '@inbox/dev/client/api-client';
import { createAdjustableClock } from '@inbox/dev/server/adjustable-clock';
import { allocateFreeAddresses } from '@inbox/dev/server/ports';
import { startStack } from '@inbox/dev/server/start-stack';
import type { Environment } from '@inbox/server/settings';
import { createFakeCallControl } from '../stand-ins/fake-call-control';
import { createFakeTranscription } from '../stand-ins/fake-transcription';
import { createRecordingPush } from '../stand-ins/recording-push';
import { createBusinessFactory } from './test-business';
import { createTestDatabase } from './test-database';

/** Starts the real server on free ports. Call it twice with one URL for two server instances. */
export async function startTestServer(databaseUrl: string, environment: Environment = {}) {
  const clock = createAdjustableClock();
  const push = createRecordingPush();
  const callControl = createFakeCallControl();
  const transcription = createFakeTranscription();
  const stack = await startStack(
    {
      databaseUrl,
      clock,
      addresses: await allocateFreeAddresses(),
      environment: {
        LOG_LEVEL: 'error',
        DATABASE_POOL_SIZE: '5',
        SEND_RETRY_DELAY_MS: '0',
        ...environment,
      },
    },
    { push: () => push, callControl: () => callControl, transcription: () => transcription },
  );
  return {
    ...stack,
    databaseUrl,
    clock,
    push,
    callControl,
    transcription,
    context: stack.server.context,
    /** Not signed in. */
    api: createApiClient(stack.origin),
    createBusiness: createBusinessFactory(stack),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs one server on a new database for the enclosing tests. The result is filled in beforeAll. */
export function setUpTestServer(environment?: Environment): TestServer {
  const server = {} as TestServer;
  let database: Awaited<ReturnType<typeof createTestDatabase>>;
  beforeAll(async () => {
    database = await createTestDatabase();
    Object.assign(server, await startTestServer(database.url, environment));
  });
  afterEach(() => {
    server.clock.reset();
    jest.restoreAllMocks();
  });
  afterAll(() => server.stop());
  afterAll(() => database.drop());
  return server;
}
