import type { Database } from '@inbox/server/platform/db/database';
import { sql } from 'kysely';

/** Searches every column of every table, so that a table added later is covered too. */
export async function listTablesContaining(db: Database, values: string[]) {
  const { rows: tables } = await sql<{ tableName: string }>`
    select table_name from information_schema.tables
    where table_schema = 'public' and table_type = 'BASE TABLE' order by table_name`.execute(db);
  const patterns = values.map((value) => `%${value}%`);
  const matchingNames: string[] = [];
  for (const { tableName } of tables) {
    const { rows } = await sql`
      select from ${sql.table(tableName)} as record where record::text like any(${patterns}) limit 1`.execute(
      db,
    );
    if (rows.length > 0) matchingNames.push(tableName);
  }
  return matchingNames;
}
