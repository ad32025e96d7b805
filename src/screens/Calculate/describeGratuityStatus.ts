import type { TFunction } from 'i18next';

import { formatShortDate } from '../../domain/formatDate';
import { formatDuration } from '../../domain/formatDuration';
import {
  formatAmount,
  formatCompactAmount,
  formatMoney,
  formatNumber,
} from '../../domain/formatNumber';
import { MIN_SERVICE_DAYS } from '../../domain/gratuity';
import type { GratuityStatus } from '../../domain/gratuityStatus';
import { getCurrencyPosition, type Language } from '../../domain/language';

interface FigureDescription {
  value: string;
  unit: string;
  unitPosition: 'before' | 'after';
  accessibilityLabel: string;
}

export interface GratuityDescription {
  caption: string;
  figure: FigureDescription;
  badges: string[];
  /** The inputs behind the figure. */
  basis: string;
  /** From 0 to 1, during the first year of service. */
  progress?: number;
}

interface DescriptionOptions {
  t: TFunction;
  language: Language;
  /** Leaves out every amount, because the salary or the daily growth would reveal the total. */
  isAmountHidden: boolean;
}

const MASKED_AMOUNT = '••••••';

function describeBasis(
  { stage, inputs }: GratuityStatus,
  { t, language, isAmountHidden }: DescriptionOptions,
): string {
  const date = formatShortDate(inputs.startDate, language);
  return [
    !isAmountHidden && t('home.salary', { amount: formatCompactAmount(inputs.basicSalary) }),
    t(stage === 'notStarted' ? 'home.starts' : 'home.started', { date }),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeTotal(
  total: number,
  { t, language, isAmountHidden }: DescriptionOptions,
): FigureDescription {
  if (isAmountHidden) {
    return {
      value: MASKED_AMOUNT,
      unit: '',
      unitPosition: 'after',
      accessibilityLabel: t('home.amountHidden'),
    };
  }
  return {
    value: formatAmount(total),
    unit: t('units.currency'),
    unitPosition: getCurrencyPosition(language),
    accessibilityLabel: formatMoney(total, language),
  };
}

function describeCountdown(dayCount: number, t: TFunction): FigureDescription {
  return {
    value: formatNumber(dayCount),
    unit: t('home.countdownUnit', { count: dayCount }),
    unitPosition: 'after',
    accessibilityLabel: t('units.dayCount', { count: dayCount }),
  };
}

export function describeGratuityStatus(
  status: GratuityStatus,
  options: DescriptionOptions,
): GratuityDescription {
  const { t, language, isAmountHidden } = options;
  const { inputs, result } = status;
  const basis = describeBasis(status, options);
  const estimate = {
    caption: t('home.todayCaption'),
    figure: describeTotal(result.total, options),
    basis,
  };
  const unpaidBadges =
    inputs.unpaidLeaveDays > 0 ? [t('home.unpaidDays', { count: inputs.unpaidLeaveDays })] : [];
  const serviceBadges = [formatDuration(inputs.startDate, inputs.endDate, t), ...unpaidBadges];

  switch (status.stage) {
    case 'notStarted':
    case 'underOneYear':
      return {
        caption: t('home.countdownCaption'),
        figure: describeCountdown(status.daysToEligibility, t),
        badges: [
          t('home.eligibleOn', { date: formatShortDate(status.eligibilityDate, language) }),
          ...unpaidBadges,
        ],
        basis,
        progress: result.serviceDays / MIN_SERVICE_DAYS,
      };
    case 'growing': {
      const growth = t('home.dailyGrowth', { amount: formatAmount(status.dailyGrowth) });
      return { ...estimate, badges: isAmountHidden ? serviceBadges : [...serviceBadges, growth] };
    }
    case 'capped':
      return { ...estimate, badges: [...serviceBadges, t('home.capped')] };
    case 'ended':
      return {
        ...estimate,
        caption: t('home.endedCaption', { date: formatShortDate(inputs.endDate, language) }),
        badges: [
          ...serviceBadges,
          ...(result.capped ? [t('home.capped')] : []),
          ...(result.eligible ? [] : [t('home.endedUnderOneYear')]),
        ],
      };
  }
}
