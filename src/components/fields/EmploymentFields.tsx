import { useCallback, type ReactElement, type ReactNode } from 'react';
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
  const { control } = useFormContext<EmploymentValues>();
  const describeEndDate = useCallback(() => t('forms.lastDay'), [t]);
  useOtherJobReset(defaults);
  return (
    <>
      <AmountField
        control={control}
        name="basicSalary"
        label={t('forms.basicSalary')}
        hint={t('forms.basicSalaryHint')}
      />
      {allowanceField}
      <DateField control={control} name="startDate" label={t('forms.startDate')} />
      <DateField
        control={control}
        name="endDate"
        label={t('forms.endDate')}
        hint={t('forms.endDateHint')}
        describeDate={describeEndDate}
      />
      <EndDateShortcuts />
      <DayCountField
        control={control}
        name="unpaidLeaveDays"
        label={t('forms.unpaidLeaveDays')}
        hint={t('forms.unpaidLeaveDaysHint')}
      />
    </>
  );
}
