import { sql, type RawBuilder } from 'kysely';

/** Returns the `doUpdateSet` argument that replaces each conflicting row with the new one. */
export function toExcludedColumns([firstRow = {}]: object[]): Record<string, RawBuilder<never>> {
  return Object.fromEntries(
    Object.keys(firstRow).map((column) => [column, sql.ref<never>(`excluded.${column}`)]),
  );
}
