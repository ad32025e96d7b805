import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/fields/ChoiceField';
import { PENSION_SCHEME_RULES } from '../../constants/labourLaw';
import { PENSION_BASES } from '../../domain/calculation';
import { formatMoney, formatNumber } from '../../domain/formatNumber';
import { useLanguage } from '../../hooks/useLanguage';
import { getPensionBaseAmounts, type NetSalaryFormValues } from './netSalaryFormSchema';

export function PensionBaseQuestion(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useFormContext<NetSalaryFormValues>();
  const amounts = useWatch({ control: form.control, compute: getPensionBaseAmounts });
  const rules = PENSION_SCHEME_RULES[useWatch({ control: form.control, name: 'pensionScheme' })];
  if (!amounts) return null;

  const limits = {
    min: formatNumber(rules.minContributionSalary),
    max: formatNumber(rules.maxContributionSalary),
  };
  return (
    <ChoiceField
      form={form}
      name="pensionBase"
      label={t('forms.pension.baseQuestion')}
      hint={t('forms.pension.baseHint')}
      choices={PENSION_BASES.map((base) => ({
        value: base,
        title: t(`forms.pension.${base}`),
        description: t(`forms.pension.${base}Description`, limits),
        amount: formatMoney(amounts[base], language),
      }))}
    />
  );
}
