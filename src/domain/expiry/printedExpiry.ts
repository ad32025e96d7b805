import { addDays, addYears } from '../calendarDate';
import type { DateRole } from './dateLabels';
import type { LabelledDate } from './labelledDates';
import { MAX_VALIDITY_YEARS } from './scannedDate';

type ReadableDate = LabelledDate & { date: string };

interface LabelSummary {
  /** The roles of all labels in the text, whether or not a date was tied to them. */
  roles: ReadonlySet<DateRole>;
  expiryFieldCount: number;
  hasCardNumber: boolean;
}

interface Scan extends LabelSummary {
  dates: ReadableDate[];
  today: string;
}

const TERM_YEARS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

/** A column of three labels and a line of unreadable Arabic can lie between label and value. */
const MAX_DETACHED_LINE_DISTANCE = 4;

function countEarlierDates(date: string, scan: Scan): number {
  return new Set(scan.dates.map((other) => other.date).filter((other) => other < date)).size;
}

/** Documents expire a whole number of years after their issue, on that day or the day before. */
function findTermEndDates(scan: Scan): ReadableDate[] {
  const { dates, roles, today } = scan;
  return dates
    .filter((start) => start.date <= today && start.role !== 'unrelated')
    .flatMap((start) => {
      const anniversaries = TERM_YEARS.map((years) => addYears(start.date, years));
      const endDates = new Set(anniversaries.flatMap((date) => [date, addDays(date, -1)]));
      // A child's birth and issue dates can be whole years apart too.
      const couldBeBirthDate =
        countEarlierDates(start.date, scan) === 0 && (roles.has('birth') || !roles.has('expiry'));
      return dates.filter(({ date }) => endDates.has(date) && (date > today || !couldBeBirthDate));
    });
}

function isPlausibleExpiry({ date, legibility }: ReadableDate, { dates, today }: Scan): boolean {
  const isWithinValidity = (startDate: string, endDate: string): boolean =>
    endDate <= addYears(startDate, MAX_VALIDITY_YEARS);
  return (
    legibility !== 'partial' &&
    isWithinValidity(today, date) &&
    isWithinValidity(date, today) &&
    dates.every((other) => other.role !== 'birth' || other.date < date) &&
    dates.every(
      (other) =>
        other.role !== 'issue' || (other.date < date && isWithinValidity(other.date, date)),
    )
  );
}

/**
 * A past date can be a displaced birth or issue date. It is the expiry only if it is the latest,
 * and the birth and issue labels each have an earlier date of their own.
 */
function couldHaveExpired(date: string, scan: Scan): boolean {
  const earlierLabelCount = Number(scan.roles.has('birth')) + Number(scan.roles.has('issue'));
  return (
    countEarlierDates(date, scan) >= earlierLabelCount &&
    scan.dates.every((other) => other.date <= date || other.role === 'unrelated')
  );
}

function isLabelledExpiry(candidate: ReadableDate, scan: Scan): boolean {
  const { date, role, isAfterLabel } = candidate;
  return (
    role === 'expiry' &&
    isPlausibleExpiry(candidate, scan) &&
    (date > scan.today || (isAfterLabel && couldHaveExpired(date, scan)))
  );
}

/** Finds the expiry by elimination, when every date is readable and has a label somewhere. */
function findDetachedExpiryDates(scan: Scan, dateCount: number): ReadableDate[] {
  const { dates, roles, hasCardNumber, today } = scan;
  if (roles.has('unrelated') || dateCount > roles.size || dateCount > dates.length) {
    return [];
  }
  // The back of an old Emirates ID has no issue date that a past expiry could be mistaken for.
  // A missing issue label does not identify that side, because the recogniser can drop a line.
  const acceptsPastDate = hasCardNumber && roles.has('birth') && !roles.has('issue');
  return dates.filter(
    (candidate) =>
      (candidate.date > today || (acceptsPastDate && couldHaveExpired(candidate.date, scan))) &&
      candidate.role !== 'issue' &&
      candidate.legibility === 'clear' &&
      candidate.expiryLabelDistance <= MAX_DETACHED_LINE_DISTANCE &&
      isPlausibleExpiry(candidate, scan),
  );
}

/** Lists the printed dates that the evidence points to. Several mean that it is inconclusive. */
export function findPrintedExpiryDates(
  labelledDates: LabelledDate[],
  labelSummary: LabelSummary,
  today: string,
): string[] {
  const dates = labelledDates.filter((date): date is ReadableDate => date.date !== null);
  const scan = { ...labelSummary, dates, today };
  const { roles, expiryFieldCount } = labelSummary;
  // Beside an expiry label, a date with a caption of its own is an anniversary by coincidence.
  const byTerm = findTermEndDates(scan).filter(
    ({ expiryLabelDistance }) => !roles.has('expiry') || expiryLabelDistance < Infinity,
  );
  const byLabel = dates.filter((candidate) => isLabelledExpiry(candidate, scan));
  const byBoth = byLabel.filter((candidate) => byTerm.includes(candidate));

  // The field without a usable date can be the visa's, and the readable one its holder's passport's.
  const hasUnreadField = expiryFieldCount > 1 && byLabel.length < expiryFieldCount;
  if (hasUnreadField && byTerm.length === 0) {
    return [];
  }

  const strongestEvidence =
    [byBoth, [...byTerm, ...byLabel]].find((candidates) => candidates.length > 0) ??
    findDetachedExpiryDates(scan, labelledDates.length);
  const isContradicted = strongestEvidence.some(({ role }) => role === 'unrelated');
  return isContradicted ? [] : strongestEvidence.map(({ date }) => date);
}
