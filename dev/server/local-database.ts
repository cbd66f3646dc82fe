import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { CONNECT_TIMEOUT_MS, toConnectionError } from '@inbox/server/platform/db/database';
import { getErrorCode } from '@inbox/server/platform/error-code';
import { StartupError } from '@inbox/server/platform/startup-error';
import pg from 'pg';

const DEV_DATABASE_NAME = 'business_phone_inbox_dev';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

// PostgreSQL's error codes.
const UNKNOWN_DATABASE = '3D000';
const INVALID_AUTHORIZATION = '28000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns DATABASE_URL, or else the address that psql would use with no arguments. */
export function getLocalDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL && !URL.canParse(DATABASE_URL)) {
    throw new StartupError(
      'DATABASE_URL must look like postgres://USER:PASSWORD@HOST:5432/DATABASE, with the password percent-encoded.',
    );
  }
  if (DATABASE_URL) return DATABASE_URL;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = PGHOST ?? socketDirectory ?? 'localhost';
  return `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}/${DEV_DATABASE_NAME}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function toSetupError(error: unknown, databaseUrl: string, role = ''): StartupError {
  const createRoleError = (command: string): StartupError =>
    new StartupError(
      `PostgreSQL refused the request (${(error as Error).message}). Set DATABASE_URL to a role that may create databases, or run as its superuser: ${command}`,
      { cause: error },
    );
  switch (getErrorCode(error)) {
    case INVALID_AUTHORIZATION:
      return createRoleError(`create role ${pg.escapeIdentifier(role)} login createdb;`);
    case INSUFFICIENT_PRIVILEGE:
      return createRoleError(`alter role ${pg.escapeIdentifier(role)} createdb;`);
    default:
      return toConnectionError(error, databaseUrl);
  }
}

async function runStatements(databaseUrl: string, statements: string[]): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    for (const statement of statements) await client.query(statement);
  } catch (error) {
    throw toSetupError(error, databaseUrl, client.user);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatements(databaseUrl, ['select 1']);
  } catch (error) {
    if (getErrorCode((error as Error).cause) !== UNKNOWN_DATABASE) throw error;
    const name = getDatabaseName(databaseUrl);
    await runStatements(replaceDatabaseName(databaseUrl, 'postgres'), [
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    ]);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  // "with (force)" fails for a role that is not a superuser while autovacuum runs in the database.
  await runStatements(replaceDatabaseName(databaseUrl, 'postgres'), [
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = ${pg.escapeLiteral(name)} and usename = current_user`,
    `drop database if exists ${pg.escapeIdentifier(name)}`,
  ]);
}
