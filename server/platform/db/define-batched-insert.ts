import type { Compilable, CompiledQuery } from 'kysely';
import { batchCalls } from './batch-calls';
import type { Database } from './database';
import { bindPlaceholders, toPlaceholders } from './placeholders';

// Each row count is another prepared statement on every connection.
const MAX_ROW_COUNT = 16;

/**
 * Returns a function that inserts one row. The calls of one tick share one statement, which is
 * sent at the end of that tick. Several such statements are sent in the order of their first calls.
 *
 * As in `defineQuery`, `buildInsert` receives placeholders instead of values.
 */
export function defineBatchedInsert<Row extends object>(
  buildInsert: (db: Database, rows: Row[]) => Compilable,
): (db: Database, row: Required<Row>) => Promise<void> {
  const queriesByRowCount: CompiledQuery[] = [];

  async function insertBatch(db: Database, rows: readonly Row[]): Promise<undefined[]> {
    const compileInsert = (): CompiledQuery => buildInsert(db, rows.map(toPlaceholders)).compile();
    const query = (queriesByRowCount[rows.length] ??= compileInsert());
    await db.executeQuery(bindPlaceholders(query, rows));
    return rows.map(() => undefined);
  }

  return batchCalls(insertBatch, () => ({ maxBatchSize: MAX_ROW_COUNT }));
}
