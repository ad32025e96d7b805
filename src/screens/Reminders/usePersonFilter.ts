import { useMemo, useState } from 'react';

import { isSamePerson, listPersonNames } from '../../domain/familyDocuments';
import type { Reminder } from '../../domain/reminder';

/** The user's own reminders have no person, which equals the empty name. */
export const USER_PERSON = '';

interface PersonFilterState {
  /** Everyone who has a reminder: the user, then the others in alphabetical order. */
  people: string[];
  /** Null for everyone. */
  selectedPerson: string | null;
  selectPerson(person: string | null): void;
  filteredReminders: Reminder[];
}

export function usePersonFilter(reminders: Reminder[]): PersonFilterState {
  const [requestedPerson, selectPerson] = useState<string | null>(null);
  const people = useMemo(() => {
    const names = listPersonNames(reminders).sort();
    const hasOwnReminders = reminders.some(({ person }) => isSamePerson(person, USER_PERSON));
    return hasOwnReminders ? [USER_PERSON, ...names] : names;
  }, [reminders]);

  // Deleting a person's last reminder also ends a filter on that person.
  const selectedPerson =
    people.find((person) => requestedPerson !== null && isSamePerson(person, requestedPerson)) ??
    null;
  const filteredReminders = useMemo(
    () =>
      selectedPerson === null
        ? reminders
        : reminders.filter(({ person }) => isSamePerson(person, selectedPerson)),
    [reminders, selectedPerson],
  );
  return { people, selectedPerson, selectPerson, filteredReminders };
}
