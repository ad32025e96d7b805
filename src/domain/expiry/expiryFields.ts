import type { DateLabel } from './dateLabels';
import type { PrintedDate } from './printedDates';

const ARABIC_LETTER = /[\u0621-\u064a]/;

/**
 * Counts the expiry fields of normalised text. A bilingual field has two labels, which follow each
 * other or, in English and Arabic, stand on either side of its date.
 */
export function countExpiryFields(text: string, dates: PrintedDate[], labels: DateLabel[]): number {
  function isArabic({ startIndex }: DateLabel): boolean {
    return ARABIC_LETTER.test(text.charAt(startIndex));
  }

  function isSameField(first: DateLabel, second: DateLabel): boolean {
    const isBetween = ({ startIndex }: DateLabel | PrintedDate): boolean =>
      startIndex > first.startIndex && startIndex < second.startIndex;
    const maxDateCount = isArabic(first) === isArabic(second) ? 0 : 1;
    return !labels.some(isBetween) && dates.filter(isBetween).length <= maxDateCount;
  }

  const expiryLabels = labels
    .filter(({ role }) => role === 'expiry')
    .sort((first, second) => first.startIndex - second.startIndex);
  return expiryLabels.filter((label, index) => {
    const previousLabel = expiryLabels[index - 1];
    return previousLabel === undefined || !isSameField(previousLabel, label);
  }).length;
}
