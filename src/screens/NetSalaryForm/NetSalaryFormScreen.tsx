import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '../../components/fields/AmountField';
import { CalculatorForm } from '../../components/fields/CalculatorForm';
import { FieldGroup } from '../../components/fields/FieldGroup';
import { LineItemList } from '../../components/fields/LineItemList';
import { calculateNetSalary } from '../../domain/netSalary';
import { useFormDefaults } from '../../hooks/useFormDefaults';
import { useShowResult } from '../../hooks/useShowResult';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootScreenProps } from '../../navigation/routes';
import {
  createNetSalaryFormSchema,
  toNetInputs,
  toNetSalaryFormValues,
  toRememberedSalary,
  type NetSalaryFormValues,
} from './netSalaryFormSchema';
import { PensionFields } from './PensionFields';

export function NetSalaryFormScreen({
  route: { params },
}: RootScreenProps<'NetSalaryForm'>): ReactElement {
  const { t } = useTranslation();
  const defaults = useFormDefaults();
  const showResult = useShowResult();
  const form = useValidatedForm(
    createNetSalaryFormSchema(t),
    toNetSalaryFormValues(defaults, params?.inputs),
  );
  const { control } = form;

  function showNetSalary(values: NetSalaryFormValues): void {
    const inputs = toNetInputs(values);
    showResult({
      estimate: { type: 'net', inputs, result: calculateNetSalary(inputs) },
      label: params?.label ?? '',
      inputsToRemember: toRememberedSalary(values),
    });
  }

  return (
    <CalculatorForm type="net" form={form} onCalculate={showNetSalary}>
      <AmountField
        control={control}
        name="basic"
        label={t('forms.basicSalary')}
        hint={t('forms.basicSalaryHint')}
      />
      <AmountField control={control} name="housing" label={t('forms.net.housing')} />
      <AmountField control={control} name="transport" label={t('forms.net.transport')} />
      <AmountField control={control} name="other" label={t('forms.net.other')} isLast />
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
