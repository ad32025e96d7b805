import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { DiscardConfirmation } from './DiscardConfirmation';

/** Asks before leaving a calculator's form that was edited after its last calculation. */
export function UncalculatedInputGuard(): ReactElement {
  const { subscribe } = useFormContext();
  const { submitCount } = useFormState();
  const [submitCountAtLastEdit, setSubmitCountAtLastEdit] = useState(0);
  // Only while the screen is focused: the blur that follows Calculate can reformat a field.
  useFocusEffect(
    useCallback(
      () =>
        subscribe({
          formState: { values: true },
          callback: () => setSubmitCountAtLastEdit(submitCount),
        }),
      [submitCount, subscribe],
    ),
  );
  return <DiscardConfirmation isEnabled={submitCountAtLastEdit === submitCount} />;
}
