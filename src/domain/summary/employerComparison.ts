import type { TFunction } from 'i18next';

import type { CalculationOf, EmployerAmounts, GratuityInputs } from '../calculation';
import { sumDecimals } from '../decimal';
import { findDifferenceCauses, isCommonConvention, isWithinTolerance } from '../differenceCauses';
import { formatMoney } from '../formatNumber';
import { listComparedLines, type ComparedLine } from './comparedLines';
import type { ResultLine } from './resultLines';
import { formatRowAmount } from './summaryParts';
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

function buildRow(
  line: ResultLine,
  employerAmount: number,
  localization: Localization,
): ComparisonRow {
  return {
    id: line.id,
    label: line.label,
    estimate: formatRowAmount(line.amount, localization),
    employer: formatRowAmount(employerAmount, localization),
    ...describeDifference(line, employerAmount, localization),
  };
}

/** A line and its opposite make one row, which compares their net amount. */
function compareLine(
  { line, oppositeLine }: ComparedLine,
  employerAmounts: EmployerAmounts,
  localization: Localization,
): ComparisonRow | null {
  const amount = employerAmounts[line.id];
  const oppositeAmount = oppositeLine && employerAmounts[oppositeLine.id];
  if (amount === undefined && oppositeAmount === undefined) return null;

  const netAmount = sumDecimals([amount ?? 0, -(oppositeAmount ?? 0)]);
  // A row labelled "you owe" never shows a negative amount, which would be a double negative.
  if (oppositeLine && netAmount < 0 && (line.isDeduction || line.amount === 0)) {
    return buildRow({ ...oppositeLine, amount: -line.amount }, -netAmount, localization);
  }
  return buildRow(line, netAmount, localization);
}

function explainGratuityDifference(
  inputs: GratuityInputs,
  estimatedAmount: number,
  employerAmount: number,
  t: TFunction,
): SummaryNotice[] {
  const causes = findDifferenceCauses(inputs, employerAmount);
  if (causes.length === 0) {
    return [
      {
        tone: employerAmount < estimatedAmount ? 'warning' : 'primary',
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
  const comparedLines = listComparedLines(calculation, t);
  const lines = comparedLines.flatMap(({ line, oppositeLine }) =>
    oppositeLine ? [line, oppositeLine] : [line],
  );
  const rows = comparedLines.flatMap(
    (comparedLine) => compareLine(comparedLine, employerAmounts, localization) ?? [],
  );

  const employerGratuity = employerAmounts.gratuity ?? gratuity.total;
  const findings = isWithinTolerance(gratuity.total, employerGratuity)
    ? []
    : explainGratuityDifference(inputs, gratuity.total, employerGratuity, t);
  return { lines, rows, findings };
}
