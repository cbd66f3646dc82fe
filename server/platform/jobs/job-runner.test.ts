import { replaceDatabaseName } from '@inbox/dev/server/local-database';
import { sql } from 'kysely';
import pg from 'pg';
import * as v from 'valibot';
import { cutConnectionOnce } from '../../../test/support/cut-connection-once';
import { createTestDatabase } from '../../../test/support/test-database';
import { waitUntil } from '../../../test/support/wait-until';
import { connectDatabase, type Database } from '../db/database';
import { createLogger } from '../logger';
import { migrateJobQueue, startJobRunner } from './job-runner';
import { bindJob, defineJob, enqueueJob } from './jobs';

const JOBS = (['deadlines', 'texts', 'mail', 'background'] as const).map((pool) =>
  defineJob({ name: `${pool}-job`, pool, payloadSchema: v.object({}) }),
);

const logger = createLogger('silent');
const handler = jest.fn<Promise<void>, []>();
let database: Awaited<ReturnType<typeof createTestDatabase>>;
let db: Database;
let runner: Awaited<ReturnType<typeof startJobRunner>>;

beforeAll(async () => {
  database = await createTestDatabase();
  db = await connectDatabase({ databaseUrl: database.url, databasePoolSize: 2 }, logger);
  await migrateJobQueue(db, database.url, logger);
  runner = await startJobRunner(
    JOBS.map((job) => bindJob(job, handler)),
    database.url,
    logger,
  );
});
beforeEach(() => {
  handler.mockReset();
});
afterAll(() => runner.stop());
afterAll(() => db.destroy());
afterAll(() => database.drop());

async function runJobToCompletion() {
  await enqueueJob(db, JOBS[0], {});
  await waitUntil(async () =>
    expect((await sql`select id from graphile_worker.jobs`.execute(db)).rows).toEqual([]),
  );
}

const cutConnectionOnUpdate = (condition: string) =>
  cutConnectionOnce(
    db,
    `before update on graphile_worker._private_jobs for each row when (${condition})`,
  );

test('a job runs although the connection that locks it is cut', async () => {
  const hasCutConnection = await cutConnectionOnUpdate('new.locked_by is not null');

  await runJobToCompletion();

  expect(await hasCutConnection()).toBe(true);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('a job runs again if its completion cannot be recorded', async () => {
  await cutConnectionOnce(db, 'before delete on graphile_worker._private_jobs for each row');

  await runJobToCompletion();

  expect(handler).toHaveBeenCalledTimes(2);
});

test('a job runs again if its failure cannot be recorded', async () => {
  const hasCutConnection = await cutConnectionOnUpdate('new.last_error is not null');
  handler.mockRejectedValueOnce(new Error('Provider failed'));

  await runJobToCompletion();

  expect(await hasCutConnection()).toBe(true);
  expect(handler).toHaveBeenCalledTimes(2);
});

test('a job whose own connection is cut is repeated within the same attempt', async () => {
  let jobRows: unknown[] = [];
  handler
    .mockImplementationOnce(async () => {
      await sql`select pg_terminate_backend(pg_backend_pid())`.execute(db);
    })
    .mockImplementation(async () => {
      jobRows = (await sql`select attempts from graphile_worker.jobs`.execute(db)).rows;
    });

  await runJobToCompletion();

  expect(jobRows).toEqual([{ attempts: 1 }]);
});

/** Makes the test database refuse connections while `operation` runs. */
async function runDuringOutage(operation: () => Promise<void>) {
  const name = new URL(database.url).pathname.slice(1);
  const client = new pg.Client(replaceDatabaseName(database.url, 'postgres'));
  await client.connect();
  try {
    await client.query(`alter database ${name} allow_connections false`);
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
      [name],
    );
    await operation();
  } finally {
    await client.query(`alter database ${name} allow_connections true`);
    await client.end();
  }
}

test('jobs run again after a database outage', async () => {
  const logDebug = jest.spyOn(logger, 'debug');
  await runDuringOutage(() =>
    waitUntil(() =>
      expect(logDebug).toHaveBeenCalledWith(expect.anything(), 'Worker pool restart failed'),
    ),
  );

  await runJobToCompletion();

  expect(handler).toHaveBeenCalledTimes(1);
});
