// Usage: npx tsx test/backup/write-fixture.ts test/fixtures/database-vN
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { createTestDatabase } from '../support/test-database';
import { createSampleDatabase } from './create-sample-database';

const DUMP_OPTIONS = ['--no-owner', '--no-privileges', '--no-comments', '--inserts'];

// Comments, psql meta-commands, and a setting that PostgreSQL 15 and 16 do not have.
const OMITTED_LINES = /^(--( .*)?|\\(un)?restrict .*|SET transaction_timeout .*)\n+/gm;

async function writeFixture(pathPrefix: string) {
  const database = await createTestDatabase();
  try {
    const contents = await createSampleDatabase(database.url);
    const dump = execFileSync('pg_dump', [...DUMP_OPTIONS, database.url], { encoding: 'utf8' });
    const expected = { dumpedAt: new Date().toISOString(), contents };
    await writeFile(`${pathPrefix}.sql`, dump.replace(OMITTED_LINES, ''));
    await writeFile(`${pathPrefix}.json`, `${JSON.stringify(expected, null, 2)}\n`);
  } finally {
    await database.drop();
  }
}

const [pathPrefix] = process.argv.slice(2);
if (!pathPrefix) throw new Error('Pass the output path without an extension');
void writeFixture(pathPrefix);
