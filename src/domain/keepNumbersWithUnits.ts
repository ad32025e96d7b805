// A whole number below 1,000, then a Latin or Arabic word. A longer number joined to a word may not
// fit a line at large text sizes. "of" is excluded for "Decree-Law 33 of 2021".
const NUMBER_BEFORE_WORD = /(^|[^\d.,])(\d{1,3}) (?!of\b)(?=[A-Za-z\u0621-\u064A])/g;

/** Prevents a line break in "9 months" or "22 January" with a no-break space. */
export function keepNumbersWithUnits(text: string): string {
  return text.replace(NUMBER_BEFORE_WORD, '$1$2\u00A0');
}
