import { memoize } from '@inbox/core/memoize';
import type pg from 'pg';
import { computeSha256 } from '../secrets';
import { getErrorCode } from '../error-code';
import { toCamelCase } from './identifier-case';

// The best plan for LIKE depends on the pattern, and each length of an IN list is another statement.
const UNPREPARED_STATEMENT = / like | in \(\$/;
// "cached plan must not change result type", after a newer server has added a column.
const STALE_STATEMENT_CODE = '0A000';

export type StatementResult = Pick<pg.QueryResult<object>, 'command' | 'rowCount' | 'rows'>;

export interface Connection {
  /**
   * Returns rows with camel-case properties. A statement with parameters is prepared, so that
   * PostgreSQL can reuse its plan.
   */
  query: (text: string, values?: unknown[]) => Promise<StatementResult>;
  release: (shouldDestroy?: boolean) => void;
}

const getPropertyName = memoize(toCamelCase);

const getStatementName = memoize((text) =>
  UNPREPARED_STATEMENT.test(text) ? undefined : computeSha256(text).toString('base64url'),
);

function toRowObjects({ fields, rows }: pg.QueryArrayResult<unknown[]>): object[] {
  const propertyNames = fields.map((field) => getPropertyName(field.name));
  // V8 makes an object slow if it gains many properties one by one, but not a copy of a full one.
  const emptyRow = Object.fromEntries<unknown>(propertyNames.map((name) => [name, null]));
  return rows.map((values) => {
    const row = { ...emptyRow };
    propertyNames.forEach((name, index) => {
      row[name] = values[index];
    });
    return row;
  });
}

/** Makes the statements of one tick, such as those of a Promise.all, share one system call. */
function deferWrites({ stream }: pg.Connection): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

export async function acquireConnection(pool: pg.Pool): Promise<Connection> {
  const client = await pool.connect();
  let hasStaleStatement = false;
  return {
    async query(text, values = []) {
      const name = values.length > 0 ? getStatementName(text) : undefined;
      deferWrites(client.connection);
      try {
        const result = await client.query<unknown[]>({ name, text, values, rowMode: 'array' });
        // A script of several statements, such as a migration, has an array of results.
        const rows = Array.isArray(result) ? [] : toRowObjects(result);
        return { command: result.command, rowCount: result.rowCount, rows };
      } catch (error) {
        hasStaleStatement ||= getErrorCode(error) === STALE_STATEMENT_CODE;
        throw error;
      }
    },
    release: (shouldDestroy = false) => client.release(shouldDestroy || hasStaleStatement),
  };
}
