import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from './useStores';

export interface Feedback {
  /** A brief confirmation with a light haptic. */
  showSuccess(message: string): void;
  showInformation(message: string): void;
  showError(message: string): void;
  showWriteError(outcome: 'writeFailed' | 'storageFull'): void;
}

export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const { services, toast } = useStores();
  return useMemo(() => {
    const { showToast } = toast.getState();
    return {
      showSuccess(message) {
        services.device.playSuccessHaptic();
        showToast({ message, tone: 'success' });
      },
      showInformation: (message) => showToast({ message, tone: 'information' }),
      showError: (message) => showToast({ message, tone: 'error' }),
      showWriteError: (outcome) => showToast({ message: t(`errors.${outcome}`), tone: 'error' }),
    };
  }, [services, toast, t]);
}
