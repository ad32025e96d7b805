import * as v from 'valibot';

import {
  calculationSchema,
  entitlementSchema,
  rememberedInputsSchema,
  reminderSchema,
  settingsSchema,
} from '../../domain/recordSchemas';

const SCHEMA_VERSION = 1;

export const SETTINGS_KEY = 'settings';
export const ENTITLEMENT_KEY = 'entitlement';
export const REMEMBERED_INPUTS_KEY = 'rememberedInputs';
export const CALCULATION_KEY_PREFIX = 'calculation:';
export const REMINDER_KEY_PREFIX = 'reminder:';

export function getCalculationKey(id: string): string {
  return CALCULATION_KEY_PREFIX + id;
}

export function getReminderKey(id: string): string {
  return REMINDER_KEY_PREFIX + id;
}

const SCHEMAS_BY_KEY_PREFIX: [string, v.GenericSchema][] = [
  [CALCULATION_KEY_PREFIX, calculationSchema],
  [REMINDER_KEY_PREFIX, reminderSchema],
  [REMEMBERED_INPUTS_KEY, rememberedInputsSchema],
  [SETTINGS_KEY, settingsSchema],
  [ENTITLEMENT_KEY, entitlementSchema],
];

export function isValidRecord(key: string, data: unknown): boolean {
  return SCHEMAS_BY_KEY_PREFIX.some(
    ([keyPrefix, schema]) => key.startsWith(keyPrefix) && v.is(schema, data),
  );
}

const envelopeSchema = v.object({ schemaVersion: v.literal(SCHEMA_VERSION), data: v.unknown() });

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Returns null when `text` is not JSON, has another schemaVersion or fails `schema`. */
export function parseRecord<Data>(
  text: string,
  schema: v.GenericSchema<unknown, Data>,
): Data | null {
  try {
    return v.parse(schema, v.parse(envelopeSchema, JSON.parse(text)).data);
  } catch {
    return null;
  }
}
