import { sql, type Kysely, type Selectable } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../../settings';
import { getErrorCode } from '../error-code';
import { StartupError } from '../startup-error';
import { acquireConnection, type Connection } from './connection';
import { createTransactionRunner, type RunPipelinedTransaction } from './pipelined-transaction';
import { createQueryBuilder } from './query-builder';
import type { AddressTables } from './tables/addresses';
import type { BillingTables } from './tables/billing';
import type { CallTables } from './tables/calls';
import type { EmailTables } from './tables/email';
import type { FoundationTables } from './tables/foundation';
import type { InboxTables } from './tables/inbox';
import type { SetupTables } from './tables/setup';
import type { TeamTables } from './tables/team';
import { createTypeParsers } from './type-parsers';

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
export type DatabasePool = Database & { runPipelinedTransaction: RunPipelinedTransaction };
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export const CONNECT_TIMEOUT_MS = 10_000;

/**
 * No statement runs long enough to repay JIT compilation. The page cost is that of an SSD: at the
 * default, a plan that is reused across businesses may read all of one's rows and then sort them.
 */
const SESSION_SETTINGS = `
  set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off; set random_page_cost = 1.1`;

export function isPool(db: Database): db is DatabasePool {
  return 'runPipelinedTransaction' in db;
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
): Promise<DatabasePool> {
  const pool = createPool(
    {
      connectionString: settings.databaseUrl,
      max: settings.databasePoolSize,
      types: createTypeParsers(),
      pipeline: true,
      onConnect: (client): unknown => client.query(SESSION_SETTINGS),
    },
    logger,
  );
  const connect = (): Promise<Connection> => acquireConnection(pool);
  const db = createQueryBuilder({ connect, end: () => pool.end() });
  try {
    await sql`select 1`.execute(db);
  } catch (error) {
    await db.destroy();
    throw toConnectionError(error, settings.databaseUrl);
  }
  return Object.assign(db, { runPipelinedTransaction: createTransactionRunner(connect) });
}
