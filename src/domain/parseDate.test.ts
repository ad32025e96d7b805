import * as fc from 'fast-check';

import { dateArbitrary, typedTextArbitrary } from '../../tests/arbitraries';
import { assertProperty } from '../../tests/assertProperty';
import typedInput from '../../tests/cases/typed-input.json';
import { isCalendarDate } from './calendarDate';
import { formatLongDate, formatNumericDate, formatShortDate } from './formatDate';
import { parseDate } from './parseDate';

test.each(typedInput.dates)('$text gives $expected: $note', ({ text, expected }) => {
  const result = parseDate(text);
  expect(result.ok ? result.value : null).toBe(expected);
});

test.each([
  '15.3.2021',
  '15.03.2021.',
  '15/3/21',
  '15\\03\\2021',
  '15–03–2021',
  '15ـ3ـ2021',
  '15032021',
  '15/032021',
  '1503/2021',
  '20210315',
  '2021-3-15',
  '１５／０３／２０２１',
  '١٥\u200F/٣\u200F/٢٠٢١',
  '١٥٫٣٫٢٠٢١',
  '2021/03/15م',
  'March 15, 2021',
  'Mar. 15th 2021',
  'March the 15th, 2021',
  '15-Mar-21',
  '15MAR2021',
  '15thMar21',
  '15 th March 2021',
  "15 Mar '21",
  'the 15th of March 2021',
  '2021-Mar-15',
  'Monday, 15 March 2021',
  'Mon 15/03/2021',
  '15 March 2021 (Monday)',
  '١٥ مارس ٢٠٢١ م',
  'مارس 15، 2021',
  '15 آذار 2021',
  '15 اذار 2021',
  '15 مارس/آذار 2021',
  'الإثنين، 15 مارس 2021',
  'يوم الاثنين الموافق 15/3/2021 ميلادي',
  '15 من شهر مارس عام 2021',
])('%j is read as 15 March 2021', (text) => {
  expect(parseDate(text)).toEqual({ ok: true, value: '2021-03-15' });
});

test.each([
  ['03/04/2021', '2021-04-03'],
  ['1st of March 2021', '2021-03-01'],
  ['الأول من مارس 2021', '2021-03-01'],
  ['7 إبريل 2023', '2023-04-07'],
  ['7 اغسطس 2023', '2023-08-07'],
  ['7 يونية 2023', '2023-06-07'],
  ['7 آب 2023', '2023-08-07'],
  ['7 تشرين الأول 2023', '2023-10-07'],
  ['7 تشرين الثانى 2023', '2023-11-07'],
  ['7 كانون اول 2023', '2023-12-07'],
  ['7 كانون الثاني 2023', '2023-01-07'],
  ['7 اکتوبر 2023', '2023-10-07'],
  ['01/01/70', '1970-01-01'],
  ['31/12/69', '2069-12-31'],
  ['29/02/00', '2000-02-29'],
  ['31/12/2099', '2099-12-31'],
  ['19011999', '1999-01-19'],
])('%j is read as %s', (text, value) => {
  expect(parseDate(text)).toEqual({ ok: true, value });
});

test.each([
  [' ', 'empty'],
  ['15', 'incomplete'],
  ['15/03/', 'incomplete'],
  ['15/03/2', 'incomplete'],
  ['15/03/202', 'incomplete'],
  ['10/03202', 'incomplete'],
  ['1003/202', 'incomplete'],
  ['150321', 'incomplete'],
  ['1503202', 'incomplete'],
  ['March 2021', 'incomplete'],
  ['15 March', 'incomplete'],
  ['2021-03', 'incomplete'],
  ['29/02/2023', 'impossible'],
  ['31 April 2022', 'impossible'],
  ['13/13/2021', 'impossible'],
  ['15/00/2021', 'impossible'],
  ['2021-15-03', 'impossible'],
  ['31022021', 'impossible'],
  ['98/07/01', 'impossible'],
  ['03/15/2021', 'monthFirst'],
  ['3-15-21', 'monthFirst'],
  ['03/152021', 'monthFirst'],
  ['03152021', 'monthFirst'],
  ['31/12/1969', 'tooEarly'],
  ['19691231', 'tooEarly'],
  ['15/03/0021', 'tooEarly'],
  ['01/01/2100', 'tooLate'],
  ['12/07/1448', 'hijri'],
  ['1448/02/30', 'hijri'],
  ['12/07/48 هـ', 'hijri'],
  ['Saturday 04/03/2021', 'weekdayMismatch'],
  ['today', 'unrecognized'],
  ['15 Marsh 2021', 'unrecognized'],
  ['15 March April 2021', 'unrecognized'],
  ['15 March 21st', 'unrecognized'],
  ['15-20 March', 'unrecognized'],
  ['15 March 10:30', 'unrecognized'],
  ['15/03/20211', 'unrecognized'],
  ['150320211', 'unrecognized'],
  ['15/03/2021 - 20/03/2021', 'unrecognized'],
  ['2021-03-15T22:00:00Z', 'unrecognized'],
  ['شهر 3 5 2021', 'unrecognized'],
  ['15 m3 2021', 'unrecognized'],
  ['1'.repeat(101), 'tooLong'],
])('%j is refused as %s', (text, errorCode) => {
  expect(parseDate(text)).toEqual({ ok: false, errorCode });
});

test.each([
  ['YYYY-MM-DD', (date) => date],
  ['YYYYMMDD', (date) => date.replaceAll('-', '')],
  ['DD/MM/YYYY', formatNumericDate],
  ['DDMMYYYY', (date) => formatNumericDate(date).replaceAll('/', '')],
  ['long English', (date) => formatLongDate(date, 'en')],
  ['short English', (date) => formatShortDate(date, 'en')],
  ['Arabic', (date) => formatLongDate(date, 'ar')],
])('parsing a date formatted as %s returns it', (_, format) => {
  assertProperty(
    fc.property(dateArbitrary, (value) => {
      expect(parseDate(format(value))).toEqual({ ok: true, value });
    }),
  );
});

test('any text gives an error code or a calendar date', () => {
  assertProperty(
    fc.property(typedTextArbitrary, (text) => {
      const result = parseDate(text);
      expect(result.ok ? isCalendarDate(result.value) : Boolean(result.errorCode)).toBe(true);
    }),
  );
});
