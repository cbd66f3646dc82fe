import type { Unsubscribe } from '../providers/lane';
import type { AppState, AppStore } from './create-store';

/** Calls `listener` after each action that changes the result of `selectValue`. */
export function observeState<Value>(
  store: AppStore,
  selectValue: (state: AppState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) listener(value, previousValue);
  });
}
