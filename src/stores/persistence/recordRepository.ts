import type { GenericSchema } from 'valibot';

import { MAX_STORED_BYTE_COUNT } from '../../constants/limits';
import type { KeyValueStorage } from '../../services/types';
import { parseRecord, serializeRecord } from './recordFormat';

export type WriteOutcome = 'saved' | 'storageFull' | 'writeFailed';
export type DeleteOutcome = 'deleted' | 'writeFailed';

export interface ReadResult<Data> {
  records: Data[];
  unreadableCount: number;
}

export interface RecordRepository {
  /** Reads every key into memory. Rejects when storage fails. Other methods require it first. */
  load(): Promise<void>;
  /** Validates the loaded records whose keys start with `keyPrefix`. */
  readRecords<Data>(keyPrefix: string, schema: GenericSchema<unknown, Data>): ReadResult<Data>;
  writeRecords(records: [key: string, data: unknown][]): Promise<WriteOutcome>;
  deleteRecord(key: string): Promise<DeleteOutcome>;
  /** Deletes readable and unreadable records alike. */
  deleteRecordsByPrefix(keyPrefixes: string[]): Promise<DeleteOutcome>;
}

// An unreadable record is never overwritten, since a later version may read it. Its key's
// replacement is stored beside it under this suffix.
const REPLACEMENT_SUFFIX = '.replacement';

export function createRecordRepository(storage: KeyValueStorage): RecordRepository {
  const storedTexts = new Map<string, string>();
  const unreadableKeys = new Set<string>();
  const byteCounts = new Map<string, number>();

  function getWritableKey(key: string): string {
    return unreadableKeys.has(key) ? key + REPLACEMENT_SUFFIX : key;
  }

  function readRecord<Data>(key: string, schema: GenericSchema<unknown, Data>): Data | null {
    const record = parseRecord(storedTexts.get(key) ?? '', schema);
    if (record !== null) return record;
    unreadableKeys.add(key);
    return parseRecord(storedTexts.get(getWritableKey(key)) ?? '', schema);
  }

  /** A write that adds nothing is allowed even when the stored total is above the limit. */
  function exceedsByteLimit(entries: [string, string][]): boolean {
    const addedByteCount = entries.reduce(
      (sum, [key, text]) => sum + countBytes(text) - (byteCounts.get(key) ?? 0),
      0,
    );
    const storedByteCount = [...byteCounts.values()].reduce((sum, count) => sum + count, 0);
    return addedByteCount > 0 && storedByteCount + addedByteCount > MAX_STORED_BYTE_COUNT;
  }

  function trackEntry(key: string, text: string): void {
    storedTexts.set(key, text);
    byteCounts.set(key, countBytes(text));
  }

  async function deleteKeys(keys: string[]): Promise<DeleteOutcome> {
    try {
      if (keys.length > 0) await storage.multiRemove(keys);
    } catch {
      return 'writeFailed';
    }
    for (const key of keys) {
      storedTexts.delete(key);
      byteCounts.delete(key);
      unreadableKeys.delete(key);
    }
    return 'deleted';
  }

  return {
    async load() {
      const keys = await storage.getAllKeys();
      const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
      for (const [key, text] of entries) trackEntry(key, text ?? '');
    },

    readRecords(keyPrefix, schema) {
      const keys = [...storedTexts.keys()].filter(
        (key) => key.startsWith(keyPrefix) && !key.endsWith(REPLACEMENT_SUFFIX),
      );
      const records = keys.flatMap((key) => readRecord(key, schema) ?? []);
      return { records, unreadableCount: keys.length - records.length };
    },

    async writeRecords(records) {
      const entries = records.map(([key, data]): [string, string] => [
        getWritableKey(key),
        serializeRecord(data),
      ]);
      if (exceedsByteLimit(entries)) return 'storageFull';
      try {
        if (entries.length > 0) await storage.multiSet(entries);
      } catch {
        return 'writeFailed';
      }
      for (const [key, text] of entries) trackEntry(key, text);
      return 'saved';
    },

    deleteRecord: (key) => deleteKeys([getWritableKey(key)]),

    deleteRecordsByPrefix: (keyPrefixes) =>
      deleteKeys(
        [...storedTexts.keys()].filter((key) =>
          keyPrefixes.some((prefix) => key.startsWith(prefix)),
        ),
      ),
  };
}

const textEncoder = new TextEncoder();

function countBytes(text: string): number {
  return textEncoder.encode(text).length;
}
