import { sql, type Expression, type RawBuilder } from 'kysely';
import { batchCalls } from './batch-calls';
import { isPool, type Database } from './database';
import { defineQuery } from './define-query';

interface ValuesBySqlType {
  uuid: string;
  text: string;
  bytea: Buffer;
}

type KeyTypes = Record<string, keyof ValuesBySqlType>;
type Key<Types extends KeyTypes> = { [Name in keyof Types]: ValuesBySqlType[Types[Name]] };
export type KeyExpressions<Types extends KeyTypes> = {
  [Name in keyof Types]: Expression<Key<Types>[Name]>;
};

/** Runs `lookup` once for each element of the parallel arrays in `valueLists`. */
function buildLateralJoin<Row>(
  keyTypes: KeyTypes,
  valueLists: Record<string, unknown[]>,
  lookup: Expression<Row>,
): RawBuilder<Row & { keyIndex: number }> {
  // The subquery hides the array's length from the planner, which then reuses one plan.
  const arrays = Object.entries(keyTypes).map(
    ([name, type]) => sql`(select ${valueLists[name]}::${sql.raw(type)}[])`,
  );
  const columns = Object.keys(keyTypes).map((name) => sql.ref(name));
  // "offset 0" keeps each lookup on its index, where a flattened join could scan the table.
  return sql`
    select key_position - 1 as key_index, found.*
    from unnest(${sql.join(arrays)}) with ordinality as keys (${sql.join(columns)}, key_position),
      lateral (${lookup} offset 0) as found`;
}

/**
 * Returns a function that selects the rows for one key. Concurrent calls share one statement, so a
 * key must be valid for its SQL type. `buildLookup` receives an expression for each key column.
 */
export function defineBatchedSelect<Types extends KeyTypes, Row>(
  keyTypes: Types,
  buildLookup: (db: Database, key: KeyExpressions<Types>) => Expression<Row>,
): (db: Database, key: Key<Types>) => Promise<Row[]> {
  const mapKeyNames = <Value>(getValue: (name: string) => Value): Record<string, Value> =>
    Object.fromEntries(Object.keys(keyTypes).map((name) => [name, getValue(name)]));

  const selectRows = defineQuery((db, valueLists: Record<string, unknown[]>) => {
    const key = mapKeyNames((name) => sql.ref(`keys.${name}`)) as KeyExpressions<Types>;
    const join = buildLateralJoin(keyTypes, valueLists, buildLookup(db, key));
    return { compile: () => join.compile(db) };
  });

  async function selectBatch(db: Database, keys: readonly Key<Types>[]): Promise<Row[][]> {
    const valueLists = mapKeyNames((name) => keys.map((key) => key[name]));
    const rowLists = keys.map((): Row[] => []);
    for (const { keyIndex, ...row } of await selectRows(db, valueLists)) {
      rowLists[keyIndex]?.push(row as Row);
    }
    return rowLists;
  }

  // Each request has its own I/O callback, so the pool's batch waits until all of those have run.
  return batchCalls(selectBatch, (db) => (isPool(db) ? { batchScheduleFn: setImmediate } : {}));
}
