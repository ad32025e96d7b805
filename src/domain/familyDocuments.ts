import { SHORT_PASSPORT_VALIDITY_DAYS } from '../constants/reminders';
import { getDayDifference } from './calendarDate';
import type { Reminder } from './reminder';

/** The key of the user, whose reminders have no person, is the empty string. */
function getPersonKey(person: string | undefined): string {
  return (person ?? '').replace(/\s/g, '').toLowerCase();
}

/** Ignores case and spacing: "Abdul Rahman" is "abdulrahman". An absent person is the user. */
export function isSamePerson(first: string | undefined, second: string | undefined): boolean {
  return getPersonKey(first) === getPersonKey(second);
}

/** Lists each named person once, as first spelled, in the order of reminders. Omits the user. */
export function listPersonNames(reminders: readonly Reminder[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const { person = '' } of reminders) {
    const key = getPersonKey(person);
    if (key !== '' && !namesByKey.has(key)) {
      namesByKey.set(key, person.trim());
    }
  }
  return [...namesByKey.values()];
}

/** Lists the `names` that contain `typedText`, except the one that is already typed in full. */
export function suggestPersonNames(names: string[], typedText: string): string[] {
  const typedKey = getPersonKey(typedText);
  const matchingNames = names.filter((name) => getPersonKey(name).includes(typedKey));
  return matchingNames.filter((name) => name !== typedText.trim());
}

/** A person with several residency reminders has kept old ones, so the latest applies. */
function getResidencyExpiryDates(reminders: readonly Reminder[]): Map<string, string> {
  const expiryDatesByKey = new Map<string, string>();
  for (const { type, person, dueDate } of reminders) {
    const key = getPersonKey(person);
    if (type === 'residency' && dueDate !== null && dueDate > (expiryDatesByKey.get(key) ?? '')) {
      expiryDatesByKey.set(key, dueDate);
    }
  }
  return expiryDatesByKey;
}

/** Finds the passports that will have too little validity left to renew their holder's residency. */
export function findShortValidityPassportIds(reminders: readonly Reminder[]): string[] {
  const residencyExpiryDates = getResidencyExpiryDates(reminders);
  return reminders
    .filter(({ type, person, dueDate }) => {
      const residencyExpiryDate = residencyExpiryDates.get(getPersonKey(person));
      return (
        type === 'passport' &&
        dueDate !== null &&
        residencyExpiryDate !== undefined &&
        getDayDifference(residencyExpiryDate, dueDate) <= SHORT_PASSPORT_VALIDITY_DAYS
      );
    })
    .map((passport) => passport.id);
}

export interface ResidencyOffer {
  person: string | undefined;
  dueDate: string;
  /** The person's residency reminder, when it expires before `dueDate` and so needs renewing. */
  outdatedReminder: Reminder | undefined;
}

/** Null unless `document` is an Emirates ID whose holder has no residency reminder for its date. */
export function findResidencyOffer(
  document: Pick<Reminder, 'type' | 'person' | 'dueDate'>,
  reminders: readonly Reminder[],
): ResidencyOffer | null {
  const { type, person, dueDate } = document;
  if (type !== 'emiratesId' || dueDate === null) return null;
  const residencies = reminders.filter(
    (reminder) => reminder.type === 'residency' && isSamePerson(reminder.person, person),
  );
  if (residencies.some((residency) => residency.dueDate === dueDate)) return null;

  const expiryDate = getResidencyExpiryDates(residencies).get(getPersonKey(person)) ?? dueDate;
  const outdatedReminder =
    expiryDate < dueDate
      ? residencies.find((residency) => residency.dueDate === expiryDate)
      : undefined;
  return { person, dueDate, outdatedReminder };
}
