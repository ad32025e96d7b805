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
