import * as fc from 'fast-check';

import { MAX_AMOUNT, MAX_DATE, MIN_DATE } from '../src/constants/limits';
import { addDays, getDayDifference } from '../src/domain/calendarDate';

export const amountArbitrary = fc
  .integer({ min: 1, max: MAX_AMOUNT * 100 })
  .map((fils) => fils / 100);

export const dateArbitrary = fc
  .integer({ min: 0, max: getDayDifference(MIN_DATE, MAX_DATE) })
  .map((dayCount) => addDays(MIN_DATE, dayCount));

export const gratuityInputsArbitrary = fc
  .tuple(amountArbitrary, dateArbitrary, fc.integer({ min: 1, max: 12_000 }), fc.nat(400))
  .map(([basicSalary, startDate, dayCount, unpaidLeaveDays]) => ({
    basicSalary,
    startDate,
    endDate: addDays(startDate, dayCount),
    unpaidLeaveDays: Math.min(unpaidLeaveDays, dayCount),
  }));

const TYPED_FRAGMENTS = [
  ...'0 1 12 31 000 2021 ٥ . , ٬ / - ( ) % th AED د.إ درهم March مارس م Mon of constructor'.split(
    ' ',
  ),
  ' ',
  '\n',
  '\u200F',
];

/** Any Unicode text, or fragments that the parsers know, in any order. */
export const typedTextArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 120 }),
  fc.string({ unit: fc.constantFrom(...TYPED_FRAGMENTS), maxLength: 6 }),
  fc.string({ unit: fc.constantFrom(...TYPED_FRAGMENTS), maxLength: 40, size: 'max' }),
);
