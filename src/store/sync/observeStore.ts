import type { Unsubscribe } from '../../services/deviceServices';
import type { AppStore, RootState } from '../storeTypes';

/** Calls `listener` with the selected value now, then whenever its identity changes. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let value = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== value) {
      value = nextValue;
      listener(value);
    }
  });
  listener(value);
  return unsubscribe;
}

/** Resolves with true as soon as `predicate` holds, or with false after `timeoutMs`. */
export function waitForState(
  store: AppStore,
  predicate: (state: RootState) => boolean,
  timeoutMs: number,
): Promise<boolean> {
  return new Promise(resolve => {
    const timer = setTimeout(() => settlePromise(false), timeoutMs);
    const unsubscribe = store.subscribe(checkState);
    checkState();

    function checkState(): void {
      if (predicate(store.getState())) {
        settlePromise(true);
      }
    }

    function settlePromise(isSatisfied: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(isSatisfied);
    }
  });
}
