import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { toConnectionError } from '@inbox/server/platform/db/database';
import { getErrorCode, StartupError } from '@inbox/server/platform/startup-error';
import pg from 'pg';

const DEV_DATABASE_NAME = 'business_phone_inbox_dev';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE = '3D000';

/** Returns DATABASE_URL, or else the address that psql would use with no arguments. */
export function getLocalDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL && !URL.canParse(DATABASE_URL)) {
    throw new StartupError('DATABASE_URL must look like postgres://USER@HOST:5432/DATABASE.');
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

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement);
  } catch (error) {
    throw toConnectionError(error, databaseUrl);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (getErrorCode((error as Error).cause) !== UNKNOWN_DATABASE) throw error;
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${getQuotedDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${getQuotedDatabaseName(databaseUrl)} with (force)`,
  );
}
