import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorForm } from '../../components/fields/CalculatorForm';
import { DateField } from '../../components/fields/DateField';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { calculateLeave } from '../../domain/leave';
import { useFormDefaults } from '../../hooks/useFormDefaults';
import { useShowResult } from '../../hooks/useShowResult';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootScreenProps, RootStackParamList } from '../../navigation/routes';
import { LeaveDayFields } from './LeaveDayFields';
import {
  createLeaveFormSchema,
  toLeaveFormValues,
  toLeaveInputs,
  toRememberedLeave,
  type LeaveFormValues,
} from './leaveFormSchema';
import { LeavePeriodQuestion } from './LeavePeriodQuestion';
import { useLeavePrefill } from './useLeavePrefill';

export function LeaveFormScreen({ route }: RootScreenProps<'LeaveForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen header={<Header title={t('calculationTypes.leave')} />}>
      <LeaveForm params={route.params} />
    </FormScreen>
  );
}

function LeaveForm({ params }: { params: RootStackParamList['LeaveForm'] }): ReactElement {
  const { t } = useTranslation();
  const defaults = useFormDefaults();
  const showResult = useShowResult();
  const form = useValidatedForm(
    createLeaveFormSchema(t),
    toLeaveFormValues(defaults, params?.inputs),
  );
  useLeavePrefill(form, params ? null : defaults);

  function showLeave(values: LeaveFormValues): void {
    const inputs = toLeaveInputs(values);
    showResult({
      estimate: { type: 'leave', inputs, result: calculateLeave(inputs) },
      label: params?.label ?? '',
      inputsToRemember: toRememberedLeave(values),
      reopenedStartDate: params?.inputs.startDate,
    });
  }

  return (
    <CalculatorForm form={form} onCalculate={showLeave}>
      <DateField form={form} name="startDate" label={t('forms.startDate')} />
      <DateField form={form} name="asOfDate" label={t('forms.asOfDate')} />
      <LeavePeriodQuestion />
      <LeaveDayFields />
    </CalculatorForm>
  );
}
