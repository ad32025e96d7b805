import { MONTH_PATTERNS } from './monthPatterns';
import { DIGIT } from './scannedDate';

export interface DateFormat {
  /** Sticky. Captures one group for each entry of fieldNames. */
  pattern: RegExp;
  fieldNames: ('day' | 'month' | 'monthName' | 'localMonth' | 'year')[];
  /** True when an unrelated number can match, as eight digits without separators can. */
  isAmbiguous: boolean;
}

const PUNCTUATION = String.raw`[-/\\.,:;_'|·،٫]`;
const SEPARATOR = String.raw`(?: ?${PUNCTUATION}{1,2}\s?| )`;
/** A slash is often read as 1, 7, I or l. */
const MISREAD_SEPARATOR = `(?:${SEPARATOR}| ?[17Il] ?)`;
const GAP = `(?: ?${PUNCTUATION} ?| )?`;

const ONE_OR_TWO_DIGITS = `(${DIGIT}{1,2})`;
const TWO_DIGITS = `(${DIGIT} ?${DIGIT})`;
const CENTURY = '(?:[1Il]9|[2Z][0OQD])';
const FULL_YEAR = `(${CENTURY}${DIGIT}{2})`;
/** Only for numeric dates: in "24 AUG 20 24 AUG 30", "20 24" is not a year. */
const SPACED_YEAR = `(${CENTURY} ?${DIGIT} ?${DIGIT})`;
const SHORT_YEAR = String.raw`(\d\d|(?<![a-z])${DIGIT}{2})`;

const DAY = `${ONE_OR_TWO_DIGITS}(?:st|nd|rd|th)?`;
const MONTH_NAME = `(${MONTH_PATTERNS.join('|')})`;
/** The month in another language before the English one: "1月/" in "15 1月/JAN 2030". */
const LOCAL_MONTH = String.raw`([^\s/]{1,8} ?/ ?|(?:1[0-2]|\d)[^\s\d/]{0,2} ?|[^\s\d/]{2,5} )??`;
/** The rest of a full name, or another language: " /JUIL" in "13 JUL /JUIL 30". */
const MONTH_SUFFIX = String.raw`(?:[a-z]{0,6} ?[/-]? ?[^\s\d/]{0,3}0?[^\s\d/]{1,7})??`;
const NAMED_DAY_AND_MONTH = `${DAY}${GAP}${LOCAL_MONTH}${MONTH_NAME}${MONTH_SUFFIX}`;

/** A date is not part of a longer number, such as the file number 201/2019/2/11208. */
const START = String.raw`(?<!\d|\d/)(?!(?<=[a-z])[a-z])`;
const END = String.raw`(?!\d|/\d)(?!(?<=[a-z])[a-z])`;

function createFormat(
  source: string,
  fieldNames: DateFormat['fieldNames'],
  isAmbiguous = false,
): DateFormat {
  return { pattern: new RegExp(`${START}${source}${END}`, 'iy'), fieldNames, isAmbiguous };
}

function createNumericFormats(
  dayOrMonth: string,
  separator: string,
  isAmbiguous: boolean,
): DateFormat[] {
  const dayFirst = [dayOrMonth, dayOrMonth, SPACED_YEAR].join(separator);
  const yearFirst = [FULL_YEAR, dayOrMonth, dayOrMonth].join(separator);
  return [
    createFormat(dayFirst, ['day', 'month', 'year'], isAmbiguous),
    createFormat(yearFirst, ['year', 'month', 'day'], isAmbiguous),
  ];
}

const NAMED_FIELDS: DateFormat['fieldNames'] = ['day', 'localMonth', 'monthName', 'year'];

/** In the order in which they are tried. No identity document prints a numeric month first. */
export const DATE_FORMATS: DateFormat[] = [
  ...createNumericFormats(ONE_OR_TWO_DIGITS, SEPARATOR, false),
  createFormat(String.raw`${NAMED_DAY_AND_MONTH}${GAP}\n?${FULL_YEAR}`, NAMED_FIELDS),
  createFormat(`${NAMED_DAY_AND_MONTH}${GAP}${SHORT_YEAR}`, NAMED_FIELDS, true),
  createFormat(`${MONTH_NAME}[a-z]{0,6}${GAP}${DAY},? ${FULL_YEAR}`, ['monthName', 'day', 'year']),
  createFormat(`${FULL_YEAR}${GAP}${MONTH_NAME}${GAP}${DAY}`, ['year', 'monthName', 'day'], true),
  // Separators are dropped or misread, never both: 151012028 could be 15/10 or 15/01.
  ...createNumericFormats(TWO_DIGITS, `${SEPARATOR}?`, true),
  ...createNumericFormats(TWO_DIGITS, MISREAD_SEPARATOR, true),
  createFormat(String.raw`(\d\d)[-/.](\d\d)[-/.](\d\d)`, ['day', 'month', 'year'], true),
];
