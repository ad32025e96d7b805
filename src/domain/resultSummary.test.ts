import {
  createCalculation,
  createGratuityEstimate,
  createLeaveEstimate,
  createNetEstimate,
  createSettlementEstimate,
} from '../../dev/sampleCalculations';
import { createTranslator } from '../stores/createTranslator';
import { buildResultSummary } from './resultSummary';

const { t } = createTranslator('en');

function buildSummary(estimate) {
  return buildResultSummary(createCalculation(estimate, ''), t, 'en');
}

function listCells({ rows }) {
  return rows.map(({ label, working, value }) => [label, working, value]);
}

describe('gratuity', () => {
  test('service with unpaid days is labelled as counted service', () => {
    const { rows } = buildSummary(createGratuityEstimate({ unpaidLeaveDays: 10 }));

    expect(rows[0].label).toBe('Counted service');
  });

  test('each band shows its working with the user’s numbers', () => {
    expect(listCells(buildSummary(createGratuityEstimate()))).toEqual([
      ['Service', '2,557 days ÷ 365 = 7.0055', '7 years'],
      ['Daily wage', '9,000 ÷ 30', '300.00'],
      ['First 5 years', '9,000 ÷ 30 × 21 days × 5', '31,500.00'],
      ['After 5 years', '9,000 ÷ 30 × 30 days × 732 ÷ 365', '18,049.32'],
      ['Total gratuity', undefined, '49,549.32'],
    ]);
  });

  test('the service row names its leap days and unpaid leave', () => {
    const [service] = buildSummary(createGratuityEstimate({ unpaidLeaveDays: 31 })).rows;

    expect(service).toMatchObject({
      value: '6 years 11 months',
      notes: ['Includes 2 leap days', 'Unpaid leave is not counted: 2,557 − 31 days'],
    });
  });

  test('a capped result has a row for the reduction', () => {
    const estimate = createGratuityEstimate({ basicSalary: 5_000, startDate: '1997-01-08' });

    expect(listCells(buildSummary(estimate)).at(-2)).toEqual([
      'Reduction to the cap',
      '5,000 × 24 − 17,500 − 125,000',
      '−22,500.00',
    ]);
  });

  test('unpaid leave postpones the date on which one year is reached', () => {
    const estimate = createGratuityEstimate({ startDate: '2026-06-15', unpaidLeaveDays: 10 });

    expect(buildSummary(estimate).notices[0].message).toBe('One year is reached on 24 June 2027.');
  });

  test('the bar divides the amount between the two bands', () => {
    expect(buildSummary(createGratuityEstimate()).bands).toMatchObject([
      { weight: 31_500, filledFraction: 1 },
      { weight: 18_049.32, filledFraction: 1 },
    ]);
  });

  test('under five years the bar shows the part of the first band served', () => {
    const { bands } = buildSummary(createGratuityEstimate({ startDate: '2025-01-01' }));

    expect(bands).toMatchObject([{ filledFraction: 0.4 }, { filledFraction: 0 }]);
  });

  test('the stored amounts are shown, even where the inputs would now give others', () => {
    const estimate = createGratuityEstimate();
    const result = { ...estimate.result, after5Amount: 18_000, total: 49_500 };

    const summary = buildSummary({ ...estimate, result });

    expect([summary.figure.text, summary.rows[3].value]).toEqual(['AED 49,500.00', '18,000.00']);
  });
});

describe('net salary', () => {
  test('the rows are the gross salary, the pension and each deduction', () => {
    expect(listCells(buildSummary(createNetEstimate()))).toEqual([
      ['Gross salary', '10,000 + 5,000', '15,000.00'],
      ['Pension contribution', '15,000 × 11%', '−1,650.00'],
      ['Deduction 1', undefined, '−500.00'],
      ['Net salary', undefined, '12,850.00'],
    ]);
  });

  test('the contract salary base names its scheme’s limits', () => {
    const estimate = createNetEstimate({ pensionBase: 'contractSalary', pensionScheme: 'law1999' });

    expect(buildSummary(estimate).rows[1].notes).toEqual([
      'On the contract salary, counted from 1,000 to 50,000',
    ]);
  });

  test.each([
    [2_000, 'Your salary is below the minimum, so the contribution is on AED 3,000.00.'],
    [80_000, 'Your salary is above the maximum, so the contribution is on AED 70,000.00.'],
  ])('a contract salary of %d has a notice of the limit', (basic, expectedMessage) => {
    const estimate = createNetEstimate({ basic, housing: 0, pensionBase: 'contractSalary' });

    expect(buildSummary(estimate).notices).toMatchObject([{ message: expectedMessage }]);
  });

  test('the coverage does not exclude UAE nationals', () => {
    expect(buildSummary(createNetEstimate()).coverage).toMatch(/is for UAE nationals/);
  });
});

describe('leave', () => {
  test('the rows name the leave year', () => {
    expect(listCells(buildSummary(createLeaveEstimate()))).toEqual([
      ['Earned since 1 Jan 2026', '30 days × 365 ÷ 365', '30 days'],
      ['Carried over', undefined, '5 days'],
      ['Days taken since 1 Jan 2026', undefined, '−16.5 days'],
      ['Leave balance', undefined, '18.5 days'],
    ]);
  });

  test.each([
    ['2026-09-01', 'Leave is earned from 6 months of service'],
    ['2026-07-01', '2 days for each full month, until one year of service'],
    ['2020-01-01', '30 days a year, counted by the day'],
  ])('service since %s names the rule "%s"', (startDate, expectedRule) => {
    const estimate = createLeaveEstimate({ startDate, leaveYearStartDate: null });

    expect(buildSummary(estimate).rows[0].notes).toEqual([expectedRule]);
  });
});

describe('settlement', () => {
  test('notice that the employee owes is subtracted', () => {
    const estimate = createSettlementEstimate({ unservedNoticeDays: 30, noticePayer: 'employee' });

    expect(listCells(buildSummary(estimate))).toEqual([
      ['Gratuity', undefined, '49,549.32'],
      ['Unused leave', '9,000 ÷ 30 × 10 days', '3,000.00'],
      ['Unpaid salary', '12,000 ÷ 30 × 15 days', '6,000.00'],
      ['Notice pay you owe', '12,000 ÷ 30 × 30 days', '−12,000.00'],
      ['Total', undefined, '46,549.32'],
    ]);
  });

  test('a negative total has a warning', () => {
    const estimate = createSettlementEstimate({ deductions: [{ name: 'Loan', amount: 60_000 }] });

    expect(buildSummary(estimate).notices).toMatchObject([
      { tone: 'error', title: 'What you owe is more than what is due to you' },
    ]);
  });

  test('only the articles that apply are cited', () => {
    expect(buildSummary(createSettlementEstimate()).citations).toEqual([
      'Gratuity: Federal Decree-Law 33 of 2021, Article\u00A051',
      'Unused leave: Cabinet Resolution 1 of 2022, Article\u00A019',
      'Payment date: Federal Decree-Law 33 of 2021, Article\u00A053',
    ]);
  });
});
