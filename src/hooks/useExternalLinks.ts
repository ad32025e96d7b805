import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

export interface ExternalLinks {
  openUrl(url: string): void;
  openSystemSettings(): void;
}

/** Opens another app, and tells the user when that fails. */
export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation();
  const { device } = useServices();
  const { showError } = useFeedback();
  const showOpenError = (): void => showError(t('errors.openFailed'));
  return {
    openUrl: (url) => void device.openUrl(url).catch(showOpenError),
    openSystemSettings: () => void device.openSystemSettings().catch(showOpenError),
  };
}
