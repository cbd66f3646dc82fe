import DataLoader from 'dataloader';
import type { Database } from './database';

/**
 * Returns a function whose concurrent calls with the same `db` share one call of `runBatch`, and
 * fail together. `runBatch` returns one output for each input, in the same order.
 */
export function batchCalls<Input, Output>(
  runBatch: (db: Database, inputs: readonly Input[]) => Promise<Output[]>,
  getOptions: (db: Database) => DataLoader.Options<Input, Output>,
): (db: Database, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Database, DataLoader<Input, Output>>();
  return (db, input) => {
    let loader = loaders.get(db);
    if (!loader) {
      loader = new DataLoader((inputs) => runBatch(db, inputs), {
        ...getOptions(db),
        cache: false,
      });
      loaders.set(db, loader);
    }
    return loader.load(input);
  };
}
