import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from '@inbox/dev/server/local-database';

export async function createTestDatabase() {
  const url = replaceDatabaseName(
    getLocalDatabaseUrl(),
    `inbox_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
