import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { CoverageFootnote } from '../../components/CoverageFootnote';
import { AmountField } from '../../components/fields/AmountField';
import { DateField } from '../../components/fields/DateField';
import { DayCountField } from '../../components/fields/DayCountField';
import { SubmitButton } from '../../components/fields/SubmitButton';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { addDays } from '../../domain/calendarDate';
import { normalizeName } from '../../domain/fieldSchemas';
import { formatNumericDate } from '../../domain/formatDate';
import { calculateGratuity } from '../../domain/gratuity';
import { useRememberedInputs, useToday } from '../../hooks/storeSelectors';
import { useShowResult } from '../../hooks/useShowResult';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootScreenProps } from '../../navigation/routes';
import {
  createGratuityFormSchema,
  toGratuityFormValues,
  toGratuityInputs,
  type GratuityFormValues,
} from './gratuityFormSchema';

const END_DATE_SHORTCUTS = [
  { labelKey: 'forms.today', dayCount: 0 },
  { labelKey: 'forms.in30Days', dayCount: 30 },
  { labelKey: 'forms.in90Days', dayCount: 90 },
] as const;

export function GratuityFormScreen({ route }: RootScreenProps<'GratuityForm'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const remembered = useRememberedInputs();
  const showResult = useShowResult();
  const initialInputs = route.params?.inputs ?? {
    ...remembered,
    endDate: remembered.endDate ?? today,
  };
  const form = useValidatedForm(
    createGratuityFormSchema(t),
    toGratuityFormValues(initialInputs, route.params?.label ?? ''),
  );
  const { control } = form;

  function setEndDate(date: string): void {
    form.setValue('endDate', formatNumericDate(date));
    void form.trigger();
  }

  function showGratuity(values: GratuityFormValues): void {
    const inputs = toGratuityInputs(values);
    showResult({
      estimate: { type: 'gratuity', inputs, result: calculateGratuity(inputs) },
      label: normalizeName(values.label),
      inputsToRemember: { ...inputs, endDate: inputs.endDate === today ? null : inputs.endDate },
    });
  }

  return (
    <FormScreen
      header={<Header title={t('calculationTypes.gratuity')} />}
      action={<SubmitButton form={form} label={t('forms.calculate')} onSubmit={showGratuity} />}
    >
      <AmountField
        control={control}
        name="basicSalary"
        label={t('forms.basicSalary')}
        hint={t('forms.basicSalaryHint')}
      />
      <DateField
        control={control}
        name="startDate"
        label={t('forms.startDate')}
        dependentNames={['endDate', 'unpaidLeaveDays']}
      />
      <DateField
        control={control}
        name="endDate"
        label={t('forms.endDate')}
        hint={t('forms.endDateHint')}
        describeDate={() => t('forms.lastDay')}
        dependentNames={['unpaidLeaveDays']}
      />
      <ChipGroup>
        {END_DATE_SHORTCUTS.map(({ labelKey, dayCount }) => (
          <Chip
            key={labelKey}
            label={t(labelKey)}
            onPress={() => setEndDate(addDays(today, dayCount))}
          />
        ))}
      </ChipGroup>
      <DayCountField control={control} name="unpaidLeaveDays" label={t('forms.unpaidLeaveDays')} />
      <TextField
        control={control}
        name="label"
        label={t('forms.label')}
        placeholder={t('forms.labelPlaceholder')}
        isOptional
        isLast
      />
      <CoverageFootnote />
    </FormScreen>
  );
}
