import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { PENSION_SCHEME_RULES } from '../../constants/labourLaw';
import { PENSION_SCHEMES, type PensionScheme } from '../../domain/calculation';
import { formatShortDate } from '../../domain/formatDate';
import { formatNumber } from '../../domain/formatNumber';
import { useLanguage } from '../../hooks/useLanguage';
import type { NetSalaryFormValues } from './netSalaryFormSchema';

export function PensionSchemeField(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, setValue } = useFormContext<NetSalaryFormValues>();
  const { field } = useController({ control, name: 'pensionScheme' });
  const label = t('forms.pension.scheme');
  const date = formatShortDate(PENSION_SCHEME_RULES.law2023.firstInsuredFromDate, language);

  function chooseScheme(scheme: PensionScheme): void {
    field.onChange(scheme);
    setValue('isSchemeChosen', true, { shouldDirty: true });
    setValue('pensionRate', formatNumber(PENSION_SCHEME_RULES[scheme].rate), { shouldDirty: true });
  }

  return (
    <FieldFrame label={label}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {PENSION_SCHEMES.map((scheme) => (
          <Chip
            key={scheme}
            role="radio"
            label={t(`forms.pension.schemes.${scheme}`, { date })}
            isSelected={scheme === field.value}
            onPress={() => chooseScheme(scheme)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
