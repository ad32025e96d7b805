import { useState } from 'react';

import { getInitialPensionRate, type RememberedInputs } from '../domain/rememberedInputs';
import { useStores } from './useStores';

export interface FormDefaults {
  remembered: RememberedInputs;
  today: string;
  pensionRate: number;
}

/** The stores' values as the form opened. An open form does not follow their later changes. */
export function useFormDefaults(): FormDefaults {
  const { rememberedInputs, clock, settings } = useStores();
  const [defaults] = useState(() => {
    const remembered = rememberedInputs.getState().rememberedInputs;
    const { pensionRateDefault } = settings.getState().settings;
    return {
      remembered,
      today: clock.getState().today,
      pensionRate: getInitialPensionRate(remembered, pensionRateDefault),
    };
  });
  return defaults;
}
