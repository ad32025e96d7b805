export interface NamedFieldError {
  /** The field's path, as in "deductions.0.amount". */
  name: string;
  type: unknown;
  message: string;
}

/** Flattens a form's errors, which are nested like its values. */
export function listFieldErrors(errors: unknown, path: string[] = []): NamedFieldError[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('type' in errors && 'message' in errors && typeof errors.message === 'string') {
    return [{ name: path.join('.'), type: errors.type, message: errors.message }];
  }
  return Object.entries(errors).flatMap(([key, value]) => listFieldErrors(value, [...path, key]));
}
