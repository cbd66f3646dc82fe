import type { CompiledQuery } from 'kysely';

/** Stands for `records[index][name]` in a compiled query. */
class Placeholder {
  constructor(
    readonly index: number,
    readonly name: string,
  ) {}
}

/** Returns a copy of `record` with a placeholder for each value. */
export function toPlaceholders<Values extends object>(record: Values, index = 0): Values {
  const entries = Object.keys(record).map((name) => [name, new Placeholder(index, name)]);
  return Object.fromEntries(entries) as Values;
}

export function bindPlaceholders<Row>(
  query: CompiledQuery<Row>,
  records: readonly object[],
): CompiledQuery<Row> {
  const parameters = query.parameters.map((parameter) =>
    parameter instanceof Placeholder
      ? (records[parameter.index] as Record<string, unknown>)[parameter.name]
      : parameter,
  );
  return { ...query, parameters };
}
