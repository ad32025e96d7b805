import { yupResolver } from '@hookform/resolvers/yup';
import { useLayoutEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';

// Each keystroke validates, and nothing reads the stack trace of a validation error.
const YUP_OPTIONS = { disableStackTrace: true };

/** Validates on mount and on each change. Each field decides when its error becomes visible. */
export function useValidatedForm<Values extends FieldValues>(
  schema: ObjectSchema<Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  // TypeScript cannot reduce yup's inferred type to Values while Values is generic.
  const resolver = yupResolver(schema, YUP_OPTIONS, { raw: true }) as unknown as Resolver<Values>;
  const form = useForm<Values>({ defaultValues, resolver, reValidateMode: 'onSubmit' });
  const { subscribe, trigger } = form;

  // The onChange mode updates only the edited field's error, but one field can invalidate another.
  useLayoutEffect(() => {
    void trigger();
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [subscribe, trigger]);

  return form;
}
