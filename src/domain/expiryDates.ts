import { MIN_DATE } from '../constants/limits';
import { findDateLabels, hasCardNumberLabel } from './expiry/dateLabels';
import { countExpiryFields } from './expiry/expiryFields';
import { labelDates } from './expiry/labelledDates';
import { findZoneExpiryDates } from './expiry/machineReadableZone';
import { findPrintedDates, type PrintedDate } from './expiry/printedDates';
import { findPrintedExpiryDates } from './expiry/printedExpiry';
import { normalizeScannedText } from './expiry/scannedText';

export interface ExpiryDates {
  /** The date to preselect. Null when the text has no expiry date or the evidence conflicts. */
  expiryDate: string | null;
  /** Each date found, once: expiryDate first, then the others from latest to earliest. */
  candidateDates: string[];
}

/** Finds the expiry date in the text recognised on an Emirates ID, residence visa or passport. */
export function findExpiryDates(text: string, today: string): ExpiryDates {
  const scannedText = normalizeScannedText(text);
  const zoneDates = findZoneExpiryDates(scannedText, today).filter(isSupportedDate);
  const printedDates = findPrintedDates(scannedText, today);

  const expiryDate = getOnlyDate(
    zoneDates.length > 0 ? zoneDates : interpretPrintedDates(scannedText, printedDates, today),
  );
  const latestFirstDates = [...zoneDates, ...printedDates.map(({ date }) => date)]
    .filter(isSupportedDate)
    .sort()
    .reverse();
  const candidateDates = [...new Set([expiryDate, ...latestFirstDates])].filter(isSupportedDate);
  return { expiryDate, candidateDates };
}

function interpretPrintedDates(text: string, dates: PrintedDate[], today: string): string[] {
  const labels = findDateLabels(text);
  const labelSummary = {
    roles: new Set(labels.map(({ role }) => role)),
    expiryFieldCount: countExpiryFields(text, dates, labels),
    hasCardNumber: hasCardNumberLabel(text),
  };
  return findPrintedExpiryDates(labelDates(text, dates, labels), labelSummary, today).filter(
    isSupportedDate,
  );
}

function getOnlyDate([firstDate, ...otherDates]: string[]): string | null {
  return firstDate !== undefined && otherDates.every((date) => date === firstDate)
    ? firstDate
    : null;
}

/** The reminder editor refuses dates before MIN_DATE. */
function isSupportedDate(date: string | null): date is string {
  return date !== null && date >= MIN_DATE;
}
