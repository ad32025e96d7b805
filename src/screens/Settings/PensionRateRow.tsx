import Percent from 'lucide-react-native/icons/percent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components/ListItem';
import { isolateLeftToRight } from '../../domain/bidi';
import { formatNumber } from '../../domain/formatNumber';
import { useSettings } from '../../hooks/storeSelectors';
import { PensionRateSheet } from './PensionRateSheet';

export function PensionRateRow(): ReactElement {
  const { t } = useTranslation();
  const rate = useSettings((state) => state.settings.pensionRateDefault);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListItem
        icon={Percent}
        title={t('settings.pensionRate')}
        subtitle={isolateLeftToRight(`${formatNumber(rate)}%`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PensionRateSheet rate={rate} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
