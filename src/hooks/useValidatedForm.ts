import { yupResolver } from '@hookform/resolvers/yup';
import { useDeferredValue, useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';

import { listFieldErrors } from '../domain/fieldErrors';

// Each keystroke validates, and nothing reads the stack trace of a validation error.
const YUP_OPTIONS = { disableStackTrace: true };
const RESOLVER_OPTIONS = { fields: {}, shouldUseNativeValidation: false };

function serializeOtherErrors(errors: unknown, editedName: string | undefined): string {
  return listFieldErrors(errors)
    .filter(({ name }) => name !== editedName)
    .map(({ name, message }) => `${name}: ${message}`)
    .sort()
    .join('\n');
}

/** Validates on mount and on each change. Each field decides when its error becomes visible. */
export function useValidatedForm<Values extends FieldValues>(
  schema: ObjectSchema<Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  // TypeScript cannot reduce yup's inferred type to Values while Values is generic.
  const resolver = yupResolver(schema, YUP_OPTIONS, { raw: true }) as unknown as Resolver<Values>;
  const form = useForm<Values>({ defaultValues, mode: 'onChange', resolver });
  const { subscribe, trigger } = form;

  // `trigger` re-renders every field, so the first validation waits until the form has appeared.
  const hasAppeared = useDeferredValue(true, false);
  useEffect(() => {
    if (hasAppeared) void trigger();
  }, [hasAppeared, trigger]);

  // react-hook-form updates only the edited field's error. `trigger` and `deps` update the rest,
  // but re-render every field, so `trigger` runs only when another field's error is out of date.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        async callback({ name, values, errors: shownErrors }) {
          const { errors } = await resolver(values, undefined, RESOLVER_OPTIONS);
          if (serializeOtherErrors(errors, name) !== serializeOtherErrors(shownErrors, name)) {
            await trigger();
          }
        },
      }),
    [resolver, subscribe, trigger],
  );

  return form;
}
