import { memo, type ReactElement } from 'react';

/**
 * `memo` that keeps a field's type parameter. useForm re-renders its screen as the form mounts,
 * which would otherwise render every field again before the first frame.
 */
export function memoizeField<Field extends (props: never) => ReactElement>(field: Field): Field {
  return memo(field) as unknown as Field;
}
