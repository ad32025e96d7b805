import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../domain/bidi';
import type { Calculation } from '../domain/calculation';
import { getCalculationLabel } from '../domain/calculationLabel';
import { useCalculations } from '../hooks/storeSelectors';
import { useFeedback } from '../hooks/useFeedback';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DeleteCalculationSheetProps {
  calculation: Calculation;
  /** Runs on either answer, before the deletion starts. */
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteCalculationSheet({
  calculation,
  onClose,
  onDeleted,
}: DeleteCalculationSheetProps): ReactElement {
  const { t } = useTranslation();
  const deleteCalculation = useCalculations((state) => state.deleteCalculation);
  const { showSuccess, showWriteError } = useFeedback();

  async function confirmDeletion(): Promise<void> {
    onClose();
    const outcome = await deleteCalculation(calculation.id);
    if (outcome === 'deleted') {
      showSuccess(t('saved.deleted'));
      onDeleted?.();
    } else {
      showWriteError(outcome);
    }
  }

  return (
    <ConfirmationSheet
      title={t('saved.deleteTitle')}
      message={t('saved.deleteMessage', {
        label: isolateText(getCalculationLabel(calculation, t)),
      })}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
