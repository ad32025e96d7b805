import { calculateYearlySaving, formatStorePrice } from './storePrices';

test.each([
  ['AED 47.99', 'en', 'AED\u00A047.99'],
  ['47,99 €', 'en', '47,99\u00A0€'],
  ['٤٧٫٩٩ د.إ', 'en', '47.99\u00A0د.إ'],
  ['AED 47.99', 'ar', '47.99\u00A0درهم'],
  ['AED1,299.00', 'ar', '1,299.00\u00A0درهم'],
  ['\u200F٤٧٫٩٩\u00A0د.إ.\u200F', 'ar', '47.99\u00A0درهم'],
  ['$18.00', 'ar', '$18.00'],
  ['١٬٢٩٩٫٠٠ ج.م', 'ar', '1,299.00\u00A0ج.م'],
] as const)('formatStorePrice(%s, %s) is %s', (displayPrice, language, expected) => {
  expect(formatStorePrice(displayPrice, language)).toBe(expected);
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
