import {
  ALTERNATIVE_MONTH_NAMES,
  MONTH_NAMES,
  SHORT_MONTH_NAMES,
} from '../../constants/monthNames';
import { removeDiacritics } from './scannedText';

const LETTER_LOOKALIKES: Record<string, string> = {
  O: '[O0DQ]',
  S: '[S5]',
  B: '[B8]',
  G: '[G6]',
  // French JUIN is June, and must not be read as JUL with a misread L.
  L: '[L1I](?!N)',
};

function createNamePattern(name: string): string {
  return removeDiacritics(name)
    .toUpperCase()
    .replace(/[A-Z]/g, (letter) => LETTER_LOOKALIKES[letter] ?? letter);
}

/** Regular expression source for each month's English abbreviation and Arabic names. */
export const MONTH_PATTERNS = ALTERNATIVE_MONTH_NAMES.map((alternativeNames, index) =>
  [SHORT_MONTH_NAMES.en[index] ?? [], MONTH_NAMES.ar[index] ?? [], alternativeNames]
    .flat()
    .map(createNamePattern)
    .join('|'),
);

const MONTH_EXPRESSIONS = MONTH_PATTERNS.map((source) => new RegExp(`^(?:${source})$`, 'i'));

/** Returns 1 to 12 for text that matches one of MONTH_PATTERNS, otherwise 0. */
export function findMonthNumber(monthName: string): number {
  return MONTH_EXPRESSIONS.findIndex((expression) => expression.test(monthName)) + 1;
}
