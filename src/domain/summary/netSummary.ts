import { DEFAULT_PENSION_SCHEME, PENSION_SCHEME_RULES } from '../../constants/labourLaw';
import type { NetInputs, NetResult } from '../calculation';
import { formatAmount, formatCompactAmount, formatMoney, formatNumber } from '../formatNumber';
import { getContributionSalary } from '../netSalary';
import { getSignedAmount, listItemLines } from './resultLines';
import {
  describeAmount,
  formatCitation,
  formatFormula,
  formatRowAmount,
  listPresent,
} from './summaryParts';
import type { Localization, SummaryBody, SummaryNotice, SummaryRow } from './summaryTypes';

const ALLOWANCE_NAMES = ['housing', 'transport', 'other'] as const;

function buildGrossRow(
  inputs: NetInputs,
  { gross }: NetResult,
  localization: Localization,
): SummaryRow {
  const amounts = [inputs.basic, ...ALLOWANCE_NAMES.map((name) => inputs[name])];
  const operands = amounts.filter((amount) => amount > 0).map(formatCompactAmount);
  return {
    kind: 'term',
    label: localization.t('results.net.gross'),
    value: formatAmount(gross),
    working: operands.length > 1 ? formatFormula(operands.join(' + '), localization) : undefined,
  };
}

function formatRate({ pensionRate }: NetInputs): string {
  return `${formatNumber(pensionRate)}%`;
}

function buildPensionRow(
  inputs: NetInputs,
  { pension }: NetResult,
  localization: Localization,
): SummaryRow {
  const { t } = localization;
  const rules = PENSION_SCHEME_RULES[inputs.pensionScheme ?? DEFAULT_PENSION_SCHEME];
  const base = formatCompactAmount(getContributionSalary(inputs));
  return {
    kind: 'term',
    label: t('forms.pension.title'),
    value: formatRowAmount(-pension, localization),
    working: formatFormula(`${base} × ${formatRate(inputs)}`, localization),
    notes: [
      inputs.pensionBase === 'contractSalary'
        ? t('results.net.contractSalaryBase', {
            min: formatNumber(rules.minContributionSalary),
            max: formatNumber(rules.maxContributionSalary),
          })
        : t('results.net.basicAndHousingBase'),
    ],
  };
}

function buildNotices(
  inputs: NetInputs,
  { gross, net }: NetResult,
  { t, language }: Localization,
): SummaryNotice[] {
  const base = getContributionSalary(inputs);
  const isLimited = inputs.pensionOn && inputs.pensionBase === 'contractSalary' && base !== gross;
  return listPresent<SummaryNotice>([
    net < 0 && {
      tone: 'error',
      title: t('results.net.negativeTitle'),
      message: t('results.net.negativeMessage'),
    },
    isLimited && {
      tone: 'primary',
      title: t('results.net.limitTitle'),
      message: t(base > gross ? 'results.net.minLimitMessage' : 'results.net.maxLimitMessage', {
        limit: formatMoney(base, language),
      }),
    },
  ]);
}

export function buildNetSummary(
  inputs: NetInputs,
  result: NetResult,
  localization: Localization,
): SummaryBody {
  const { t } = localization;
  const { reference } = PENSION_SCHEME_RULES[inputs.pensionScheme ?? DEFAULT_PENSION_SCHEME];
  const rows = listPresent<SummaryRow>([
    buildGrossRow(inputs, result, localization),
    inputs.pensionOn && buildPensionRow(inputs, result, localization),
    ...listItemLines(inputs.deductions, 'deduction', t).map((line) => ({
      kind: 'term' as const,
      label: line.label,
      value: formatRowAmount(getSignedAmount(line), localization),
    })),
    {
      kind: 'total',
      label: t('results.net.total'),
      value: formatRowAmount(result.net, localization),
    },
  ]);
  return {
    rows,
    notices: buildNotices(inputs, result, localization),
    inputs: listPresent([
      describeAmount(t('forms.basicSalary'), inputs.basic, localization),
      ...ALLOWANCE_NAMES.filter((name) => inputs[name] > 0).map((name) =>
        describeAmount(t(`forms.net.${name}`), inputs[name], localization),
      ),
      inputs.pensionOn && {
        label: t('forms.pension.rate'),
        value: formatFormula(formatRate(inputs), localization),
      },
    ]),
    citations: inputs.pensionOn ? [formatCitation(t('forms.pension.title'), reference, t)] : [],
    coverage: t('results.net.coverage'),
    disclaimer: t('results.net.disclaimer'),
  };
}
