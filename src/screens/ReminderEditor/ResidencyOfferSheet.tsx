import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import type { ResidencyOffer } from '../../domain/familyDocuments';
import { formatLongDate } from '../../domain/formatDate';
import { useLanguage } from '../../hooks/useLanguage';

interface ResidencyOfferSheetProps {
  offer: ResidencyOffer;
  onAccept: () => void;
  onDecline: () => void;
}

export function ResidencyOfferSheet({
  offer,
  onAccept,
  onDecline,
}: ResidencyOfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const outdatedDate = offer.outdatedReminder?.dueDate;
  const action = outdatedDate ? 'update' : 'add';
  const sentences = [
    t('reminders.residencyOffer.message', { date: formatLongDate(offer.dueDate, language) }),
    outdatedDate &&
      t('reminders.residencyOffer.currentDate', { date: formatLongDate(outdatedDate, language) }),
  ];
  return (
    <ConfirmationSheet
      title={t(`reminders.residencyOffer.${action}Title`)}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t(`reminders.residencyOffer.${action}`)}
      confirmVariant="primary"
      cancelLabel={t('reminders.residencyOffer.decline')}
      onConfirm={onAccept}
      onCancel={onDecline}
    />
  );
}
