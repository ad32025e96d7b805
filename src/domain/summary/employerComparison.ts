import type { TFunction } from 'i18next';

import type { CalculationOf, GratuityInputs } from '../calculation';
import { sumDecimals } from '../decimal';
import { findDifferenceCauses, isCommonConvention, isWithinTolerance } from '../differenceCauses';
import { formatAmount, formatMoney } from '../formatNumber';
import { createGratuityLine, listSettlementLines, type ResultLine } from './resultLines';
import type { Localization, SummaryNotice } from './summaryTypes';

export interface ComparisonRow {
  id: string;
  label: string;
  estimate: string;
  employer: string;
  difference: string;
  /** `warning` when the employer's amount leaves the employee with less. */
  tone: 'primary' | 'neutral' | 'warning';
}

export interface EmployerComparison {
  /** Every line for which the user can enter an amount. */
  lines: ResultLine[];
  /** The lines that have an employer's amount. */
  rows: ComparisonRow[];
  /** What may explain a different gratuity. */
  findings: SummaryNotice[];
}

function describeDifference(
  { amount, isDeduction }: ResultLine,
  employerAmount: number,
  { t, language }: Localization,
): Pick<ComparisonRow, 'difference' | 'tone'> {
  const excess = sumDecimals([employerAmount, -amount]);
  if (isWithinTolerance(amount, employerAmount)) {
    const match = excess === 0 ? 'equal' : 'withinTolerance';
    return { difference: t(`results.comparison.differences.${match}`), tone: 'primary' };
  }
  const verb = isDeduction ? 'deducts' : 'pays';
  const direction = excess > 0 ? 'More' : 'Less';
  const isUnfavourable = isDeduction ? excess > 0 : excess < 0;
  return {
    difference: t(`results.comparison.differences.${verb}${direction}`, {
      amount: formatMoney(Math.abs(excess), language),
    }),
    tone: isUnfavourable ? 'warning' : 'neutral',
  };
}

function explainGratuityDifference(
  inputs: GratuityInputs,
  employerAmount: number,
  t: TFunction,
): SummaryNotice[] {
  const causes = findDifferenceCauses(inputs, employerAmount);
  if (causes.length === 0) {
    return [
      {
        tone: 'primary',
        title: t('results.comparison.noMatchTitle'),
        message: t('results.comparison.noMatchMessage'),
      },
    ];
  }
  const groups = [
    { name: 'common', tone: 'primary', members: causes.filter(isCommonConvention) },
    {
      name: 'unsupported',
      tone: 'warning',
      members: causes.filter((cause) => !isCommonConvention(cause)),
    },
  ] as const;
  return groups
    .filter(({ members }) => members.length > 0)
    .map(({ name, tone, members }) => ({
      tone,
      title: t(`results.comparison.${name}Title`),
      message: members.map((cause) => t(`results.comparison.causes.${cause}`)).join('\n'),
    }));
}

export function buildEmployerComparison(
  calculation: CalculationOf<'gratuity' | 'settlement'>,
  localization: Localization,
): EmployerComparison {
  const { t } = localization;
  const { type, inputs, result, employerAmounts = {} } = calculation;
  const gratuity = type === 'gratuity' ? result : result.gratuity;
  const lines =
    type === 'gratuity' ? [createGratuityLine(result, t)] : listSettlementLines(inputs, result, t);

  const rows = lines.flatMap((line) => {
    const employerAmount = employerAmounts[line.id];
    if (employerAmount === undefined) return [];
    return {
      id: line.id,
      label: line.label,
      estimate: formatAmount(line.amount),
      employer: formatAmount(employerAmount),
      ...describeDifference(line, employerAmount, localization),
    };
  });

  const employerGratuity = employerAmounts.gratuity ?? gratuity.total;
  const findings = isWithinTolerance(gratuity.total, employerGratuity)
    ? []
    : explainGratuityDifference(inputs, employerGratuity, t);
  return { lines, rows, findings };
}
