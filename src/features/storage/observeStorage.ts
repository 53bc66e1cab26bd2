import { observeStore } from '../redux/observeStore';
import type { AppStore } from '../redux/store';
import { saveChanges } from './storageThunks';
import { SLICE_NAMES } from './storedRecords';

/** Saves whenever a persisted slice changes. */
export const observeStorage = (store: AppStore): void =>
  observeStore(
    store,
    state => SLICE_NAMES.map(name => state[name]),
    () => {
      store.dispatch(saveChanges());
    },
  );
