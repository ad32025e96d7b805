import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { array, number, object, string, type ObjectSchema } from 'yup';

import { DEFAULT_OFFSETS } from '../../constants/reminders';
import { createDateSchema, createNameSchema } from '../../domain/fieldSchemas';
import {
  normalizeName,
  readDateOrNull,
  readValidatedDate,
  toDateText,
} from '../../domain/fieldText';
import { REMINDER_TYPES, type Reminder, type ReminderType } from '../../domain/reminder';
import type { ReminderSchedule } from '../../domain/reminderAlerts';
import { getDefaultTitle, getDisplayTitle } from '../../domain/reminderText';
import type { ReminderDraft } from '../../stores/remindersStore';

/** Holds both `dueDate` and `dayOfMonth`, so that changing the type and back loses neither. */
export interface ReminderFormValues {
  type: ReminderType;
  title: string;
  person: string;
  dueDate: string;
  dayOfMonth: number;
  offsets: number[];
}

/** The latest day that every month has. */
const DEFAULT_DAY_OF_MONTH = 28;

export function createReminderFormSchema(t: TFunction): ObjectSchema<ReminderFormValues> {
  return object({
    type: string().oneOf(REMINDER_TYPES).required(),
    title: createNameSchema(t),
    person: createNameSchema(t),
    dueDate: string()
      .defined()
      .when('type', ([type], schema) => (type === 'salary' ? schema : createDateSchema(t))),
    dayOfMonth: number().required(),
    offsets: array(number().required()).min(1, t('reminders.editor.offsetRequired')).required(),
  });
}

/** A custom reminder's title field starts blank, where its placeholder gives an example. */
export function getInitialTitle(type: ReminderType, t: TFunction): string {
  return type === 'custom' ? '' : getDefaultTitle(type, t);
}

/** Earliest alert first. The form's dirty check compares arrays by position. */
export function sortOffsets(offsets: readonly number[]): number[] {
  return [...new Set(offsets)].sort((first, second) => second - first);
}

export function toReminderFormValues(fields: Partial<Reminder>, t: TFunction): ReminderFormValues {
  const { type = 'emiratesId', title, person = '', dueDate, dayOfMonth, offsets } = fields;
  return {
    type,
    title: title ? getDisplayTitle({ type, title }, t) : getInitialTitle(type, t),
    person,
    dueDate: toDateText(dueDate),
    dayOfMonth: dayOfMonth ?? DEFAULT_DAY_OF_MONTH,
    offsets: sortOffsets(offsets ?? DEFAULT_OFFSETS[type]),
  };
}

export function setDueDate(form: UseFormReturn<ReminderFormValues>, date: string): void {
  form.setValue('dueDate', toDateText(date), { shouldDirty: true });
}

/** Null while the due date does not parse. */
export function toReminderSchedule({
  type,
  dueDate,
  dayOfMonth,
}: Pick<ReminderFormValues, 'type' | 'dueDate' | 'dayOfMonth'>): ReminderSchedule | null {
  if (type === 'salary') return { dueDate: null, dayOfMonth };
  const date = readDateOrNull(dueDate);
  return date === null ? null : { dueDate: date, dayOfMonth: null };
}

export function toReminderDraft(
  id: string,
  values: ReminderFormValues,
  t: TFunction,
): ReminderDraft {
  const { type, offsets } = values;
  const person = normalizeName(values.person);
  return {
    id,
    type,
    title: normalizeName(values.title) || getDefaultTitle(type, t),
    ...(person !== '' && { person }),
    dueDate: type === 'salary' ? null : readValidatedDate(values.dueDate),
    dayOfMonth: type === 'salary' ? values.dayOfMonth : null,
    offsets,
  };
}
