import type { AppStore } from '../redux/store';
import type { Logger } from '../services/createLogger';
import type { KeyValueStorage } from '../services/dependencies';
import { createJsonReader } from './createJsonReader';
import {
  resetUserData,
  restoreSlices,
  setLoadError,
  setSaveError,
} from './storageSlice';
import {
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  SLICE_NAMES,
  type SliceName,
  STORED_RECORDS,
} from './storedRecords';

type StoreAccess = Pick<AppStore, 'dispatch' | 'getState'>;

/** Operations run one at a time, so a slow write cannot overtake a later one. */
export type Persistence = {
  /** Reads the keys that have not been read yet. Resolves false while one is unreadable. */
  loadSlices(store: StoreAccess): Promise<boolean>;
  /** Writes the slices that differ from the disk. Resolves false when one was not written. */
  saveSlices(store: StoreAccess): Promise<boolean>;
  /** Resets the store, removes every key and writes the defaults. */
  clearSlices(store: StoreAccess): Promise<boolean>;
  /** false while the store holds defaults in place of the stored slice. */
  isSliceLoaded(name: SliceName): boolean;
};

/** Applies the entries in which current differs from initial to stored. */
const mergeChanges = (
  stored: object,
  initial: Record<string, unknown>,
  current: object,
): object => {
  const changes = Object.entries(current).filter(
    ([name, value]) => value !== initial[name],
  );
  return changes.length > 0
    ? { ...stored, ...Object.fromEntries(changes) }
    : stored;
};

export const createPersistence = (
  storage: KeyValueStorage,
  logger: Logger,
): Persistence => {
  const unreadNames = new Set(SLICE_NAMES);
  // The slice as last read or written; for an unread key, its initial state.
  const savedSlices = new Map<SliceName, Record<string, unknown>>();
  let isVersionWritten = false;
  let hasInvalidData = false;
  let queue = Promise.resolve(true);

  const enqueueOperation = (
    operation: () => Promise<boolean>,
  ): Promise<boolean> => {
    queue = queue.then(operation, operation);
    return queue;
  };

  const tryEach = async <Item extends string>(
    operationName: string,
    items: Item[],
    operation: (item: Item) => Promise<void>,
  ): Promise<boolean> => {
    let hasSucceeded = true;
    await Promise.all(
      items.map(item =>
        operation(item).catch(error => {
          logger.logError(`${operationName}(${item})`, error);
          hasSucceeded = false;
        }),
      ),
    );
    return hasSucceeded;
  };

  const readSlice = async (
    { dispatch, getState }: StoreAccess,
    name: SliceName,
  ): Promise<void> => {
    const record = STORED_RECORDS[name];
    const json = await storage.getItem(record.key);
    const stored = record.readSlice(
      createJsonReader(json, () => {
        hasInvalidData = true;
      }),
    );
    const initial = savedSlices.get(name) ?? {};
    unreadNames.delete(name);
    savedSlices.set(name, stored);
    dispatch(
      restoreSlices({
        [name]: mergeChanges(stored, initial, getState()[name]),
      }),
    );
    if (unreadNames.size === 0) {
      dispatch(setLoadError(hasInvalidData));
    }
  };

  const writeSlice = async (
    store: StoreAccess,
    name: SliceName,
  ): Promise<void> => {
    // Writing an unread key would replace the user's data with defaults.
    if (unreadNames.has(name)) {
      await readSlice(store, name);
    }
    const state = store.getState();
    const { key, selectJson } = STORED_RECORDS[name];
    await storage.setItem(key, JSON.stringify(selectJson(state)));
    if (!isVersionWritten) {
      await storage.setItem(FORMAT_VERSION_KEY, JSON.stringify(FORMAT_VERSION));
      isVersionWritten = true;
    }
    savedSlices.set(name, state[name]);
  };

  const writeChangedSlices = async (store: StoreAccess): Promise<boolean> => {
    const changedNames = SLICE_NAMES.filter(
      name => store.getState()[name] !== savedSlices.get(name),
    );
    const isSaved = await tryEach('writeSlice', changedNames, name =>
      writeSlice(store, name),
    );
    store.dispatch(setSaveError(!isSaved));
    return isSaved;
  };

  return {
    loadSlices: store => {
      unreadNames.forEach(name =>
        savedSlices.set(name, savedSlices.get(name) ?? store.getState()[name]),
      );
      return enqueueOperation(() =>
        tryEach('readSlice', [...unreadNames], name => readSlice(store, name)),
      );
    },
    saveSlices: store => enqueueOperation(() => writeChangedSlices(store)),
    clearSlices: store =>
      enqueueOperation(async () => {
        unreadNames.clear();
        savedSlices.clear();
        isVersionWritten = false;
        store.dispatch(resetUserData());
        store.dispatch(setLoadError(false));
        const keys = SLICE_NAMES.map(name => STORED_RECORDS[name].key);
        // A failed removal needs no report: the write that follows replaces the same key.
        await tryEach('removeItem', [...keys, FORMAT_VERSION_KEY], key =>
          storage.removeItem(key),
        );
        return writeChangedSlices(store);
      }),
    isSliceLoaded: name => !unreadNames.has(name),
  };
};
