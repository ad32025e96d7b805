import type { GenericSchema } from 'valibot';

import type { KeyValueStorage } from '../../services/types';
import { exceedsByteLimit } from './byteLimit';
import { isValidRecord, parseRecord, serializeRecord } from './recordFormat';
import { createStorageMirror } from './storageMirror';

export type WriteOutcome = 'saved' | 'storageFull' | 'writeFailed';
export type DeleteOutcome = 'deleted' | 'writeFailed';
export type RecordEntry = [key: string, data: unknown];

export interface ReadResult<Data> {
  records: Data[];
  unreadableCount: number;
}

export interface RecordRepository {
  /** Reads every key into memory. Rejects when storage fails. Other methods require it first. */
  load(): Promise<void>;
  /** Validates the loaded records whose keys start with `keyPrefix`. */
  readRecords<Data>(keyPrefix: string, schema: GenericSchema<unknown, Data>): ReadResult<Data>;
  /** Writes all of `records` or none. A record that could not be read back fails the write. */
  writeRecords(records: RecordEntry[]): Promise<WriteOutcome>;
  deleteRecord(key: string): Promise<DeleteOutcome>;
  /** Deletes readable and unreadable records alike. */
  deleteRecordsByPrefix(keyPrefixes: string[]): Promise<DeleteOutcome>;
}

// An unreadable record is never overwritten, since a later version may read it. Its key's
// replacement is stored beside it under this suffix.
const REPLACEMENT_SUFFIX = '.replacement';

export function createRecordRepository(storage: KeyValueStorage): RecordRepository {
  const { texts, load, writeEntries, removeKeys } = createStorageMirror(storage);
  const unreadableKeys = new Set<string>();

  function getWritableKey(key: string): string {
    return unreadableKeys.has(key) ? key + REPLACEMENT_SUFFIX : key;
  }

  function readRecord<Data>(key: string, schema: GenericSchema<unknown, Data>): Data | null {
    const record = parseRecord(texts.get(key) ?? '', schema);
    if (record !== null) return record;
    unreadableKeys.add(key);
    return parseRecord(texts.get(getWritableKey(key)) ?? '', schema);
  }

  async function deleteKeys(isMatch: (key: string) => boolean): Promise<DeleteOutcome> {
    if (!(await removeKeys(isMatch))) return 'writeFailed';
    for (const key of unreadableKeys) {
      if (isMatch(key)) unreadableKeys.delete(key);
    }
    return 'deleted';
  }

  return {
    load,

    readRecords(keyPrefix, schema) {
      const keys = [...texts.keys()].filter(
        (key) => key.startsWith(keyPrefix) && !key.endsWith(REPLACEMENT_SUFFIX),
      );
      const records = keys.flatMap((key) => readRecord(key, schema) ?? []);
      return { records, unreadableCount: keys.length - records.length };
    },

    async writeRecords(records) {
      if (!records.every(([key, data]) => isValidRecord(key, data))) return 'writeFailed';
      const entries = records.map(([key, data]): [string, string] => [
        getWritableKey(key),
        serializeRecord(data),
      ]);
      if (exceedsByteLimit(texts, entries)) return 'storageFull';
      return (await writeEntries(entries)) ? 'saved' : 'writeFailed';
    },

    deleteRecord(key) {
      const writableKey = getWritableKey(key);
      return deleteKeys((storedKey) => storedKey === writableKey);
    },

    deleteRecordsByPrefix: (keyPrefixes) =>
      deleteKeys((key) => keyPrefixes.some((prefix) => key.startsWith(prefix))),
  };
}
