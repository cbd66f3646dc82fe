import { Migrator, sql, type Migration } from 'kysely';
import { StartupError } from '../startup-error';
import type { Database } from './database';

/** Applies pending scripts in name order, in one transaction under Kysely's advisory lock. */
export async function applyMigrations(
  db: Database,
  scripts: Record<string, string>,
): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, script] of Object.entries(scripts)) {
    migrations[name] = {
      async up(tx) {
        await sql.raw(script).execute(tx);
      },
    };
  }
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new StartupError(
      `Database migration failed: ${(error as Error).message}. Check that the DATABASE_URL role owns the database, and that no newer version has migrated it.`,
      { cause: error },
    );
  }
}
