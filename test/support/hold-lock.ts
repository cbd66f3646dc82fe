import pg from 'pg';
import { waitUntil } from './wait-until';

const SELECT_WAITERS =
  'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';

/** Runs `statement` in a transaction that stays open, to stop the server at a known point. */
export async function holdLock(databaseUrl: string, statement: string, values?: string[]) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query(statement, values);

  return {
    client,
    waitForWaiter: () =>
      waitUntil(async () => expect((await client.query(SELECT_WAITERS)).rows).not.toEqual([])),
    async commit() {
      await client.query('commit');
      await client.end();
    },
  };
}
