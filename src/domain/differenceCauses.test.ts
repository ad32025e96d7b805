import { DIFFERENCE_CAUSES, findDifferenceCauses, isCommonConvention } from './differenceCauses';

// The estimate for these inputs is 49,549.32.
const inputs = {
  basicSalary: 9000,
  startDate: '2020-01-01',
  endDate: '2026-12-31',
  unpaidLeaveDays: 0,
};

test.each([
  [48870.56, ['annualDivisor']],
  [49524.66, ['lastDayExcluded']],
  [49500, ['wholeYearsOnly', 'leapDaysExcluded']],
  [44134.52, ['firstBandRateOnly']],
  [47305.48, ['probationExcluded']],
  [45061.64, ['probationExcluded']],
  [45110.96, ['probationExcluded']],
  [33032.88, []],
  [40000, []],
  [60000, []],
])('an employer amount of %d for seven years gives %j', (employerAmount, expected) => {
  expect(findDifferenceCauses(inputs, employerAmount)).toEqual(expected);
});

test.each([
  ['2021-12-30', 4200],
  ['2022-12-30', 6300],
  ['2022-12-30', 12600],
  ['2022-12-31', 6305.75],
  ['2023-12-30', 16800],
  ['2024-12-31', 21032.88],
  ['2024-12-29', 21000],
])(
  'an end date of %s with %d matches the repealed resignation reduction',
  (endDate, employerAmount) => {
    expect(findDifferenceCauses({ ...inputs, endDate }, employerAmount)).toContain(
      'repealedResignationReduction',
    );
  },
);

// Without the last day the gratuity is 49,524.66.
test.each([
  [49523.65, []],
  [49523.66, ['lastDayExcluded']],
  [49525.66, ['lastDayExcluded']],
  [49525.67, []],
])('a method matches within one dirham: %d gives %j', (employerAmount, expected) => {
  expect(findDifferenceCauses(inputs, employerAmount)).toEqual(expected);
});

test('two thirds does not match under three years of service', () => {
  expect(findDifferenceCauses({ ...inputs, endDate: '2021-12-30' }, 8400)).toEqual([]);
});

test('one third does not match a day after three calendar years', () => {
  expect(findDifferenceCauses({ ...inputs, endDate: '2023-01-01' }, 6311.51)).toEqual([]);
});

test('whole calendar years match just before an anniversary', () => {
  expect(findDifferenceCauses({ ...inputs, endDate: '2026-12-30' }, 40500)).toEqual([
    'wholeYearsOnly',
  ]);
});

test('nothing paid for exactly one year matches the methods that shorten service', () => {
  expect(findDifferenceCauses({ ...inputs, startDate: '2026-01-01' }, 0)).toEqual([
    'lastDayExcluded',
    'probationExcluded',
  ]);
});

test('an amount within one dirham of the estimate has no cause', () => {
  // With no leap day in the span, leapDaysExcluded would otherwise match.
  expect(findDifferenceCauses({ ...inputs, startDate: '2025-01-01' }, 12599)).toEqual([]);
});

test('the cap also limits the other methods', () => {
  expect(findDifferenceCauses({ ...inputs, startDate: '1980-01-01' }, 296358.9)).toEqual([]);
});

test('three causes are conventions in common use', () => {
  expect(DIFFERENCE_CAUSES.filter(isCommonConvention)).toEqual([
    'annualDivisor',
    'lastDayExcluded',
    'leapDaysExcluded',
  ]);
});
