import { useCallback, useSyncExternalStore } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * Re-renders only when `selectValue`, which reads the form's errors and touched fields, returns
 * another value. `formState` and `fieldState` would re-render every field after each validation.
 */
export function useFormSelector<
  Values extends FieldValues,
  Value extends string | boolean | undefined,
>({ subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>, selectValue: () => Value): Value {
  const subscribeToErrors = useCallback(
    (callback: () => void) =>
      subscribe({ formState: { errors: true, touchedFields: true }, callback }),
    [subscribe],
  );
  return useSyncExternalStore(subscribeToErrors, selectValue);
}
