// Calendar dates are YYYY-MM-DD strings, so they compare with < and >. Arithmetic is in UTC, where
// every day has 24 hours, so no result depends on the device's time zone.

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export interface CalendarDuration {
  years: number;
  months: number;
  days: number;
}

export const MONTHS_PER_YEAR = 12;
export const MILLISECONDS_PER_DAY = 86_400_000;

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

function countDaysInMonth(year: number, month: number): number {
  if (month === 2) return isLeapYear(year) ? 29 : 28;
  return [4, 6, 9, 11].includes(month) ? 30 : 31;
}

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

function toUtcTime(date: string): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day);
}

export function getDateParts(date: string): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Does not validate: pass the result to isCalendarDate when the parts come from outside. */
export function joinDateParts({ year, month, day }: DateParts): string {
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  const { year, month, day } = getDateParts(text);
  return month >= 1 && month <= MONTHS_PER_YEAR && day >= 1 && day <= countDaysInMonth(year, month);
}

/** Clamps `day` to the month's last day. A `month` outside 1 to 12 carries into the year. */
export function createClampedDate(year: number, month: number, day: number): string {
  const yearOffset = Math.floor((month - 1) / MONTHS_PER_YEAR);
  const carriedYear = year + yearOffset;
  const carriedMonth = month - yearOffset * MONTHS_PER_YEAR;
  return joinDateParts({
    year: carriedYear,
    month: carriedMonth,
    day: Math.min(day, countDaysInMonth(carriedYear, carriedMonth)),
  });
}

/** The date in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return joinDateParts({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  });
}

/** The instant at which `hour` starts on `date` in the device's time zone. */
export function toLocalDate(date: string, hour = 0): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, hour);
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekdayIndex(date: string): number {
  return new Date(toUtcTime(date)).getUTCDay();
}

export function addDays(date: string, dayCount: number): string {
  const utcDate = new Date(toUtcTime(date) + dayCount * MILLISECONDS_PER_DAY);
  return joinDateParts({
    year: utcDate.getUTCFullYear(),
    month: utcDate.getUTCMonth() + 1,
    day: utcDate.getUTCDate(),
  });
}

/** Clamps to the end of the month: 31 January plus one month is 28 or 29 February. */
export function addMonths(date: string, monthCount: number): string {
  const { year, month, day } = getDateParts(date);
  return createClampedDate(year, month + monthCount, day);
}

export function addYears(date: string, yearCount: number): string {
  return addMonths(date, yearCount * MONTHS_PER_YEAR);
}

/** Negative when `toDate` is before `fromDate`. */
export function getDayDifference(fromDate: string, toDate: string): number {
  return (toUtcTime(toDate) - toUtcTime(fromDate)) / MILLISECONDS_PER_DAY;
}

/** Counts both `startDate` and `endDate`. Returns 0 when `endDate` is before `startDate`. */
export function countInclusiveDays(startDate: string, endDate: string): number {
  return Math.max(getDayDifference(startDate, endDate) + 1, 0);
}

/** Counts each 29 February from `startDate` to `endDate`, both included. */
export function countLeapDays(startDate: string, endDate: string): number {
  const endYear = getDateParts(endDate).year;
  let leapDayCount = 0;
  for (let year = getDateParts(startDate).year; year <= endYear; year += 1) {
    const leapDate = `${year}-02-29`;
    if (isLeapYear(year) && leapDate >= startDate && leapDate <= endDate) leapDayCount += 1;
  }
  return leapDayCount;
}

/** `endDate` is included: 1 January to 30 June is 6 months. */
export function countFullMonths(startDate: string, endDate: string): number {
  if (endDate < startDate) return 0;
  const exclusiveEndDate = addDays(endDate, 1);
  const start = getDateParts(startDate);
  const end = getDateParts(exclusiveEndDate);
  const monthCount = (end.year - start.year) * MONTHS_PER_YEAR + end.month - start.month;
  return addMonths(startDate, monthCount) <= exclusiveEndDate ? monthCount : monthCount - 1;
}

/** `endDate` is included: 1 January to 31 December is 1 year. */
export function getCalendarDuration(startDate: string, endDate: string): CalendarDuration {
  const monthCount = countFullMonths(startDate, endDate);
  return {
    years: Math.floor(monthCount / MONTHS_PER_YEAR),
    months: monthCount % MONTHS_PER_YEAR,
    days: countInclusiveDays(addMonths(startDate, monthCount), endDate),
  };
}
