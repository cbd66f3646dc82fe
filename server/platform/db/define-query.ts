import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './database';
import { bindPlaceholders, toPlaceholders } from './placeholders';

/**
 * Returns a function that runs a frequent query without building and compiling it on each call.
 *
 * `buildQuery` receives placeholders instead of values, so it must pass each property of `params`
 * to Kysely unchanged, and never branch on one.
 */
export function defineQuery<Params extends object, Row>(
  buildQuery: (db: Database, params: Params) => Compilable<Row>,
): (db: Database, params: Required<Params>) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, params) => {
    query ??= buildQuery(db, toPlaceholders(params)).compile();
    const { rows } = await db.executeQuery(bindPlaceholders(query, [params]));
    return rows;
  };
}
