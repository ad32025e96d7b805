import { ANNUAL_LEAVE, TIME_UNITS, UNPAID_LEAVE } from '../../constants/labourLaw';
import type { LeaveInputs, LeaveResult } from '../calculation';
import { formatShortDate } from '../formatDate';
import { formatNumber } from '../formatNumber';
import { describeLeaveAccrual, type LeaveAccrual } from '../leave';
import { formatDays } from '../resultFigure';
import {
  describeDate,
  describeDays,
  formatCitation,
  formatDayOperand,
  formatFormula,
  listPresent,
} from './summaryParts';
import type { Localization, SummaryBody, SummaryNotice, SummaryRow } from './summaryTypes';

/** Undefined for the rules that give a fixed number of days. */
function formatAccrualWorking(
  accrual: LeaveAccrual,
  localization: Localization,
): string | undefined {
  switch (accrual.rule) {
    case 'monthly': {
      const monthlyDays = formatDayOperand(ANNUAL_LEAVE.daysPerMonth, localization);
      return formatFormula(`${monthlyDays} × ${accrual.monthCount}`, localization);
    }
    case 'sinceStart':
    case 'leaveYear': {
      const annualDays = formatDayOperand(ANNUAL_LEAVE.daysPerYear, localization);
      const years = `${formatNumber(accrual.dayCount)} ÷ ${TIME_UNITS.daysPerYear}`;
      return formatFormula(`${annualDays} × ${years}`, localization);
    }
    case 'underSixMonths':
    case 'leaveYearCapped':
      return undefined;
  }
}

export function buildLeaveSummary(
  inputs: LeaveInputs,
  result: LeaveResult,
  localization: Localization,
): SummaryBody {
  const { t, language } = localization;
  const { unpaidLeaveDays = 0 } = inputs;
  const accrual = describeLeaveAccrual(inputs);
  const isLeaveYear = accrual.rule === 'leaveYear' || accrual.rule === 'leaveYearCapped';
  const periodStartDate = (isLeaveYear && inputs.leaveYearStartDate) || inputs.startDate;
  const date = formatShortDate(periodStartDate, language);
  const formatValue = (dayCount: number): string => formatDays(dayCount, t, language);

  const rows = listPresent<SummaryRow>([
    {
      kind: 'term',
      label: t('results.leave.accrued', { date }),
      value: formatValue(result.accrued),
      working: formatAccrualWorking(accrual, localization),
      notes: listPresent([
        t(`results.leave.rules.${accrual.rule}`),
        unpaidLeaveDays > 0 &&
          t('results.leave.unpaidLeave', { days: formatValue(unpaidLeaveDays) }),
      ]),
    },
    inputs.carried > 0 && {
      kind: 'term',
      label: t('results.leave.carried'),
      value: formatValue(inputs.carried),
    },
    { kind: 'term', label: t('results.leave.taken', { date }), value: formatValue(-inputs.taken) },
    { kind: 'total', label: t('results.leave.total'), value: formatValue(result.balance) },
  ]);

  return {
    rows,
    notices: listPresent<SummaryNotice>([
      result.balance < 0 && {
        tone: 'error',
        title: t('results.leave.negativeTitle'),
        message: t('results.leave.negativeMessage', { date }),
      },
    ]),
    inputs: listPresent([
      describeDate(t('forms.startDate'), inputs.startDate, localization),
      isLeaveYear &&
        describeDate(t('results.leave.leaveYearStartDate'), periodStartDate, localization),
      describeDate(t('forms.asOfDate'), inputs.asOfDate, localization),
      unpaidLeaveDays > 0 &&
        describeDays(t('forms.unpaidLeaveDays'), unpaidLeaveDays, localization),
    ]),
    citations: listPresent([
      formatCitation(t('results.law.annualLeave'), ANNUAL_LEAVE.reference, t),
      unpaidLeaveDays > 0 &&
        formatCitation(t('results.law.unpaidLeave'), UNPAID_LEAVE.reference, t),
    ]),
    coverage: t('results.leave.coverage'),
    disclaimer: t('results.disclaimer'),
  };
}
