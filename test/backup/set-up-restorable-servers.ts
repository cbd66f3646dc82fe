import { execFileSync } from 'node:child_process';
import { createTestDatabase } from '../support/test-database';
import { startTestServer } from '../support/test-server';

/** Returns a function that starts a server for the current test, on a new database or on `dump`. */
export function setUpRestorableServers() {
  const cleanups: (() => unknown)[] = [];
  afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  });

  return async function startServer(dump?: Buffer) {
    const { url, drop } = await createTestDatabase();
    cleanups.push(drop);
    if (dump) execFileSync('pg_restore', ['--no-owner', `--dbname=${url}`], { input: dump });
    const server = await startTestServer(url);
    cleanups.push(server.stop);
    return { server, createDump: () => execFileSync('pg_dump', ['--format=custom', url]) };
  };
}
