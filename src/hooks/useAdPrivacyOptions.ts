import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

export interface AdPrivacyOptions {
  isRequired: boolean;
  openForm(): void;
}

/** Google requires a way to reopen its consent form in the regions where it shows one. */
export function useAdPrivacyOptions(): AdPrivacyOptions {
  const { t } = useTranslation();
  const { ads } = useServices();
  const { showError } = useFeedback();
  const [isRequired, setIsRequired] = useState(false);

  useEffect(() => {
    ads.isPrivacyOptionsRequired().then(setIsRequired, () => setIsRequired(false));
  }, [ads]);

  return {
    isRequired,
    openForm: () => void ads.showPrivacyOptions().catch(() => showError(t('errors.openFailed'))),
  };
}
