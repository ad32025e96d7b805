import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverageFootnote } from '../../components/CoverageFootnote';
import { CalculatorForm } from '../../components/fields/CalculatorForm';
import { EmploymentFields } from '../../components/fields/EmploymentFields';
import { LabelField } from '../../components/fields/LabelField';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import {
  createEmploymentSchema,
  toEmploymentValues,
  toGratuityInputs,
  toRememberedEmploymentValues,
  type EmploymentValues,
} from '../../domain/employmentSchema';
import { normalizeName } from '../../domain/fieldText';
import { calculateGratuity } from '../../domain/gratuity';
import { toRememberedEmployment } from '../../domain/rememberedInputs';
import { useFormDefaults } from '../../hooks/useFormDefaults';
import { useShowResult } from '../../hooks/useShowResult';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootScreenProps, RootStackParamList } from '../../navigation/routes';

export function GratuityFormScreen({ route }: RootScreenProps<'GratuityForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen header={<Header title={t('calculationTypes.gratuity')} />}>
      <GratuityForm params={route.params} />
    </FormScreen>
  );
}

function GratuityForm({ params }: { params: RootStackParamList['GratuityForm'] }): ReactElement {
  const { t } = useTranslation();
  const defaults = useFormDefaults();
  const showResult = useShowResult();
  const form = useValidatedForm(
    createEmploymentSchema(t),
    params?.inputs
      ? toEmploymentValues(params.inputs, params.label)
      : toRememberedEmploymentValues(defaults.remembered, defaults.today),
  );

  function showGratuity(values: EmploymentValues): void {
    const inputs = toGratuityInputs(values);
    showResult({
      estimate: { type: 'gratuity', inputs, result: calculateGratuity(inputs) },
      label: normalizeName(values.label),
      inputsToRemember: toRememberedEmployment(inputs, defaults.today, params?.inputs),
      reopenedStartDate: params?.inputs?.startDate,
      comparedCalculation: params?.comparedCalculation,
    });
  }

  return (
    <CalculatorForm form={form} onCalculate={showGratuity}>
      <EmploymentFields defaults={params?.inputs ? null : defaults} />
      <LabelField />
      <CoverageFootnote />
    </CalculatorForm>
  );
}
