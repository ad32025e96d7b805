import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Calculation, EmployerAmounts } from '../../domain/calculation';
import { useCalculations } from '../../hooks/storeSelectors';
import { useFeedback } from '../../hooks/useFeedback';
import { useReturnAmountsToForm } from './useReturnAmountsToForm';

interface ResultCalculation {
  calculation: Calculation;
  isSaved: boolean;
  /** Shows a failed write to the user, and resolves to whether the amounts took effect. */
  updateEmployerAmounts(employerAmounts: EmployerAmounts): Promise<boolean>;
}

/** The stored record once there is one. Until then, `opened` with the user's changes. */
export function useResultCalculation(opened: Calculation): ResultCalculation {
  const { t } = useTranslation();
  const { showSuccess, showWriteError } = useFeedback();
  const returnAmountsToForm = useReturnAmountsToForm();
  const saveCalculation = useCalculations((state) => state.saveCalculation);
  const stored = useCalculations(({ calculations }) =>
    calculations.find(({ id }) => id === opened.id),
  );
  const [unsavedAmounts, setUnsavedAmounts] = useState(opened.employerAmounts);
  const calculation = useMemo(
    () => stored ?? { ...opened, employerAmounts: unsavedAmounts },
    [stored, opened, unsavedAmounts],
  );

  async function storeEmployerAmounts(employerAmounts: EmployerAmounts): Promise<boolean> {
    if (!stored) {
      setUnsavedAmounts(employerAmounts);
      return true;
    }
    const outcome = await saveCalculation({ ...stored, employerAmounts });
    if (outcome === 'saved') showSuccess(t('results.comparison.updated'));
    // Replacing a stored record never reaches the free limit.
    else if (outcome !== 'limitReached') showWriteError(outcome);
    return outcome === 'saved';
  }

  async function updateEmployerAmounts(employerAmounts: EmployerAmounts): Promise<boolean> {
    const isApplied = await storeEmployerAmounts(employerAmounts);
    if (isApplied) returnAmountsToForm({ ...calculation, employerAmounts });
    return isApplied;
  }

  return { calculation, isSaved: stored !== undefined, updateEmployerAmounts };
}
