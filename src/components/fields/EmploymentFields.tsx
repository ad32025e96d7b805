import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EmploymentValues } from '../../domain/employmentSchema';
import type { FormDefaults } from '../../hooks/useFormDefaults';
import { useOtherJobReset } from '../../hooks/useOtherJobReset';
import { AmountField } from './AmountField';
import { DateField } from './DateField';
import { DayCountField } from './DayCountField';
import { EndDateShortcuts } from './EndDateShortcuts';

interface EmploymentFieldsProps {
  /** What prefilled the fields. Null when they came from another calculation. */
  defaults: FormDefaults | null;
  /** Shown after the basic salary. */
  allowanceField?: ReactNode;
}

export function EmploymentFields({
  defaults,
  allowanceField,
}: EmploymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<EmploymentValues>();
  useOtherJobReset(defaults);
  return (
    <>
      <AmountField
        form={form}
        name="basicSalary"
        label={t('forms.basicSalary')}
        hint={t('forms.basicSalaryHint')}
      />
      {allowanceField}
      <DateField form={form} name="startDate" label={t('forms.startDate')} />
      <DateField
        form={form}
        name="endDate"
        label={t('forms.endDate')}
        hint={t('forms.endDateHint')}
        describeDate={() => t('forms.lastDay')}
      />
      <EndDateShortcuts />
      <DayCountField
        form={form}
        name="unpaidLeaveDays"
        label={t('forms.unpaidLeaveDays')}
        hint={t('forms.unpaidLeaveDaysHint')}
      />
    </>
  );
}
