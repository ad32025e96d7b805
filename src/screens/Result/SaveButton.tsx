import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import type { Calculation } from '../../domain/calculation';
import { getCalculationLabel } from '../../domain/calculationLabel';
import { normalizeName } from '../../domain/fieldText';
import { useCalculations } from '../../hooks/storeSelectors';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenPaywall } from '../../hooks/useOpenPaywall';
import { useServices } from '../../hooks/useServices';
import { LabelSheet } from './LabelSheet';

interface SaveButtonProps extends Pick<ButtonProps, 'style'> {
  calculation: Calculation;
  isSaved: boolean;
}

export function SaveButton({ calculation, isSaved, style }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { showSuccess, showWriteError } = useFeedback();
  const openPaywall = useOpenPaywall();
  const saveCalculation = useCalculations((state) => state.saveCalculation);
  const findReachedLimit = useCalculations((state) => state.findReachedLimit);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Held here, so that the typed label survives a closed sheet.
  const [labelText, setLabelText] = useState(() => getCalculationLabel(calculation, t));
  // The other types' forms have a label field.
  const shouldAskForLabel = calculation.type === 'net' || calculation.type === 'leave';

  async function saveWithLabel(label: string): Promise<void> {
    const createdAt = clock.getCurrentTime().toISOString();
    const outcome = await saveCalculation({ ...calculation, label, createdAt });
    if (outcome === 'saved') {
      setIsSheetOpen(false);
      showSuccess(t('results.savedConfirmation'));
    } else if (outcome === 'limitReached') {
      setIsSheetOpen(false);
      openPaywall('calculations', () => saveWithLabel(label));
    } else {
      showWriteError(outcome);
    }
  }

  function submitLabel(text: string): Promise<void> {
    setLabelText(text);
    const label = normalizeName(text);
    const defaultLabel = getCalculationLabel({ ...calculation, label: '' }, t);
    return saveWithLabel(label === defaultLabel ? '' : label);
  }

  function closeSheet(text: string): void {
    setLabelText(text);
    setIsSheetOpen(false);
  }

  function requestSave(): void {
    if (!shouldAskForLabel) {
      void saveWithLabel(calculation.label);
    } else if (findReachedLimit() === 'limitReached') {
      openPaywall('calculations', () => setIsSheetOpen(true));
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Button
        label={t(isSaved ? 'results.saved' : 'common.save')}
        icon={isSaved ? Check : Bookmark}
        isDisabled={isSaved}
        onPress={requestSave}
        style={style}
      />
      {isSheetOpen && (
        <LabelSheet initialText={labelText} onSubmit={submitLabel} onClose={closeSheet} />
      )}
    </>
  );
}
