import type { KeyValueStorage } from '../src/services/types';

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
}

export function createFakeStorage(): FakeStorage {
  const storage: FakeStorage = {
    entries: new Map(),
    shouldFailReads: false,
    shouldFailWrites: false,
    getAllKeys: async () => [...storage.entries.keys()],
    async multiGet(keys) {
      if (storage.shouldFailReads) throw new Error('multiGet failed: shouldFailReads is true.');
      return keys.map((key) => [key, storage.entries.get(key) ?? null]);
    },
    async multiSet(entries) {
      if (storage.shouldFailWrites) throw new Error('multiSet failed: shouldFailWrites is true.');
      for (const [key, value] of entries) storage.entries.set(key, value);
    },
    async multiRemove(keys) {
      if (storage.shouldFailWrites)
        throw new Error('multiRemove failed: shouldFailWrites is true.');
      for (const key of keys) storage.entries.delete(key);
    },
  };
  return storage;
}
