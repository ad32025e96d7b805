import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../components/fields/AmountField';
import { CalculatorForm } from '../../components/fields/CalculatorForm';
import { FieldGroup } from '../../components/fields/FieldGroup';
import { LineItemList } from '../../components/fields/LineItemList';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { calculateNetSalary } from '../../domain/netSalary';
import { useFormDefaults } from '../../hooks/useFormDefaults';
import { useShowResult } from '../../hooks/useShowResult';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootScreenProps, RootStackParamList } from '../../navigation/routes';
import {
  createNetSalaryFormSchema,
  toNetInputs,
  toNetSalaryFormValues,
  toRememberedSalary,
  type NetSalaryFormValues,
} from './netSalaryFormSchema';
import { PensionFields } from './PensionFields';

export function NetSalaryFormScreen({ route }: RootScreenProps<'NetSalaryForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen header={<Header title={t('calculationTypes.net')} />}>
      <NetSalaryForm params={route.params} />
    </FormScreen>
  );
}

function NetSalaryForm({ params }: { params: RootStackParamList['NetSalaryForm'] }): ReactElement {
  const { t } = useTranslation();
  const defaults = useFormDefaults();
  const showResult = useShowResult();
  const form = useValidatedForm(
    createNetSalaryFormSchema(t),
    toNetSalaryFormValues(defaults, params?.inputs),
  );

  function showNetSalary(values: NetSalaryFormValues): void {
    const inputs = toNetInputs(values);
    showResult({
      estimate: { type: 'net', inputs, result: calculateNetSalary(inputs) },
      label: params?.label ?? '',
      inputsToRemember: toRememberedSalary(values),
    });
  }

  return (
    <CalculatorForm form={form} onCalculate={showNetSalary}>
      <AmountField
        form={form}
        name="basic"
        label={t('forms.basicSalary')}
        hint={t('forms.basicSalaryHint')}
      />
      <AmountField form={form} name="housing" label={t('forms.net.housing')} />
      <AmountField form={form} name="transport" label={t('forms.net.transport')} />
      <AmountField form={form} name="other" label={t('forms.net.other')} isLast />
      <PensionFields />
      <FieldGroup
        title={t('forms.net.deductionsTitle')}
        description={t('forms.net.deductionsDescription')}
      >
        <LineItemList name="deductions" />
      </FieldGroup>
    </CalculatorForm>
  );
}
