import type pg from 'pg';
import { createTestDatabase } from '../../../test/support/test-database';
import { createPool } from '../db/database';
import { createLogger } from '../logger';
import { ignoreRepeatedReleases } from './ignore-repeated-releases';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let pool: pg.Pool;

beforeAll(async () => {
  database = await createTestDatabase();
  pool = createPool({ connectionString: database.url }, createLogger('silent'));
  ignoreRepeatedReleases(pool);
});

afterAll(async () => {
  await pool.end();
  await database.drop();
});

test('a connection that is released twice returns to the pool once', async () => {
  const release = await new Promise<() => void>((resolve) => {
    pool.connect((_error, _client, releaseClient) => resolve(releaseClient));
  });

  release();
  release();

  expect(pool.idleCount).toBe(1);
});
