import type { Unsubscribe } from '../../providers/lane';

/** Reference-counts `start`: the first caller starts it, and the last one to unsubscribe stops it. */
export function shareLifetime(start: () => Unsubscribe): () => Unsubscribe {
  const references = new Set<symbol>();
  let stop: Unsubscribe;
  return () => {
    if (references.size === 0) stop = start();
    const reference = Symbol();
    references.add(reference);
    return () => {
      if (references.delete(reference) && references.size === 0) stop();
    };
  };
}
