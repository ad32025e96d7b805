import { useMemo } from 'react';

import type { UserData } from '../../domain/backupFile';
import { useCalculations, useRememberedInputs, useReminders } from '../../hooks/storeSelectors';

export function useUserData(): UserData {
  const calculations = useCalculations((state) => state.calculations);
  const reminders = useReminders((state) => state.reminders);
  const rememberedInputs = useRememberedInputs();
  return useMemo(
    () => ({ calculations, reminders, rememberedInputs }),
    [calculations, reminders, rememberedInputs],
  );
}
