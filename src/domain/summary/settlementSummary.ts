import { FINAL_PAYMENT, LEAVE_ENCASHMENT, NOTICE, TIME_UNITS } from '../../constants/labourLaw';
import type { SettlementInputs, SettlementResult } from '../calculation';
import { formatLongDate } from '../formatDate';
import { formatCompactAmount } from '../formatNumber';
import { getSettlementGrossSalary } from '../settlement';
import { buildGratuitySummary } from './gratuitySummary';
import { getSignedAmount, listSettlementLines } from './resultLines';
import {
  describeAmount,
  describeDays,
  formatCitation,
  formatDayOperand,
  formatFormula,
  formatRowAmount,
  listPresent,
} from './summaryParts';
import type { Localization, SummaryBody, SummaryNotice, SummaryRow } from './summaryTypes';

const DAY_COUNT_INPUTS = ['unusedLeaveDays', 'unpaidSalaryDays', 'unservedNoticeDays'] as const;

function buildSettlementRows(
  inputs: SettlementInputs,
  result: SettlementResult,
  localization: Localization,
): SummaryRow[] {
  const { t } = localization;
  const basic = { salary: inputs.basicSalary, note: t('results.settlement.onBasic') };
  const gross = { salary: getSettlementGrossSalary(inputs), note: t('results.settlement.onGross') };
  const dailyPayByLineId = new Map([
    ['leaveEncashment', { ...basic, dayCount: inputs.unusedLeaveDays }],
    ['unpaidSalary', { ...gross, dayCount: inputs.unpaidSalaryDays }],
    ['noticePay', { ...gross, dayCount: inputs.unservedNoticeDays }],
  ]);

  return listSettlementLines(inputs, result, t).flatMap((line) => {
    const row: SummaryRow = {
      kind: line.id === 'total' ? 'total' : 'term',
      label: line.label,
      value: formatRowAmount(getSignedAmount(line), localization),
    };
    const dailyPay = dailyPayByLineId.get(line.id);
    if (!dailyPay) return [row];
    if (dailyPay.dayCount === 0) return [];
    const dailyWage = `${formatCompactAmount(dailyPay.salary)} ÷ ${TIME_UNITS.daysPerMonth}`;
    const formula = `${dailyWage} × ${formatDayOperand(dailyPay.dayCount, localization)}`;
    return [{ ...row, working: formatFormula(formula, localization), notes: [dailyPay.note] }];
  });
}

export function buildSettlementSummary(
  inputs: SettlementInputs,
  result: SettlementResult,
  localization: Localization,
): SummaryBody {
  const { t, language } = localization;
  const gratuity = buildGratuitySummary(inputs, result.gratuity, localization);
  return {
    rows: buildSettlementRows(inputs, result, localization),
    gratuityRows: gratuity.rows,
    notices: listPresent<SummaryNotice>([
      result.total < 0 && {
        tone: 'error',
        title: t('results.settlement.negativeTitle'),
        message: t('results.settlement.negativeMessage'),
      },
      ...gratuity.notices,
    ]),
    paymentNotice: {
      tone: 'primary',
      title: t('results.payment.title', { date: formatLongDate(result.paymentDueDate, language) }),
      message: t('results.payment.message'),
    },
    inputs: listPresent([
      ...gratuity.inputs,
      inputs.monthlyAllowanceTotal > 0 &&
        describeAmount(
          t('forms.settlement.allowanceTotal'),
          inputs.monthlyAllowanceTotal,
          localization,
        ),
      ...DAY_COUNT_INPUTS.filter((name) => inputs[name] > 0).map((name) =>
        describeDays(t(`forms.settlement.${name}`), inputs[name], localization),
      ),
    ]),
    citations: listPresent([
      ...gratuity.citations,
      inputs.unusedLeaveDays > 0 &&
        formatCitation(t('results.settlement.leaveEncashment'), LEAVE_ENCASHMENT.reference, t),
      inputs.unservedNoticeDays > 0 &&
        formatCitation(t('results.settlement.noticePay'), NOTICE.reference, t),
      formatCitation(t('results.law.finalPayment'), FINAL_PAYMENT.reference, t),
    ]),
    coverage: gratuity.coverage,
    disclaimer: gratuity.disclaimer,
  };
}
