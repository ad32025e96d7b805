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
