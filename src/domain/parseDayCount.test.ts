import { parseDayCount } from './parseDayCount';

test.each([
  ['0', 0],
  ['٣٠', 30],
  ['1,000', 1000],
  ['5.0', 5],
  ['12 days', 12],
  ['٥ أيام', 5],
  ['15 يوماً', 15],
])('%j is read as %d days', (text, value) => {
  expect(parseDayCount(text, { allowFraction: false })).toEqual({ ok: true, value });
});

test.each([
  ['17.5', 17.5],
  ['7,5', 7.5],
  ['٧٫٢٥', 7.25],
])('%j is read as %d days when fractions are allowed', (text, value) => {
  expect(parseDayCount(text, { allowFraction: true })).toEqual({ ok: true, value });
});

test.each([
  ['', false, 'empty'],
  ['7.5', false, 'notWholeNumber'],
  ['7.125', false, 'notWholeNumber'],
  ['7.125', true, 'tooManyDecimals'],
  ['-3', true, 'negative'],
  ['10000', true, 'tooLarge'],
  ['2 weeks', true, 'invalidCharacters'],
  ['7 1/2', true, 'invalidCharacters'],
  ['AED 5', true, 'invalidCharacters'],
])('%j with allowFraction %s is refused as %s', (text, allowFraction, errorCode) => {
  expect(parseDayCount(text, { allowFraction })).toEqual({ ok: false, errorCode });
});
