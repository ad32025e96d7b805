import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorForm } from '../../components/fields/CalculatorForm';
import { DateField } from '../../components/fields/DateField';
import { calculateLeave } from '../../domain/leave';
import { useFormDefaults } from '../../hooks/useFormDefaults';
import { useShowResult } from '../../hooks/useShowResult';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { RootScreenProps } from '../../navigation/routes';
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

export function LeaveFormScreen({ route: { params } }: RootScreenProps<'LeaveForm'>): ReactElement {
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
    <CalculatorForm type="leave" form={form} onCalculate={showLeave}>
      <DateField control={form.control} name="startDate" label={t('forms.startDate')} />
      <DateField control={form.control} name="asOfDate" label={t('forms.asOfDate')} />
      <LeavePeriodQuestion />
      <LeaveDayFields />
    </CalculatorForm>
  );
}
