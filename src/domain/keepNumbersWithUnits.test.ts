import { keepNumbersWithUnits } from './keepNumbersWithUnits';

test.each([
  ['2 years 9 months', '2\u00A0years 9\u00A0months'],
  ['22 January 2027', '22\u00A0January 2027'],
  ['بعد 19 يوماً', 'بعد 19\u00A0يوماً'],
])('joins each number in "%s" to the word after it', (text, expectedText) => {
  expect(keepNumbersWithUnits(text)).toBe(expectedText);
});

test.each([
  'in 2027 or later',
  '9,000 ÷ 30 × 21',
  '24,000,000.00 درهم',
  'AED 9,000 more',
  'Decree-Law 33 of 2021',
])('leaves "%s" free to wrap', (text) => {
  expect(keepNumbersWithUnits(text)).toBe(text);
});
