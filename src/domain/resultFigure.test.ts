import { createGratuityEstimate, createLeaveEstimate } from '../../dev/sampleCalculations';
import { createTranslator } from '../stores/createTranslator';
import { formatDays, formatResultFigure } from './resultFigure';

const { t } = createTranslator('en');

test('an amount has the currency and two decimals', () => {
  expect(formatResultFigure(createGratuityEstimate(), t, 'en')).toEqual({
    text: 'AED 49,549.32',
    isNegative: false,
  });
});

test('a leave balance below zero is negative', () => {
  expect(formatResultFigure(createLeaveEstimate({ taken: 38 }), t, 'en')).toEqual({
    text: '−3 days',
    isNegative: true,
  });
});

test.each([
  ['en', 1, '1 day'],
  ['en', -1, '−1 day'],
  ['en', 18.5, '18.5 days'],
  ['en', 1_200, '1,200 days'],
  ['ar', 0, '0 يوم'],
  ['ar', 1, 'يوم واحد'],
  ['ar', 2, 'يومان'],
  ['ar', 7, '7 أيام'],
  ['ar', 18, '18 يوماً'],
  ['ar', 100, '100 يوم'],
  ['ar', 7.5, '7.5 يوم'],
  ['ar', -2, '\u2066−2\u2069 يوم'],
  ['ar', -3, '\u2066−3\u2069 أيام'],
])('in language %s, %d days read "%s"', (language, dayCount, expectedText) => {
  expect(formatDays(dayCount, createTranslator(language).t, language)).toBe(expectedText);
});
