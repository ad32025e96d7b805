import { getDateParts, isCalendarDate } from '../calendarDate';

/** Identity documents last up to ten years, and some add the months left on the previous one. */
export const MAX_VALIDITY_YEARS = 11;

/** The characters that recognisers return in place of each digit, indexed by that digit. */
const DIGIT_LOOKALIKES = ['OoQD', 'IiLl|!', 'Zz', '', 'A', 'Ss', 'Gb', 'T', 'B', 'gq'];

/** Regular expression source for one digit or a lookalike. */
export const DIGIT = `[0-9${DIGIT_LOOKALIKES.join('')}]`;

/** Replaces each lookalike with its digit and removes spaces. */
export function repairDigits(text: string): string {
  return text.replace(/\D/g, (character) => {
    const digit = DIGIT_LOOKALIKES.findIndex((lookalikes) => lookalikes.includes(character));
    return digit === -1 ? character.trim() : String(digit);
  });
}

/** Chooses the latest century in which a document that exists today could show the year. */
function expandYear(year: string, today: string): string {
  if (year.length !== 2) {
    return year;
  }
  const isTooLate = Number(`20${year}`) > getDateParts(today).year + MAX_VALIDITY_YEARS;
  return `${isTooLate ? '19' : '20'}${year}`;
}

/** Builds a calendar date from scanned fields. Returns null if they name no real date. */
export function createScannedDate(
  fields: { year: string; month: string; day: string },
  today: string,
): string | null {
  const date = [
    expandYear(repairDigits(fields.year), today),
    repairDigits(fields.month).padStart(2, '0'),
    repairDigits(fields.day).padStart(2, '0'),
  ].join('-');
  return isCalendarDate(date) ? date : null;
}
