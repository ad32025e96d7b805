import { calculateYearlySaving, formatStorePrice } from './storePrices';

test.each([
  ['AED 47.99', 'AED 47.99'],
  ['47,99 €', '47,99 €'],
  ['٤٧٫٩٩ د.إ', '47.99 د.إ'],
  ['١٬٢٩٩٫٠٠ ج.م', '1,299.00 ج.م'],
])('formatStorePrice(%s) is %s', (displayPrice, expected) => {
  expect(formatStorePrice(displayPrice)).toBe(expected);
});

test.each([
  [7.99, 47.99, 49],
  [10, 96, 20],
  [10, 119.5, 0],
  [10, 120, 0],
  [10, 150, 0],
  [0, 0, 0],
])('%d a month against %d a year saves %d percent', (monthlyPrice, yearlyPrice, expected) => {
  expect(calculateYearlySaving(monthlyPrice, yearlyPrice)).toBe(expected);
});
