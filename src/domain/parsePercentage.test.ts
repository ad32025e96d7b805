import { parsePercentage } from './parsePercentage';

test.each([
  ['11', 11],
  ['11%', 11],
  ['12,5 %', 12.5],
  ['٪١١', 11],
  ['٥٫٥٪', 5.5],
  ['0', 0],
  ['100', 100],
])('%j is read as %d percent', (text, value) => {
  expect(parsePercentage(text)).toEqual({ ok: true, value });
});

test.each([
  ['', 'empty'],
  ['100.01', 'tooLarge'],
  ['-5%', 'negative'],
  ['5.125', 'tooManyDecimals'],
  ['1%1', 'invalidCharacters'],
  ['%', 'invalidCharacters'],
])('%j is refused as %s', (text, errorCode) => {
  expect(parsePercentage(text)).toEqual({ ok: false, errorCode });
});
