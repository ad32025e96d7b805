import { DATE_FORMATS, type DateFormat } from './dateFormats';
import { findMonthNumber } from './monthPatterns';
import { createScannedDate, repairDigits } from './scannedDate';

/**
 * clear: can only be this date. ambiguous: could be another kind of number or another century.
 * partial: may have lost a digit, as "5/08/2028" may have been "15/08/2028".
 */
export type Legibility = 'clear' | 'ambiguous' | 'partial';

export interface PrintedDate {
  /** Null for an impossible or clipped date, which still occupies its label. */
  date: string | null;
  legibility: Legibility;
  startIndex: number;
  endIndex: number;
}

type DateFields = Record<DateFormat['fieldNames'][number], string>;

interface DateMatch extends PrintedDate {
  year: string;
}

/** Words such as "SOLO" consist of lookalikes alone. */
const TWO_REAL_DIGITS = /\d\D*\d/;

function readFields(format: DateFormat, match: RegExpExecArray): DateFields {
  const fields = { day: '', month: '', monthName: '', localMonth: '', year: '' };
  format.fieldNames.forEach((name, index) => {
    fields[name] = match[index + 1] ?? '';
  });
  if (fields.monthName !== '') {
    fields.month = String(findMonthNumber(fields.monthName)).padStart(2, '0');
  }
  return fields;
}

/** The local month can pass for the day: "OTT/OCT 2030", "10/OCT 2030" or "15 10 OCT 2030". */
function hasUncertainDay({ day, month, localMonth }: DateFields, matchedText: string): boolean {
  if (localMonth !== '' && !/\d/.test(day)) {
    return true;
  }
  if (/^\d+ ?\/? ?$/.test(localMonth)) {
    return !localMonth.includes('/') || parseInt(localMonth, 10) !== Number(month);
  }
  return day === month && /^\d\d[^\s\d/]{0,2} ?\/\D+ \d+$/.test(matchedText);
}

function getLegibility(format: DateFormat, fields: DateFields, matchedText: string): Legibility {
  const isIncomplete =
    fields.day.length < 2 || fields.month.length < 2 || fields.year.includes(' ');
  if (isIncomplete || hasUncertainDay(fields, matchedText)) {
    return 'partial';
  }
  return format.isAmbiguous ? 'ambiguous' : 'clear';
}

function matchDateAt(text: string, startIndex: number, today: string): DateMatch | undefined {
  const matches = DATE_FORMATS.flatMap((format) => {
    format.pattern.lastIndex = startIndex;
    const match = format.pattern.exec(text);
    if (match === null || !TWO_REAL_DIGITS.test(match[0])) {
      return [];
    }
    const fields = readFields(format, match);
    return {
      date: createScannedDate(fields, today),
      legibility: getLegibility(format, fields, match[0]),
      startIndex,
      endIndex: startIndex + match[0].length,
      year: repairDigits(fields.year),
    };
  });
  return (
    matches.find((match) => match.date !== null) ??
    matches.find((match) => match.legibility === 'clear')
  );
}

/** "12 JUN 20" is a clipped 20xx unless the document prints other years with two digits too. */
function isYearClipped(match: DateMatch, matches: DateMatch[]): boolean {
  return (
    ['19', '20'].includes(match.year) &&
    !matches.some(({ year }) => year.length === 2 && year !== match.year)
  );
}

/** Finds the printed dates of normalised text, in reading order. */
export function findPrintedDates(text: string, today: string): PrintedDate[] {
  const matches: DateMatch[] = [];
  let index = 0;
  while (index < text.length) {
    const match = matchDateAt(text, index, today);
    if (match !== undefined) {
      matches.push(match);
    }
    index = match?.endIndex ?? index + 1;
  }
  return matches.map((match) => (isYearClipped(match, matches) ? { ...match, date: null } : match));
}
