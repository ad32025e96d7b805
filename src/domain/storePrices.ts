import { Big } from 'big.js';

import { MONTHS_PER_YEAR } from './calendarDate';
import { normalizeDigits } from './digits';
import type { Language } from './language';

const DIRHAM_PATTERN = /AED|د\.\s?إ/;
const AMOUNT_PATTERN = /\d(?:[\d.,\s]*\d)?/;

/**
 * A store formats prices in the device's locale, which can use Arabic digits and separators.
 * The result has no breaking space, and in Arabic names the dirham as the rest of the app does.
 */
export function formatStorePrice(displayPrice: string, language: Language): string {
  const price = normalizeDigits(displayPrice)
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, ',')
    .replace(/ /g, '\u00A0');
  const amount = AMOUNT_PATTERN.exec(price)?.[0];
  return language === 'ar' && amount && DIRHAM_PATTERN.test(price) ? `${amount}\u00A0درهم` : price;
}

/** Whole percent, rounded down so that the saving is never overstated. 0 when there is none. */
export function calculateYearlySaving(monthlyPrice: number, yearlyPrice: number): number {
  const priceOfTwelveMonths = Big(monthlyPrice).times(MONTHS_PER_YEAR);
  if (priceOfTwelveMonths.lte(yearlyPrice)) return 0;
  return priceOfTwelveMonths
    .minus(yearlyPrice)
    .times(100)
    .div(priceOfTwelveMonths)
    .round(0, Big.roundDown)
    .toNumber();
}
