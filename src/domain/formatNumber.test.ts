import { formatAmount, formatCompactAmount, formatMoney, formatNumber } from './formatNumber';

test.each([
  [9000, '9,000.00'],
  [0, '0.00'],
  [999.995, '1,000.00'],
  [1.005, '1.01'],
  [24000000, '24,000,000.00'],
  [-1250.5, '−1,250.50'],
  [-0, '0.00'],
  [-0.004, '0.00'],
])('formatAmount(%d) is %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

test.each([
  [9000, undefined, '9,000'],
  [18.5, undefined, '18.5'],
  [-3.125, undefined, '−3.13'],
  [2557 / 365, 4, '7.0055'],
  [-0.4, 0, '0'],
  [1e-7, 2, '0'],
])('formatNumber(%d, %s) is %s', (value, maxDecimalCount, expected) => {
  expect(formatNumber(value, maxDecimalCount)).toBe(expected);
});

test.each([
  [9000, '9,000'],
  [9000.5, '9,000.50'],
])('formatCompactAmount(%d) is %s', (amount, expected) => {
  expect(formatCompactAmount(amount)).toBe(expected);
});

test.each([
  [49549.32, 'en', 'AED 49,549.32'],
  [49549.32, 'ar', '49,549.32 درهم'],
  [-500, 'en', 'AED −500.00'],
  [-500, 'ar', '\u2066−500.00\u2069 درهم'],
])('formatMoney(%d, %s) is %s', (amount, language, expected) => {
  expect(formatMoney(amount, language)).toBe(expected);
});
