import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';

/**
 * Returns a value that differs after any restore, with no step for the operator. `pg_restore`
 * creates the table under a new OID, and a physical restore or a failover starts another postmaster.
 * A plain restart of PostgreSQL changes it too, which costs each client one snapshot.
 */
export async function getHistoryId(db: Database): Promise<string> {
  const { historyId } = await db
    .selectNoFrom(
      sql<string>`md5(extract(epoch from pg_postmaster_start_time()) || ':' || 'workspaces'::regclass::oid)`.as(
        'historyId',
      ),
    )
    .executeTakeFirstOrThrow();
  return historyId;
}
