import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { listFieldErrors } from '../../domain/fieldErrors';

/** Marks the invalid fields as touched, which shows their errors, and focuses the first of them. */
export function revealErrors<Values extends FieldValues>({
  getErrors,
  trigger,
}: Pick<UseFormReturn<Values>, 'getErrors' | 'trigger'>): void {
  // A field hides the error of incomplete text until it loses focus.
  Keyboard.dismiss();
  const invalidNames = listFieldErrors(getErrors()).map(({ name }) => name as FieldPath<Values>);
  void trigger(invalidNames, { shouldTouch: true });
  // Without names, the focus follows the order of the fields rather than of the schema.
  void trigger(undefined, { shouldFocus: true });
}
