import { CamelCasePlugin, Kysely, PostgresDialect, sql, type Selectable } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../../settings';
import { getErrorCode, StartupError } from '../startup-error';
import type { AddressTables } from './tables/addresses';
import type { BillingTables } from './tables/billing';
import type { CallTables } from './tables/calls';
import type { EmailTables } from './tables/email';
import type { FoundationTables } from './tables/foundation';
import type { InboxTables } from './tables/inbox';
import type { SetupTables } from './tables/setup';
import type { TeamTables } from './tables/team';

export type Tables = FoundationTables &
  InboxTables &
  SetupTables &
  AddressTables &
  EmailTables &
  CallTables &
  TeamTables &
  BillingTables;

/** The connection pool or a transaction. */
export type Database = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export const CONNECT_TIMEOUT_MS = 10_000;

function createTypeParsers(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return types;
}

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  });
  // An "error" event without a listener would end the process. Idle clients report through the
  // pool; a checked-out client also rejects its query, which the caller handles.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'Database connection failed'));
  });
  return pool;
}

export function toConnectionError(error: unknown, databaseUrl: string): StartupError {
  const { host, pathname } = new URL(databaseUrl);
  const reason =
    error instanceof pg.DatabaseError ? error.message : (getErrorCode(error) ?? String(error));
  return new StartupError(
    `Cannot connect to PostgreSQL at ${decodeURIComponent(host)}${pathname} (${reason}). Start PostgreSQL, or correct DATABASE_URL.`,
    { cause: error },
  );
}

export async function connectDatabase(
  settings: Pick<Settings, 'databaseUrl' | 'databasePoolSize'>,
  logger: Logger,
): Promise<Database> {
  const pool = createPool(
    {
      connectionString: settings.databaseUrl,
      max: settings.databasePoolSize,
      types: createTypeParsers(),
    },
    logger,
  );
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await sql`select 1`.execute(db);
  } catch (error) {
    await db.destroy();
    throw toConnectionError(error, settings.databaseUrl);
  }
  return db;
}
