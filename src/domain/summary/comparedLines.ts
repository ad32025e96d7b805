import type { TFunction } from 'i18next';

import type { CalculationOf } from '../calculation';
import { OPPOSITE_LINE_IDS } from '../employerAmounts';
import { createGratuityLine, listSettlementLines, type ResultLine } from './resultLines';

export interface ComparedLine {
  line: ResultLine;
  /** Takes an employer's amount that goes the other way than `line`. Its own amount is 0. */
  oppositeLine?: ResultLine;
}

const LABEL_KEYS = {
  noticePay: { due: 'results.settlement.noticePayDue', owed: 'results.settlement.noticePayOwed' },
  total: { due: 'results.settlement.total', owed: 'results.settlement.totalOwed' },
} as const;

function toComparedLine(line: ResultLine, t: TFunction): ComparedLine {
  const { id, isDeduction } = line;
  if (id !== 'noticePay' && id !== 'total') return { line };
  const { due, owed } = LABEL_KEYS[id];
  return {
    line: { ...line, label: t(isDeduction ? owed : due) },
    oppositeLine: {
      id: OPPOSITE_LINE_IDS[id],
      label: t(isDeduction ? due : owed),
      amount: 0,
      isDeduction: !isDeduction,
    },
  };
}

export function listComparedLines(
  { type, inputs, result }: CalculationOf<'gratuity' | 'settlement'>,
  t: TFunction,
): ComparedLine[] {
  if (type === 'gratuity') return [{ line: createGratuityLine(result, t) }];
  return listSettlementLines(inputs, result, t).map((line) => toComparedLine(line, t));
}
