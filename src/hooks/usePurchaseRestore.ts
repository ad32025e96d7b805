import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';
import { usePurchases, type PurchaseStatus } from './usePurchases';

interface PurchaseRestore {
  status: PurchaseStatus;
  restorePurchases(): Promise<void>;
}

/** Restores purchases and confirms success with a toast. PurchaseNotice shows other outcomes. */
export function usePurchaseRestore(): PurchaseRestore {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const purchases = usePurchases();

  async function restorePurchases(): Promise<void> {
    if ((await purchases.restorePurchases()) === 'restored') showSuccess(t('premium.restored'));
  }

  return { status: purchases.status, restorePurchases };
}
