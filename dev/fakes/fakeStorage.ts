import type { KeyValueStorage } from '../../src/features/services/dependencies';

export type FakeStorage = KeyValueStorage & {
  getEntries(): Record<string, string>;
  /** The parsed JSON under key, or undefined when the key is absent. */
  getValue(key: string): unknown;
  /** Without a key, every read fails. */
  failReads(key?: string): void;
  /** Without a key, every write and removal fails. */
  failWrites(key?: string): void;
  clearFailures(): void;
};

const ALL_KEYS = '*';

export const createFakeStorage = (
  initialEntries: Record<string, string> = {},
): FakeStorage => {
  const entries = new Map(Object.entries(initialEntries));
  const failingKeys = { read: new Set<string>(), write: new Set<string>() };

  const assertAccess = (operation: 'read' | 'write', key: string): void => {
    if (
      failingKeys[operation].has(key) ||
      failingKeys[operation].has(ALL_KEYS)
    ) {
      throw new Error(`Storage ${operation} failed for key ${key}`);
    }
  };

  return {
    getItem: async key => {
      assertAccess('read', key);
      return entries.get(key) ?? null;
    },
    setItem: async (key, value) => {
      assertAccess('write', key);
      entries.set(key, value);
    },
    removeItem: async key => {
      assertAccess('write', key);
      entries.delete(key);
    },
    getEntries: () => Object.fromEntries(entries),
    getValue: key => {
      const json = entries.get(key);
      return json === undefined ? undefined : JSON.parse(json);
    },
    failReads: (key = ALL_KEYS) => {
      failingKeys.read.add(key);
    },
    failWrites: (key = ALL_KEYS) => {
      failingKeys.write.add(key);
    },
    clearFailures: () => {
      failingKeys.read.clear();
      failingKeys.write.clear();
    },
  };
};
