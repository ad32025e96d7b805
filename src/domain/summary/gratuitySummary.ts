import type { TFunction } from 'i18next';

import { GRATUITY, UNPAID_LEAVE } from '../../constants/labourLaw';
import type { GratuityInputs, GratuityResult } from '../calculation';
import { formatLongDate } from '../formatDate';
import { formatMoney } from '../formatNumber';
import { FIRST_BAND_SERVICE_DAYS, getEligibilityDate } from '../gratuity';
import { buildGratuityRows } from './gratuityRows';
import {
  describeAmount,
  describeDate,
  describeDays,
  formatCitation,
  listPresent,
} from './summaryParts';
import type { GratuityBand, Localization, SummaryBody, SummaryNotice } from './summaryTypes';

/** From five years the bar divides the amount. Before that it shows progress towards five years. */
function buildBands(result: GratuityResult, t: TFunction): GratuityBand[] {
  const firstLabel = t('results.gratuity.firstBand');
  const secondLabel = t('results.gratuity.secondBand');
  if (result.after5Amount > 0) {
    return [
      { label: firstLabel, weight: result.first5Amount, filledFraction: 1 },
      { label: secondLabel, weight: result.after5Amount, filledFraction: 1 },
    ];
  }
  const filledFraction = Math.min(result.serviceDays / FIRST_BAND_SERVICE_DAYS, 1);
  return [
    { label: firstLabel, weight: 2, filledFraction },
    { label: secondLabel, weight: 1, filledFraction: 0 },
  ];
}

export function buildGratuitySummary(
  inputs: GratuityInputs,
  result: GratuityResult,
  localization: Localization,
): SummaryBody {
  const { t, language } = localization;
  const hasUnpaidLeave = inputs.unpaidLeaveDays > 0;
  return {
    bands: result.eligible ? buildBands(result, t) : undefined,
    rows: buildGratuityRows(inputs, result, localization),
    notices: listPresent<SummaryNotice>([
      !result.eligible && {
        tone: 'warning',
        title: t('results.gratuity.ineligibleTitle'),
        message: t('results.gratuity.ineligibleMessage', {
          date: formatLongDate(getEligibilityDate(inputs), language),
        }),
      },
      result.capped && {
        tone: 'primary',
        title: t('results.gratuity.capTitle'),
        message: t('results.gratuity.capMessage', { cap: formatMoney(result.total, language) }),
      },
    ]),
    inputs: listPresent([
      describeAmount(t('forms.basicSalary'), inputs.basicSalary, localization),
      describeDate(t('forms.startDate'), inputs.startDate, localization),
      describeDate(t('forms.endDate'), inputs.endDate, localization),
      hasUnpaidLeave &&
        describeDays(t('forms.unpaidLeaveDays'), inputs.unpaidLeaveDays, localization),
    ]),
    citations: listPresent([
      formatCitation(t('calculationTypes.gratuity'), GRATUITY.reference, t),
      hasUnpaidLeave && formatCitation(t('results.law.unpaidLeave'), UNPAID_LEAVE.reference, t),
    ]),
    coverage: t('coverage.message'),
    disclaimer: t('results.disclaimer'),
  };
}
