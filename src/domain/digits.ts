const NON_WESTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** Replaces Arabic-Indic, Persian and full-width digits with Western digits. */
export function normalizeDigits(text: string): string {
  // Each of the three ranges starts at a multiple of 16, so the remainder is the digit's value.
  return text.replace(NON_WESTERN_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}
