import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export function AmountVisibilityButton({ isHidden }: { isHidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <IconButton
      icon={isHidden ? EyeOff : Eye}
      color="onSummaryMuted"
      label={t(isHidden ? 'home.showAmounts' : 'home.hideAmounts')}
      onPress={() => void updateSettings({ isHomeAmountHidden: !isHidden })}
    />
  );
}
