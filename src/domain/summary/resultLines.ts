import type { TFunction } from 'i18next';

import type { GratuityResult, LineItem, SettlementInputs, SettlementResult } from '../calculation';
import { isOwedByEmployee } from '../employerAmounts';

/** An amount of a result that can also appear on an employer's settlement sheet. */
export interface ResultLine {
  /** The line's key in EmployerAmounts. */
  id: string;
  label: string;
  /** Never negative. */
  amount: number;
  /** True when the employee pays `amount`. */
  isDeduction: boolean;
}

export function getSignedAmount({ amount, isDeduction }: ResultLine): number {
  return isDeduction ? -amount : amount;
}

export function createGratuityLine({ total }: GratuityResult, t: TFunction): ResultLine {
  return {
    id: 'gratuity',
    label: t('calculationTypes.gratuity'),
    amount: total,
    isDeduction: false,
  };
}

/** An item without a name is labelled by its position. */
export function listItemLines(
  items: LineItem[],
  kind: 'addition' | 'deduction',
  t: TFunction,
): ResultLine[] {
  return items.map(({ name, amount }, index) => ({
    id: `${kind}:${index}`,
    label: name === '' ? t(`forms.lineItems.${kind}s.name`, { number: index + 1 }) : name,
    amount,
    isDeduction: kind === 'deduction',
  }));
}

/** The total comes last. Lines of 0 are included, since an employer may have an amount for them. */
export function listSettlementLines(
  inputs: SettlementInputs,
  result: SettlementResult,
  t: TFunction,
): ResultLine[] {
  const isNoticeOwed = isOwedByEmployee('noticePay', { inputs, result });
  const isTotalOwed = isOwedByEmployee('total', { inputs, result });
  return [
    createGratuityLine(result.gratuity, t),
    ...(['leaveEncashment', 'unpaidSalary'] as const).map((id) => ({
      id,
      label: t(`results.settlement.${id}`),
      amount: result[id],
      isDeduction: false,
    })),
    {
      id: 'noticePay',
      label: t(isNoticeOwed ? 'results.settlement.noticePayOwed' : 'results.settlement.noticePay'),
      amount: Math.abs(result.noticePay),
      isDeduction: isNoticeOwed,
    },
    ...listItemLines(inputs.additions, 'addition', t),
    ...listItemLines(inputs.deductions, 'deduction', t),
    {
      id: 'total',
      label: t(isTotalOwed ? 'results.settlement.totalOwed' : 'results.settlement.total'),
      amount: Math.abs(result.total),
      isDeduction: isTotalOwed,
    },
  ];
}
