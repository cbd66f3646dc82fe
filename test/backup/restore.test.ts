import { execFileSync } from 'node:child_process';
import { createApiClient, type ApiClient } from '@inbox/dev/client/api-client';
import { releaseScheduledItemJob } from '@inbox/server/features/inbox/send-queue';
import { sql } from 'kysely';
import savedVersion1 from '../fixtures/database-v1.json';
import { listTablesContaining } from '../support/list-tables-containing';
import { CUSTOMER_PHONE, TEST_PASSWORD } from '../support/test-business';
import { createTestDatabase } from '../support/test-database';
import { sendEmail, waitForSentEmail } from '../support/test-mail';
import { startTestServer, type TestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { createSampleDatabase, OWNER_EMAIL, SCHEDULED_TEXT_BODY } from './create-sample-database';
import { readBusinessContents } from './read-business-contents';

let server: TestServer;
let api: ApiClient;

/** Uses the commands in docs/deploy.md. */
async function restoreNewDump(databaseUrl: string) {
  const source = await createTestDatabase();
  try {
    const contents = await createSampleDatabase(source.url);
    const dump = execFileSync('pg_dump', ['--format=custom', source.url]);
    execFileSync('pg_restore', ['--no-owner', `--dbname=${databaseUrl}`], { input: dump });
    return { dumpedAt: new Date().toISOString(), contents };
  } finally {
    await source.drop();
  }
}

/** If a test of this fixture fails, add a migration: never edit the fixture. */
async function restoreVersion1Dump(databaseUrl: string) {
  const options = ['--no-psqlrc', '--single-transaction', '--set=ON_ERROR_STOP=1'];
  execFileSync('psql', [...options, '--file=test/fixtures/database-v1.sql', databaseUrl]);
  return savedVersion1;
}

function defineRestoreTests(
  restoreDump: (url: string) => Promise<{ dumpedAt: string; contents: object }>,
) {
  let database: Awaited<ReturnType<typeof createTestDatabase>>;
  let expectedContents: object;

  beforeAll(async () => {
    database = await createTestDatabase();
    const { dumpedAt, contents } = await restoreDump(database.url);
    expectedContents = contents;
    server = await startTestServer(database.url);
    server.clock.setTime(dumpedAt);
    const { token } = await server.api.signIn({ email: OWNER_EMAIL, password: TEST_PASSWORD });
    api = createApiClient(server.origin, token);
  });
  afterAll(() => server.stop());
  afterAll(() => database.drop());

  test('shows the same data and files', async () => {
    expect(await readBusinessContents(api)).toMatchObject(expectedContents);
  });

  test('publishes a new text in the change feed', async () => {
    const { sequence, business } = await api.getChanges();

    await server.smsNetwork.postInboundText({
      from: CUSTOMER_PHONE,
      to: business!.number,
      body: 'Hello',
    });

    expect((await api.getChanges({ since: sequence })).items).toMatchObject([{ body: 'Hello' }]);
  });

  test('sends an email with the saved DKIM key', async () => {
    await sendEmail({ api }, { from: 'jobs@acme.example.com' });

    expect((await waitForSentEmail(server, 'jobs@acme.example.com')).raw).toContain(
      'd=acme.example.com',
    );
  });

  test('sends the scheduled text when its job is due', async () => {
    await sql`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      from graphile_worker.jobs
      where task_identifier = ${releaseScheduledItemJob.name}`.execute(server.context.db);

    await waitUntil(() =>
      expect(server.smsNetwork.sentTexts).toMatchObject([{ body: SCHEDULED_TEXT_BODY }]),
    );
  });
}

describe('a server restored from a new dump', () => {
  defineRestoreTests(restoreNewDump);

  test('has rows in every table', async () => {
    const { db } = server.context;
    const tables = await db.withoutPlugins().introspection.getTables();
    const tableNames = tables.filter(({ schema }) => schema === 'public').map(({ name }) => name);

    expect(await listTablesContaining(db, [''])).toEqual(expect.arrayContaining(tableNames));
  });
});

describe('a server restored from the dump of version 1', () => {
  defineRestoreTests(restoreVersion1Dump);
});
