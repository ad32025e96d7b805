import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { FormDefaults } from '../../hooks/useFormDefaults';
import type { LeaveFormValues } from './leaveFormSchema';
import { readServiceDates } from './leavePeriod';
import { getAsOfDatePrefill, getUnpaidDaysPrefill } from './leavePrefill';

const PREFILLS = [
  ['asOfDate', getAsOfDatePrefill],
  ['unpaidLeaveDays', getUnpaidDaysPrefill],
] as const;

/**
 * Keeps the prefilled fields in step with the start date and the period. Text that the user has
 * changed is left alone. Null `defaults` turn the prefill off.
 */
export function useLeavePrefill(
  {
    subscribe,
    getValues,
    setValue,
  }: Pick<UseFormReturn<LeaveFormValues>, 'subscribe' | 'getValues' | 'setValue'>,
  defaults: FormDefaults | null,
): void {
  useEffect(() => {
    if (!defaults) return undefined;
    const prefilledTexts = { ...getValues() };
    return subscribe({
      formState: { values: true },
      callback() {
        if (!readServiceDates(getValues())) return;
        for (const [name, getPrefill] of PREFILLS) {
          const text = getPrefill(defaults, getValues());
          if (text === prefilledTexts[name]) continue;
          const isEdited = getValues(name) !== prefilledTexts[name];
          prefilledTexts[name] = text;
          if (!isEdited) setValue(name, text, { shouldDirty: true });
        }
      },
    });
  }, [defaults, subscribe, getValues, setValue]);
}
