import type { TFunction } from 'i18next';

import type { Calculation, Estimate } from './calculation';
import { formatAmount, formatNumber } from './formatNumber';
import { getCurrencyPosition, type Language } from './language';
import { formatResultFigure, getDayUnit, getResultValue, type ResultFigure } from './resultFigure';
import { buildEmployerComparison, type EmployerComparison } from './summary/employerComparison';
import { buildGratuitySummary } from './summary/gratuitySummary';
import { buildLeaveSummary } from './summary/leaveSummary';
import { buildNetSummary } from './summary/netSummary';
import { buildSettlementSummary } from './summary/settlementSummary';
import type { Localization, SummaryBody } from './summary/summaryTypes';

/** `text` whole, and in two parts for a layout that sets the unit smaller. */
export interface SummaryFigure extends ResultFigure {
  caption: string;
  value: string;
  unit: string;
  unitPosition: 'before' | 'after';
}

export interface ResultSummary extends SummaryBody {
  title: string;
  figure: SummaryFigure;
  /** Null for the types that have no employer's figures to compare. */
  comparison: EmployerComparison | null;
}

function buildFigure(estimate: Estimate, { t, language }: Localization): SummaryFigure {
  const value = getResultValue(estimate);
  const isLeave = estimate.type === 'leave';
  return {
    ...formatResultFigure(estimate, t, language),
    caption: t(`results.captions.${estimate.type}`),
    value: isLeave ? formatNumber(value) : formatAmount(value),
    unit: isLeave ? getDayUnit(value, t) : t('units.currency'),
    unitPosition: isLeave ? 'after' : getCurrencyPosition(language),
  };
}

function buildBody({ type, inputs, result }: Estimate, localization: Localization): SummaryBody {
  switch (type) {
    case 'gratuity':
      return buildGratuitySummary(inputs, result, localization);
    case 'net':
      return buildNetSummary(inputs, result, localization);
    case 'leave':
      return buildLeaveSummary(inputs, result, localization);
    case 'settlement':
      return buildSettlementSummary(inputs, result, localization);
  }
}

/** The content of the Result screen and the PDF. Its amounts are those of the stored result. */
export function buildResultSummary(
  calculation: Calculation,
  t: TFunction,
  language: Language,
): ResultSummary {
  const localization = { t, language };
  const isComparable = calculation.type === 'gratuity' || calculation.type === 'settlement';
  return {
    title: t(`calculationTypes.${calculation.type}`),
    figure: buildFigure(calculation, localization),
    ...buildBody(calculation, localization),
    comparison: isComparable ? buildEmployerComparison(calculation, localization) : null,
  };
}
