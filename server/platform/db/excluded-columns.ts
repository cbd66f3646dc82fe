import { sql, type RawBuilder } from 'kysely';

/** Returns the `doUpdateSet` argument that replaces a row with `row` without resending its values. */
export function toExcludedColumns(row: object): Record<string, RawBuilder<never>> {
  return Object.fromEntries(
    Object.keys(row).map((column) => [column, sql.ref<never>(`excluded.${column}`)]),
  );
}
