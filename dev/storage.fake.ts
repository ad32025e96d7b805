import type { KeyValueStorage } from '../src/services/types';

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
  /** How many changes the next failing write applies before it rejects, as iOS can. */
  partialWriteCount: number;
}

export function createFakeStorage(): FakeStorage {
  function applyChanges<Change>(changes: readonly Change[], apply: (change: Change) => void): void {
    if (!storage.shouldFailWrites) return changes.forEach(apply);
    changes.slice(0, storage.partialWriteCount).forEach(apply);
    storage.partialWriteCount = 0;
    throw new Error('Storage write failed: shouldFailWrites is true.');
  }

  const storage: FakeStorage = {
    entries: new Map(),
    shouldFailReads: false,
    shouldFailWrites: false,
    partialWriteCount: 0,
    getAllKeys: async () => [...storage.entries.keys()],
    async multiGet(keys) {
      if (storage.shouldFailReads) throw new Error('multiGet failed: shouldFailReads is true.');
      return keys.map((key) => [key, storage.entries.get(key) ?? null]);
    },
    multiSet: async (entries) =>
      applyChanges(entries, ([key, value]) => storage.entries.set(key, value)),
    multiRemove: async (keys) => applyChanges(keys, (key) => storage.entries.delete(key)),
  };
  return storage;
}
