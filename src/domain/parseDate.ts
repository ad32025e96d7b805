import { MAX_DATE, MIN_DATE } from '../constants/limits';
import { getWeekdayIndex, isCalendarDate, joinDateParts, MONTHS_PER_YEAR } from './calendarDate';
import { tokenizeDate, type DateToken } from './dateTokens';
import { createFailure, type ParseResult } from './parseResult';
import { normalizeTypedText, type TypedTextErrorCode } from './typedText';

export type DateErrorCode =
  | TypedTextErrorCode
  | 'incomplete'
  | 'impossible'
  | 'monthFirst'
  | 'tooEarly'
  | 'tooLate'
  | 'hijri'
  | 'weekdayMismatch'
  | 'unrecognized';

type DateResult = ParseResult<string, DateErrorCode>;

/** Two-digit years from this one on are 19xx. */
const TWO_DIGIT_YEAR_PIVOT = 70;
const HIJRI_YEAR_PATTERN = /^14\d\d$/;

// The patterns match the output of serializeToken, joined by spaces.
const DAY_FIRST_PATTERN = /^(\d\d?)o? (m?)(\d\d?) (\d{1,4})$/;
const MONTH_NAME_FIRST_PATTERN = /^m(\d\d?) (\d\d?)o? (\d{1,4})$/;
const YEAR_FIRST_PATTERN = /^(\d{4}) m?(\d\d?) (\d\d?)o?$/;
const COMPACT_PATTERN = /^\d{8}$/;
// As ddmmyyyy, these would have a year below 1300, so no eight digits are valid both ways.
const COMPACT_YEAR_FIRST_PATTERN = /^(?:19|20)\d\d(?:0[1-9]|1[0-2])/;
// The iOS number pad has no "/", so retyping part of a formatted date leaves one separator.
const ONE_SEPARATOR_PATTERN = /^(?:\d\d \d{6}|\d{4} \d{4})$/;
const INCOMPLETE_PATTERN = /^(?:\d{1,7}|\d\d \d{5}|m?\d{1,4}o?(?: m?\d{1,4}o?)?)$/;

function expandYear(yearDigits: string): number {
  const year = Number(yearDigits);
  if (yearDigits.length === 4) return year;
  return year + (year >= TWO_DIGIT_YEAR_PIVOT ? 1900 : 2000);
}

function createDate(yearDigits: string, monthDigits: string, dayDigits: string): DateResult {
  if (yearDigits.length !== 2 && yearDigits.length !== 4) return createFailure('incomplete');
  const month = Number(monthDigits);
  if (HIJRI_YEAR_PATTERN.test(yearDigits) && month <= MONTHS_PER_YEAR)
    return createFailure('hijri');
  const date = joinDateParts({ year: expandYear(yearDigits), month, day: Number(dayDigits) });
  if (!isCalendarDate(date)) return createFailure('impossible');
  if (date < MIN_DATE) return createFailure('tooEarly');
  if (date > MAX_DATE) return createFailure('tooLate');
  return { ok: true, value: date };
}

function createNumericDate(yearDigits: string, monthDigits: string, dayDigits: string): DateResult {
  const result = createDate(yearDigits, monthDigits, dayDigits);
  const isMonthFirst = !result.ok && createDate(yearDigits, dayDigits, monthDigits).ok;
  return isMonthFirst ? createFailure('monthFirst') : result;
}

function readDayFirstDigits(digits: string): DateResult {
  return createNumericDate(digits.slice(4), digits.slice(2, 4), digits.slice(0, 2));
}

function readCompactDate(digits: string): DateResult {
  return COMPACT_YEAR_FIRST_PATTERN.test(digits)
    ? createDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6))
    : readDayFirstDigits(digits);
}

/** "15" for a number, "15o" for an ordinal, "m3" for March and "?" for anything else. */
function serializeToken(token: DateToken): string {
  if (token.kind === 'number') return token.digits;
  if (token.kind === 'ordinal') return `${token.digits}o`;
  return token.kind === 'month' ? `m${token.month}` : '?';
}

function serializeTokens(tokens: DateToken[]): string {
  // Between numbers a connector can change the order ("month 3, 5"), so it needs a month name.
  const hasMonthName = tokens.some((token) => token.kind === 'month');
  return (
    tokens
      .filter((token) => token.kind !== 'weekday' && !(token.kind === 'connector' && hasMonthName))
      .map(serializeToken)
      .join(' ')
      // Arabic text often gives both of a month's names.
      .replace(/(m\d+) \1\b/, '$1')
  );
}

function readDate(text: string): DateResult {
  if (COMPACT_PATTERN.test(text)) return readCompactDate(text);
  if (ONE_SEPARATOR_PATTERN.test(text)) return readDayFirstDigits(text.replace(' ', ''));

  const dayFirstMatch = DAY_FIRST_PATTERN.exec(text);
  if (dayFirstMatch) {
    const [, day = '', monthNameMarker, month = '', year = ''] = dayFirstMatch;
    return monthNameMarker ? createDate(year, month, day) : createNumericDate(year, month, day);
  }
  const monthNameFirstMatch = MONTH_NAME_FIRST_PATTERN.exec(text);
  if (monthNameFirstMatch) {
    const [, month = '', day = '', year = ''] = monthNameFirstMatch;
    return createDate(year, month, day);
  }
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year = '', month = '', day = ''] = yearFirstMatch;
    return createDate(year, month, day);
  }
  return createFailure(INCOMPLETE_PATTERN.test(text) ? 'incomplete' : 'unrecognized');
}

/** Reads a typed or pasted date as YYYY-MM-DD. Never swaps day and month or rolls a date over. */
export function parseDate(text: string): DateResult {
  const normalized = normalizeTypedText(text);
  if (!normalized.ok) return normalized;

  const tokens = tokenizeDate(normalized.value);
  if (tokens.some((token) => token.kind === 'hijriEra')) return createFailure('hijri');

  const result = readDate(serializeTokens(tokens));
  if (!result.ok) return result;

  // A wrong weekday is evidence of a typing error or of a month-first date.
  const weekdayIndex = getWeekdayIndex(result.value);
  const hasWrongWeekday = tokens.some(
    (token) => token.kind === 'weekday' && token.weekdayIndex !== weekdayIndex,
  );
  return hasWrongWeekday ? createFailure('weekdayMismatch') : result;
}
