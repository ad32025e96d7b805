import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';

/** Validates on mount and on each change. Each field decides when its error becomes visible. */
export function useValidatedForm<Values extends FieldValues>(
  schema: ObjectSchema<Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  // TypeScript cannot reduce yup's inferred type to Values while Values is generic.
  const resolver = yupResolver(schema, {}, { raw: true }) as unknown as Resolver<Values>;
  const form = useForm<Values>({ defaultValues, mode: 'onChange', resolver });
  const { trigger } = form;
  useEffect(() => void trigger(), [trigger]);
  return form;
}
