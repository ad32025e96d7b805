import { Big } from 'big.js';

import { MONTHS_PER_YEAR } from './calendarDate';
import { normalizeDigits } from './digits';

/** A store formats prices in the device's locale, which can use Arabic digits and separators. */
export function formatStorePrice(displayPrice: string): string {
  return normalizeDigits(displayPrice)
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, ',');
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
