import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

import { toRememberedEmploymentValues, type EmploymentValues } from '../domain/employmentSchema';
import { readDateOrNull } from '../domain/fieldText';
import { getRememberedForJob } from '../domain/rememberedInputs';
import type { FormDefaults } from './useFormDefaults';

const JOB_DETAIL_NAMES = ['endDate', 'unpaidLeaveDays'] as const;

/**
 * Takes the remembered end date and unpaid days out of the form while its start date is another
 * job's. A field that the user has visited is left alone. Null `defaults` turn the reset off.
 */
export function useOtherJobReset(defaults: FormDefaults | null): void {
  const { subscribe, getFieldState, setValue } = useFormContext<EmploymentValues>();
  useEffect(() => {
    if (!defaults) return undefined;
    const { remembered, today } = defaults;
    return subscribe({
      name: 'startDate',
      exact: true,
      formState: { values: true },
      callback({ values }) {
        const startDate = readDateOrNull(values.startDate);
        if (!startDate) return;
        const job = getRememberedForJob(remembered, startDate);
        const jobValues = toRememberedEmploymentValues(job, today);
        for (const name of JOB_DETAIL_NAMES) {
          if (values[name] === jobValues[name] || getFieldState(name).isTouched) continue;
          setValue(name, jobValues[name], { shouldDirty: true });
        }
      },
    });
  }, [defaults, subscribe, getFieldState, setValue]);
}
