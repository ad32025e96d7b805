import { useState } from 'react';

import type { RememberedInputs } from '../domain/rememberedInputs';
import { useStores } from './useStores';

export interface FormDefaults {
  remembered: RememberedInputs;
  today: string;
  pensionRate: number;
}

/** The stores' values as the form opened. An open form does not follow their later changes. */
export function useFormDefaults(): FormDefaults {
  const { rememberedInputs, clock, settings } = useStores();
  const [defaults] = useState(() => ({
    remembered: rememberedInputs.getState().rememberedInputs,
    today: clock.getState().today,
    pensionRate: settings.getState().settings.pensionRateDefault,
  }));
  return defaults;
}
