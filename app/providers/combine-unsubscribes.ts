import type { Unsubscribe } from './lane';

export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => {
    for (const unsubscribe of unsubscribes) unsubscribe();
  };
}
