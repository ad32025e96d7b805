/** Up to three digits, which excludes a year, then a space before a Latin or Arabic letter. */
const NUMBER_BEFORE_WORD = /\b(\d{1,3}) (?=[A-Za-z\u0621-\u064A])/g;

/** Prevents a line break in "9 months" or "22 January" with a no-break space. */
export function keepNumbersWithUnits(text: string): string {
  return text.replace(NUMBER_BEFORE_WORD, '$1\u00A0');
}
