import { useMemo } from 'react';

import { useStores } from './useStores';

export interface Feedback {
  /** A brief confirmation with a light haptic. */
  showSuccess(message: string): void;
  showError(message: string): void;
  showWriteError(outcome: 'writeFailed' | 'storageFull'): void;
}

export function useFeedback(): Feedback {
  const { services, toast, translator } = useStores();
  return useMemo(() => {
    const { showToast } = toast.getState();
    return {
      showSuccess(message) {
        services.device.playSuccessHaptic();
        showToast({ message, tone: 'success' });
      },
      showError: (message) => showToast({ message, tone: 'error' }),
      showWriteError: (outcome) =>
        showToast({ message: translator.t(`errors.${outcome}`), tone: 'error' }),
    };
  }, [services, toast, translator]);
}
