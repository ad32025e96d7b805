import { getInitialPensionRate, getRememberedChanges, isOtherJob } from './rememberedInputs';

test.each([
  ['2020-01-02', null, false],
  ['2019-01-01', null, false],
  ['2021-01-01', null, false],
  ['2018-12-31', null, true],
  ['2021-01-02', null, true],
  ['2020-01-02', '2020-06-30', false],
  ['2020-07-01', '2020-06-30', true],
])('isOtherJob for %s after a job from 2020-01-01 to %s is %s', (startDate, endDate, expected) => {
  expect(isOtherJob({ startDate: '2020-01-01', endDate }, startDate)).toBe(expected);
});

test('another job keeps the allowances that the form gave', () => {
  const entered = { startDate: '2026-01-01', other: 500 };

  expect(getRememberedChanges({ startDate: '2020-01-01' }, entered).other).toBe(500);
});

test('a reopened calculation of a short earlier job stores nothing', () => {
  const entered = { basicSalary: 4_000, startDate: '2019-06-01' };

  expect(getRememberedChanges({ startDate: '2020-01-01' }, entered, '2019-06-01')).toEqual({});
});

describe('the initial pension rate', () => {
  test.each([
    [{}, 7],
    [{ pensionScheme: 'law1999' }, 5],
    [{ pensionScheme: 'law1999', pensionRate: 6 }, 6],
  ])('for %j and a default of 7 is %d', (remembered, expected) => {
    expect(getInitialPensionRate(remembered, 7)).toBe(expected);
  });

  test('returns to the rate of a scheme that is chosen again', () => {
    const remembered = { pensionScheme: 'law1999', pensionRate: 6 };

    const changes = getRememberedChanges(remembered, { pensionScheme: 'law1999' });

    expect(getInitialPensionRate({ ...remembered, ...changes }, 6)).toBe(5);
  });
});
