import { normalizeDigits } from './digits';

test.each([
  ['Arabic-Indic', '٠١٢٣٤٥٦٧٨٩'],
  ['Persian', '۰۱۲۳۴۵۶۷۸۹'],
  ['full-width', '０１２３４５６７８９'],
])('%s digits become Western digits', (_, text) => {
  expect(normalizeDigits(text)).toBe('0123456789');
});

test('other characters are unchanged', () => {
  expect(normalizeDigits('٥ مارس 5²')).toBe('5 مارس 5²');
});
