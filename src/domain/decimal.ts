import { Big } from 'big.js';

/** Rounds half up to 2 decimals. Never returns negative zero. */
export function roundToHundredths(value: Big): number {
  const rounded = value.round(2, Big.roundHalfUp);
  return rounded.eq(0) ? 0 : rounded.toNumber();
}

/** Adds in decimal arithmetic and rounds half up to 2 decimals. */
export function sumDecimals(values: number[]): number {
  return roundToHundredths(values.reduce((sum, value) => sum.plus(value), Big(0)));
}
