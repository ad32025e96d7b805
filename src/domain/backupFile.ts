import * as v from 'valibot';

import type { Calculation } from './calculation';
import { createFailure, type ParseResult } from './parseResult';
import {
  calculationSchema,
  rememberedInputsSchema,
  reminderSchema,
  timestampSchema,
} from './recordSchemas';
import type { RememberedInputs } from './rememberedInputs';
import type { Reminder } from './reminder';

const BACKUP_FORMAT = 'mustahaq-backup';
const BACKUP_VERSION = 1;

/** Everything that a backup holds: never the entitlement, consent or other settings. */
export interface UserData {
  calculations: Calculation[];
  reminders: Reminder[];
  rememberedInputs: RememberedInputs;
}

export interface Backup extends UserData {
  /** ISO 8601 date and time. */
  createdAt: string;
}

export type BackupErrorCode = 'notJson' | 'notBackup' | 'damaged' | 'newerVersion';

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });
const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  calculations: v.array(calculationSchema),
  reminders: v.array(reminderSchema),
  rememberedInputs: rememberedInputsSchema,
});

export function getBackupFileName(today: string): string {
  return `${BACKUP_FORMAT}-${today}.json`;
}

/**
 * `notice` is for a person who opens the file. Without indentation the text is about as large as
 * the stored records, so MAX_STORED_BYTE_COUNT keeps it below MAX_BACKUP_BYTE_COUNT.
 */
export function serializeBackup(backup: Backup, notice: string): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    notice,
    createdAt: backup.createdAt,
    calculations: backup.calculations,
    reminders: backup.reminders.map((reminder) => ({ ...reminder, notificationIds: undefined })),
    rememberedInputs: backup.rememberedInputs,
  });
}

/** One invalid record makes the whole file damaged. */
export function parseBackup(text: string): ParseResult<Backup, BackupErrorCode> {
  let json: unknown;
  try {
    // trim also removes a byte-order mark, which JSON.parse rejects.
    json = JSON.parse(text.trim());
  } catch {
    return createFailure(text.includes(`"${BACKUP_FORMAT}"`) ? 'damaged' : 'notJson');
  }
  if (!v.is(formatSchema, json)) return createFailure('notBackup');
  if (v.is(newerVersionSchema, json)) return createFailure('newerVersion');

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) return createFailure('damaged');
  const { createdAt, calculations, reminders, rememberedInputs } = result.output;
  return { ok: true, value: { createdAt, calculations, reminders, rememberedInputs } };
}
