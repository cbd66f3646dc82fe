import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './database';

/** Represents the parameter `name` in a compiled query. */
class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/**
 * Returns a function that runs a frequent query without building and compiling it on each call.
 *
 * `buildQuery` receives placeholders instead of values, so it must pass each property of `params`
 * to Kysely unchanged, and never branch on one. As in Kysely, an undefined property is omitted.
 */
export function defineQuery<Params extends object, Row>(
  buildQuery: (db: Database, params: Params) => Compilable<Row>,
): (db: Database, params: Params) => Promise<Row[]> {
  const queriesByNames = new Map<string, CompiledQuery<Row>>();

  function getCompiledQuery(db: Database, names: string[]): CompiledQuery<Row> {
    const key = names.join();
    let query = queriesByNames.get(key);
    if (!query) {
      const placeholders = Object.fromEntries(names.map((name) => [name, new Placeholder(name)]));
      query = buildQuery(db, placeholders as Params).compile();
      queriesByNames.set(key, query);
    }
    return query;
  }

  return async (db, params) => {
    const values = params as Record<string, unknown>;
    const definedNames = Object.keys(values).filter((name) => values[name] !== undefined);
    const query = getCompiledQuery(db, definedNames);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
