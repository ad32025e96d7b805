import type { KeyValueStorage } from '../../services/types';

/** The acknowledged contents of the storage, held in memory. Calls must not overlap. */
export interface StorageMirror {
  texts: ReadonlyMap<string, string>;
  /** Reads every key. Rejects when storage fails. Other methods require it first. */
  load(): Promise<void>;
  /** Resolves to whether every entry was stored. After a failure `texts` is unchanged. */
  writeEntries(entries: [key: string, text: string][]): Promise<boolean>;
  /** Resolves to whether every matching key was removed. After a failure `texts` is unchanged. */
  removeKeys(isMatch: (key: string) => boolean): Promise<boolean>;
}

export function createStorageMirror(storage: KeyValueStorage): StorageMirror {
  const texts = new Map<string, string>();
  // On iOS a rejected call can have applied some of its changes, and the next successful call
  // makes them permanent. Its keys stay here until a rollback has restored their values.
  const dirtyKeys = new Set<string>();

  async function rollBackDirtyKeys(): Promise<void> {
    const addedKeys: string[] = [];
    const previousEntries: [string, string][] = [];
    for (const key of dirtyKeys) {
      const text = texts.get(key);
      if (text === undefined) addedKeys.push(key);
      else previousEntries.push([key, text]);
    }
    // Both run even if one rejects: a rejected call still corrects iOS's in-memory manifest.
    const results = await Promise.allSettled([
      addedKeys.length > 0 && storage.multiRemove(addedKeys),
      previousEntries.length > 0 && storage.multiSet(previousEntries),
    ]);
    if (results.every(({ status }) => status === 'fulfilled')) dirtyKeys.clear();
  }

  async function changeKeys(keys: string[], applyChange: () => Promise<void>): Promise<boolean> {
    if (keys.length === 0) return true;
    try {
      await applyChange();
      for (const key of keys) dirtyKeys.delete(key);
      return true;
    } catch {
      for (const key of keys) dirtyKeys.add(key);
      return false;
    } finally {
      if (dirtyKeys.size > 0) await rollBackDirtyKeys();
    }
  }

  return {
    texts,

    async load() {
      const keys = await storage.getAllKeys();
      const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
      for (const [key, text] of entries) texts.set(key, text ?? '');
    },

    writeEntries: (entries) =>
      changeKeys(
        entries.map(([key]) => key),
        async () => {
          await storage.multiSet(entries);
          for (const [key, text] of entries) texts.set(key, text);
        },
      ),

    removeKeys(isMatch) {
      const keys = [...new Set([...texts.keys(), ...dirtyKeys])].filter(isMatch);
      return changeKeys(keys, async () => {
        await storage.multiRemove(keys);
        for (const key of keys) texts.delete(key);
      });
    },
  };
}
