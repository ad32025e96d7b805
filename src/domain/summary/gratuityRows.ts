import { GRATUITY, TIME_UNITS } from '../../constants/labourLaw';
import type { GratuityInputs, GratuityResult } from '../calculation';
import { addDays, countInclusiveDays, countLeapDays } from '../calendarDate';
import { sumDecimals } from '../decimal';
import { formatDuration } from '../formatDuration';
import { formatAmount, formatCompactAmount, formatNumber } from '../formatNumber';
import { splitServiceDays } from '../gratuity';
import { formatDayOperand, formatFormula, formatRowAmount, listPresent } from './summaryParts';
import type { Localization, SummaryRow } from './summaryTypes';

const { daysPerMonth, daysPerYear } = TIME_UNITS;

/** Enough for one day short of a year not to read as a whole year. */
const SERVICE_YEAR_DECIMAL_COUNT = 4;

function buildServiceRow(
  { startDate, endDate, unpaidLeaveDays }: GratuityInputs,
  { serviceDays, serviceYears }: GratuityResult,
  localization: Localization,
): SummaryRow {
  const { t } = localization;
  const leapDayCount = countLeapDays(startDate, endDate);
  const calendarDayCount = countInclusiveDays(startDate, endDate);
  const subtraction = formatFormula(
    `${formatNumber(calendarDayCount)} − ${formatDayOperand(unpaidLeaveDays, localization)}`,
    localization,
  );
  const years = formatNumber(serviceYears, SERVICE_YEAR_DECIMAL_COUNT);
  return {
    kind: 'detail',
    label: t(unpaidLeaveDays > 0 ? 'results.gratuity.countedService' : 'results.gratuity.service'),
    value: formatDuration(startDate, addDays(endDate, -unpaidLeaveDays), t),
    working: formatFormula(
      `${formatDayOperand(serviceDays, localization)} ÷ ${daysPerYear} = ${years}`,
      localization,
    ),
    notes: listPresent([
      leapDayCount > 0 && t('results.gratuity.leapDays', { count: leapDayCount }),
      unpaidLeaveDays > 0 && t('results.gratuity.unpaidLeave', { subtraction }),
    ]),
  };
}

/** A part year stays a fraction, because a rounded factor would not give the row's amount. */
function formatYearFactor(serviceDays: number): string {
  return serviceDays % daysPerYear === 0
    ? formatNumber(serviceDays / daysPerYear)
    : `${formatNumber(serviceDays)} ÷ ${daysPerYear}`;
}

function buildCapRow(
  basicSalary: number,
  { first5Amount, after5Amount, total }: GratuityResult,
  localization: Localization,
): SummaryRow {
  const cap = `${formatCompactAmount(basicSalary)} × ${GRATUITY.capMonths}`;
  return {
    kind: 'term',
    label: localization.t('results.gratuity.capReduction'),
    value: formatRowAmount(sumDecimals([total, -first5Amount, -after5Amount]), localization),
    working: formatFormula(
      `${cap} − ${formatCompactAmount(first5Amount)} − ${formatCompactAmount(after5Amount)}`,
      localization,
    ),
  };
}

export function buildGratuityRows(
  inputs: GratuityInputs,
  result: GratuityResult,
  localization: Localization,
): SummaryRow[] {
  const { t } = localization;
  const { first5Days, after5Days } = splitServiceDays(result.serviceDays);
  const dailyWage = `${formatCompactAmount(inputs.basicSalary)} ÷ ${daysPerMonth}`;

  function formatBandWorking(wageDaysPerYear: number, serviceDays: number): string {
    const wageDays = formatDayOperand(wageDaysPerYear, localization);
    const years = formatYearFactor(serviceDays);
    return formatFormula(`${dailyWage} × ${wageDays} × ${years}`, localization);
  }

  return listPresent<SummaryRow>([
    buildServiceRow(inputs, result, localization),
    {
      kind: 'detail',
      label: t('results.gratuity.dailyWage'),
      value: formatAmount(result.dailyWage),
      working: formatFormula(dailyWage, localization),
    },
    result.eligible && {
      kind: 'term',
      label: t('results.gratuity.firstBand'),
      value: formatAmount(result.first5Amount),
      working: formatBandWorking(GRATUITY.firstBandDaysPerYear, first5Days),
    },
    after5Days > 0 && {
      kind: 'term',
      label: t('results.gratuity.secondBand'),
      value: formatAmount(result.after5Amount),
      working: formatBandWorking(GRATUITY.secondBandDaysPerYear, after5Days),
    },
    result.capped && buildCapRow(inputs.basicSalary, result, localization),
    { kind: 'total', label: t('results.gratuity.total'), value: formatAmount(result.total) },
  ]);
}
