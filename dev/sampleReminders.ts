import { DEFAULT_OFFSETS } from '../src/constants/reminders';
import { addDays } from '../src/domain/calendarDate';
import type { Language } from '../src/domain/language';
import { REMINDER_TYPES, type Reminder } from '../src/domain/reminder';
import { LONGEST_NAMES } from './sampleCalculations';

const PEOPLE = { en: ['Sara', 'Omar'], ar: ['سارة', 'عمر'] } as const;
const TITLES = {
  en: {
    emiratesId: 'Emirates ID',
    residency: 'Residency',
    passport: 'Passport',
    salary: 'Salary day',
    custom: 'Car registration',
  },
  ar: {
    emiratesId: 'الهوية الإماراتية',
    residency: 'الإقامة',
    passport: 'جواز السفر',
    salary: 'يوم الراتب',
    custom: 'ملكية السيارة',
  },
};

export function createReminder(
  fields: Pick<Reminder, 'id' | 'type' | 'title'> & Partial<Reminder>,
): Reminder {
  return {
    dueDate: null,
    dayOfMonth: null,
    offsets: [...DEFAULT_OFFSETS[fields.type]],
    notificationIds: [],
    createdAt: '2027-01-01T08:00:00.000Z',
    ...fields,
  };
}

/** An Emirates ID due in 19 days, a salary day, a passport due in 216 days and an overdue residency. */
export function createSampleReminders(language: Language, today: string): Reminder[] {
  const titles = TITLES[language];
  return [
    createReminder({
      id: 'emirates-id',
      type: 'emiratesId',
      title: titles.emiratesId,
      dueDate: addDays(today, 19),
    }),
    createReminder({ id: 'salary', type: 'salary', title: titles.salary, dayOfMonth: 28 }),
    createReminder({
      id: 'passport',
      type: 'passport',
      title: titles.passport,
      dueDate: addDays(today, 216),
    }),
    createReminder({
      id: 'residency',
      type: 'residency',
      title: titles.residency,
      dueDate: addDays(today, -4),
    }),
  ];
}

/** Two more people's documents: one is due today, and one passport is too short for its residency. */
export function createFamilyReminders(language: Language, today: string): Reminder[] {
  const [spouse, child] = PEOPLE[language];
  const documents = [
    { type: 'residency', person: spouse, dayCount: 300 },
    { type: 'passport', person: spouse, dayCount: 400 },
    { type: 'emiratesId', person: child, dayCount: 0 },
  ] as const;
  return documents.map(({ type, person, dayCount }) =>
    createReminder({
      id: `family-${type}`,
      type,
      person,
      title: TITLES[language][type],
      dueDate: addDays(today, dayCount),
    }),
  );
}

export function createExtremeReminders(language: Language, today: string): Reminder[] {
  const name = LONGEST_NAMES[language];
  return [
    createReminder({
      id: 'overdue',
      type: 'emiratesId',
      title: name,
      person: name,
      dueDate: addDays(today, -1_000),
    }),
    createReminder({ id: 'distant', type: 'custom', title: name, dueDate: '2099-12-31' }),
  ];
}

/** Reminders of every type, due over the next five years. */
export function createBulkReminders(language: Language, today: string, count: number): Reminder[] {
  return Array.from({ length: count }, (_, index) => {
    const type = REMINDER_TYPES[index % REMINDER_TYPES.length] ?? 'custom';
    const schedule =
      type === 'salary'
        ? { dayOfMonth: (index % 31) + 1 }
        : { dueDate: addDays(today, (index * 37) % 1_825), person: PEOPLE[language][index % 3] };
    return createReminder({
      id: `reminder-${index}`,
      type,
      title: `${TITLES[language][type]} ${index + 1}`,
      ...schedule,
    });
  });
}
