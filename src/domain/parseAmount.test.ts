import * as fc from 'fast-check';

import { amountArbitrary, typedTextArbitrary } from '../../tests/arbitraries';
import { assertProperty } from '../../tests/assertProperty';
import typedInput from '../../tests/cases/typed-input.json';
import { formatAmount, formatCompactAmount, formatMoney, formatNumber } from './formatNumber';
import { parseAmount } from './parseAmount';

test.each(typedInput.amounts)('$text gives $expected: $note', ({ text, expected }) => {
  const result = parseAmount(text);
  expect(result.ok ? result.value : null).toBe(expected);
});

test.each([
  ['0', 0],
  ['007', 7],
  ['5000.', 5000],
  ['5,000.', 5000],
  ['.5', 0.5],
  ['7,5', 7.5],
  ['1.234,56', 1234.56],
  ['1 234,56', 1234.56],
  ['10,00,000', 1000000],
  ['12\u202F500.75', 12500.75],
  ['12\u2009500', 12500],
  ['12’500', 12500],
  ['１２，５００．５０', 12500.5],
  ['۱۲۵۰۰', 12500],
  ['٧٥٠،٥', 750.5],
  ['Dhs 5000', 5000],
  ['Dhs.500', 500],
  ['DHS. 5,000', 5000],
  ['Dh5,000', 5000],
  ['5000dh', 5000],
  ['AED. 50', 50],
  ['AED: 5000', 5000],
  ['aed\t5000', 5000],
  ['5,000 AED.', 5000],
  ['5000 UAE Dirhams', 5000],
  ['\u20C3 5000', 5000],
  ['5000/-', 5000],
  ['5000/=', 5000],
  ['AED 5,000 /-', 5000],
  ['5000/- Dhs', 5000],
  ['5000 AED/-', 5000],
  ['٥٠٠٠ درهم', 5000],
  ['٥ دراهم', 5],
  ['١٥ درهماً', 15],
  ['5000درهم إماراتي', 5000],
  ['15 درهمًا اماراتيًا', 15],
  ['د.إ.500', 500],
  ['\u200F5,000.00\u00A0د.إ.\u200F', 5000],
  ['5000 د.ا', 5000],
  ['5000 \uFEA9\uFEAD\uFEEB\uFEE2', 5000],
  ['\uFEFF5000', 5000],
])('%j is read as %d', (text, value) => {
  expect(parseAmount(text)).toEqual({ ok: true, value });
});

test.each([
  ['', 'empty'],
  [' \u200E\n', 'empty'],
  ['-5000', 'negative'],
  ['−٥٠٠', 'negative'],
  ['AED -5000', 'negative'],
  ['-AED 5000', 'negative'],
  ['5000-', 'negative'],
  ['(5,000.00)', 'negative'],
  ['ـ500', 'negative'],
  ['12.500', 'tooManyDecimals'],
  ['5000.000', 'tooManyDecimals'],
  ['1000000.01', 'tooLarge'],
  ['1.234.567,89', 'tooLarge'],
  ['9'.repeat(100), 'tooLarge'],
  ['$3,000', 'otherCurrency'],
  ['3000 USD', 'otherCurrency'],
  ['Rs.5000/-', 'otherCurrency'],
  ['₹5000', 'otherCurrency'],
  ['5000 ريال', 'otherCurrency'],
  ['5000 ﷼', 'otherCurrency'],
  ['5000 ر.س', 'otherCurrency'],
  ['500 د.أ', 'otherCurrency'],
  ['5000 درهم مغربي', 'otherCurrency'],
  ['1,2,3', 'invalidGrouping'],
  ['1234,567', 'invalidGrouping'],
  ['1,2345', 'invalidGrouping'],
  ['0,500', 'invalidGrouping'],
  ['1,234,56', 'invalidGrouping'],
  ['5000,', 'invalidGrouping'],
  ['1.000.000', 'invalidGrouping'],
  ['1,000 000', 'invalidGrouping'],
  ['50 00', 'invalidGrouping'],
  ['5000 1500', 'invalidGrouping'],
  ['750٬50', 'invalidGrouping'],
  ['1,,000', 'invalidGrouping'],
  ['1e4', 'invalidCharacters'],
  ['0x10', 'invalidCharacters'],
  ['5 آلاف', 'invalidCharacters'],
  ['5OOO', 'invalidCharacters'],
  ['5²', 'invalidCharacters'],
  ['5½', 'invalidCharacters'],
  ['5000-6000', 'invalidCharacters'],
  ['50ـ60', 'invalidCharacters'],
  ['12\n500', 'invalidCharacters'],
  ['12\t500', 'invalidCharacters'],
  ['50 AED 50', 'invalidCharacters'],
  ['50 fils', 'invalidCharacters'],
  ['\u202E0059', 'invalidCharacters'],
  ['Infinity', 'invalidCharacters'],
  ['AED', 'invalidCharacters'],
  ['.', 'invalidCharacters'],
  ['1'.repeat(101), 'tooLong'],
])('%j is refused as %s', (text, errorCode) => {
  expect(parseAmount(text)).toEqual({ ok: false, errorCode });
});

test('a higher maximum admits a larger amount', () => {
  expect(parseAmount('1,20,00,000', 100_000_000)).toEqual({ ok: true, value: 12_000_000 });
});

test.each([
  ['formatAmount', formatAmount],
  ['formatCompactAmount', formatCompactAmount],
  ['formatNumber', formatNumber],
  ['formatMoney in English', (amount) => formatMoney(amount, 'en')],
  ['formatMoney in Arabic', (amount) => formatMoney(amount, 'ar')],
])('parsing the output of %s returns the amount', (_, format) => {
  assertProperty(
    fc.property(amountArbitrary, (value) => {
      expect(parseAmount(format(value))).toEqual({ ok: true, value });
    }),
  );
});

test('any text gives an error code or an amount within the limits', () => {
  assertProperty(
    fc.property(typedTextArbitrary, (text) => {
      const result = parseAmount(text);
      expect(
        result.ok ? result.value >= 0 && result.value <= 1_000_000 : Boolean(result.errorCode),
      ).toBe(true);
    }),
  );
});
