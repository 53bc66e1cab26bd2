import { shallowEqual } from 'react-redux';

import type { Cancel } from '../scheduler/createScheduler';
import type { AppStore, RootState } from './store';

/**
 * The store's counterpart of useEffect, for rules that must hold with nothing mounted. Runs
 * runEffect now and whenever the selected value changes (compared shallowly), after cancelling
 * the previous run. An effect either dispatches synchronously or returns a Cancel, never both.
 */
export const observeStore = <Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  runEffect: (value: Value) => Cancel | void,
): void => {
  let currentValue = selectValue(store.getState());
  let cancelEffect: Cancel | void;

  store.subscribe(() => {
    const value = selectValue(store.getState());
    if (!shallowEqual(value, currentValue)) {
      currentValue = value;
      cancelEffect?.();
      cancelEffect = runEffect(value);
    }
  });
  cancelEffect = runEffect(currentValue);
};
