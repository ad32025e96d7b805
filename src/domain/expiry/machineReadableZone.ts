import { createScannedDate, DIGIT, repairDigits } from './scannedDate';

// Every zone format of ICAO Doc 9303 has this sequence on one line: birth date (YYMMDD) and check
// digit, sex, expiry date and check digit. Matching only that tolerates damage to the rest.
const FIELD_LENGTH = 7;
const FIELD_PATTERN = new RegExp(`^${DIGIT}{${FIELD_LENGTH}}$`);
const CHECK_DIGIT_WEIGHTS = [7, 3, 1, 7, 3, 1];

/** A line break before a line that continues a zone's digits. */
const LINE_BREAK_IN_ZONE = /(?<=[\dMF])\n(?=\d[^\n<]*<)/g;

function readCheckedDate(field: string, today: string): string | null {
  if (!FIELD_PATTERN.test(field)) {
    return null;
  }
  const digits = repairDigits(field);
  const weightedSum = CHECK_DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  if (weightedSum % 10 !== Number(digits[6])) {
    return null;
  }
  const fields = { year: digits.slice(0, 2), month: digits.slice(2, 4), day: digits.slice(4, 6) };
  return createScannedDate(fields, today);
}

/** A valid birth field identifies the position even when the sex is misread or dropped. */
function followsBirthField(prefix: string, suffix: string, today: string): boolean {
  // Two valid fields occur by chance in a run of digits such as an identity number.
  const isInsideNumber = /\d$/.test(prefix) && !/^([A-Z]{3}|<)/.test(suffix);
  const birthField = prefix.replace(/\D$/, '').slice(-FIELD_LENGTH);
  return !isInsideNumber && readCheckedDate(birthField, today) !== null;
}

/**
 * Without a valid birth field, the sex and the fillers identify the position. A passport number
 * such as M2808185 also looks like a sex and an expiry field, and must not pass.
 */
function hasZoneContext(prefix: string, suffix: string): boolean {
  const followsDigits = new RegExp(`(^${DIGIT}{3,}|${DIGIT}{6})[MF]$`).test(prefix);
  const precedesFillers = /^([A-Z]{3}<<|<<<)/.test(suffix);
  return followsDigits || (/[MF]$/.test(prefix) && precedesFillers);
}

/** When a digit is dropped, the first letter of the nationality (the I of IND) ends the field. */
function overlapsNationality(field: string, suffix: string): boolean {
  return /\D$/.test(field) && /^[A-Z]{2}(<|$)/.test(suffix);
}

function findExpiryDatesInLine(line: string, today: string): string[] {
  const expiryDates: string[] = [];
  for (let index = 1; index + FIELD_LENGTH <= line.length; index += 1) {
    const field = line.slice(index, index + FIELD_LENGTH);
    const expiryDate = readCheckedDate(field, today);
    if (expiryDate === null) {
      continue;
    }
    const prefix = line.slice(Math.max(0, index - FIELD_LENGTH - 1), index);
    const suffix = line.slice(index + FIELD_LENGTH);
    const isExpiryField =
      followsBirthField(prefix, suffix, today) || hasZoneContext(prefix, suffix);
    const isBirthField = /^[MF]\d/.test(suffix);
    if (isExpiryField && !isBirthField && !overlapsNationality(field, suffix)) {
      expiryDates.push(expiryDate);
    }
  }
  return expiryDates;
}

/** Finds the expiry date of each machine-readable zone whose check digit and date are valid. */
export function findZoneExpiryDates(text: string, today: string): string[] {
  return text
    .replace(/ /g, '')
    .replace(/[«‹]/g, '<')
    .replace(LINE_BREAK_IN_ZONE, '')
    .split('\n')
    .flatMap((line) => findExpiryDatesInLine(line, today));
}
