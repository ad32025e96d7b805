export interface ParseFailure<ErrorCode extends string> {
  ok: false;
  errorCode: ErrorCode;
}

export type ParseResult<T, ErrorCode extends string = string> =
  { ok: true; value: T } | ParseFailure<ErrorCode>;

export function createFailure<ErrorCode extends string>(
  errorCode: ErrorCode,
): ParseFailure<ErrorCode> {
  return { ok: false, errorCode };
}

export function getValueOrNull<Value>(result: ParseResult<Value>): Value | null {
  return result.ok ? result.value : null;
}

/** Reads text that its schema has accepted. `blankValue` is the value of an optional blank field. */
export function getValidatedValue<Value>(result: ParseResult<Value>, blankValue?: Value): Value {
  if (result.ok) return result.value;
  if (result.errorCode === 'empty' && blankValue !== undefined) return blankValue;
  throw new Error(`Validated text failed to parse with errorCode ${result.errorCode}.`);
}
