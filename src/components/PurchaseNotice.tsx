import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { PurchaseStatus } from '../hooks/usePurchases';
import { Notice } from './Notice';

const TONES = {
  pending: 'warning',
  failed: 'error',
  nothingToRestore: 'primary',
  unavailable: 'error',
} as const;

function hasNotice(status: PurchaseStatus): status is keyof typeof TONES {
  return status in TONES;
}

/** Explains a purchase or restore that did not unlock premium. A cancellation has no notice. */
export function PurchaseNotice({ status }: { status: PurchaseStatus }): ReactElement | null {
  const { t } = useTranslation();
  const notice = hasNotice(status)
    ? { tone: TONES[status], message: t(`premium.notices.${status}`) }
    : null;
  useAnnouncement(notice?.message);
  return notice && <Notice {...notice} />;
}
