import { Big } from 'big.js';
import * as fc from 'fast-check';

import {
  createCalculation,
  createGratuityEstimate,
  createLeaveEstimate,
  createNetEstimate,
  createSettlementEstimate,
} from '../../dev/sampleCalculations';
import { amountArbitrary, dateArbitrary, gratuityInputsArbitrary } from '../../tests/arbitraries';
import { assertProperty } from '../../tests/assertProperty';
import { createTranslator } from '../stores/createTranslator';
import { NOTICE_PAYERS, PENSION_BASES, PENSION_SCHEMES } from './calculation';
import { addDays } from './calendarDate';
import { buildResultSummary } from './resultSummary';

const translators = { en: createTranslator('en'), ar: createTranslator('ar') };

const optionalAmount = fc.oneof(fc.constant(0), amountArbitrary);
const dayCount = fc.oneof(
  fc.nat(60),
  fc.nat(6_000).map((hundredths) => hundredths / 100),
);
const lineItems = fc.array(fc.record({ name: fc.constant(''), amount: amountArbitrary }), {
  maxLength: 3,
});

const ESTIMATE_ARBITRARIES = Object.entries({
  gratuity: gratuityInputsArbitrary.map(createGratuityEstimate),
  net: fc
    .record({
      basic: amountArbitrary,
      housing: optionalAmount,
      transport: optionalAmount,
      other: optionalAmount,
      pensionOn: fc.boolean(),
      pensionRate: fc.nat(10_000).map((hundredths) => hundredths / 100),
      pensionScheme: fc.constantFrom(...PENSION_SCHEMES),
      pensionBase: fc.constantFrom(...PENSION_BASES),
      deductions: lineItems,
    })
    .map(createNetEstimate),
  leave: fc
    .record({
      startDate: dateArbitrary,
      spanDayCount: fc.integer({ min: 20, max: 1_000 }),
      isLeaveYear: fc.boolean(),
      leaveYearDayCount: fc.integer({ min: 20, max: 365 }),
      unpaidLeaveDays: fc.nat(20),
      taken: dayCount,
      carried: dayCount,
    })
    .map(({ spanDayCount, isLeaveYear, leaveYearDayCount, ...inputs }) => {
      const asOfDate = addDays(inputs.startDate, spanDayCount);
      const leaveYearStartDate = isLeaveYear ? addDays(asOfDate, -leaveYearDayCount) : null;
      return createLeaveEstimate({ ...inputs, asOfDate, leaveYearStartDate });
    }),
  settlement: fc
    .tuple(
      gratuityInputsArbitrary,
      fc.record({
        monthlyAllowanceTotal: optionalAmount,
        unusedLeaveDays: dayCount,
        unpaidSalaryDays: dayCount,
        unservedNoticeDays: fc.nat(90),
        noticePayer: fc.constantFrom(...NOTICE_PAYERS),
        additions: lineItems,
        deductions: lineItems,
      }),
    )
    .map(([gratuityInputs, inputs]) => createSettlementEstimate({ ...gratuityInputs, ...inputs })),
});

function listBreakdowns(estimate, language) {
  const calculation = createCalculation(estimate, '');
  const { rows, gratuityRows } = buildResultSummary(calculation, translators[language].t, language);
  return gratuityRows ? [rows, gratuityRows] : [rows];
}

function listRowsWithWorking(estimate, language) {
  return listBreakdowns(estimate, language)
    .flat()
    .filter(({ working }) => working !== undefined);
}

function removeDayUnits(text) {
  return text.replace(/ days?/g, '');
}

function parseNumber(text) {
  const value = Big(removeDayUnits(text).replace(/[,%]/g, '').replace('−', '-'));
  return text.endsWith('%') ? value.div(100) : value;
}

/** Left to right with no precedence, as on a pocket calculator. */
function evaluateFormula(formula) {
  const methodNames = { '+': 'plus', '−': 'minus', '×': 'times', '÷': 'div' };
  const [firstOperand, ...tokens] = removeDayUnits(formula).split(' ');
  let value = parseNumber(firstOperand);
  for (let index = 0; index < tokens.length; index += 2) {
    value = value[methodNames[tokens[index]]](parseNumber(tokens[index + 1]));
  }
  // Removes the error of dividing to 20 decimals, which would turn an exact half fils downwards.
  return value.round(10);
}

describe.each(ESTIMATE_ARBITRARIES)('a %s result', (_type, estimateArbitrary) => {
  test('has workings that give their rows’ amounts', () => {
    assertProperty(
      fc.property(estimateArbitrary, (estimate) => {
        for (const { working, value } of listRowsWithWorking(estimate, 'en')) {
          // The service working states its own result, to four decimals.
          const [formula, statedResult] = working.split(' = ');
          const evaluated = evaluateFormula(formula).round(statedResult ? 4 : 2);
          expect(`${evaluated.abs()}`).toBe(`${parseNumber(statedResult ?? value).abs()}`);
        }
      }),
    );
  });

  test('has rows that add up to their total', () => {
    assertProperty(
      fc.property(estimateArbitrary, (estimate) => {
        for (const rows of listBreakdowns(estimate, 'en')) {
          const sum = rows
            .filter(({ kind }) => kind === 'term')
            .reduce((total, { value }) => total.plus(parseNumber(value)), Big(0));
          expect(`${sum}`).toBe(`${parseNumber(rows.at(-1).value)}`);
        }
      }),
    );
  });

  test('has Arabic workings that are the English numbers and operators, left to right', () => {
    assertProperty(
      fc.property(estimateArbitrary, (estimate) => {
        const expectedWorkings = listRowsWithWorking(estimate, 'en').map(
          ({ working }) => `\u2066${removeDayUnits(working)}\u2069`,
        );
        expect(listRowsWithWorking(estimate, 'ar').map(({ working }) => working)).toEqual(
          expectedWorkings,
        );
      }),
    );
  });
});
