import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { useSettings } from '../../hooks/storeSelectors';
import { useStores } from '../../hooks/useStores';

export function UnreadableRecordNotice(): ReactElement | null {
  const { t } = useTranslation();
  const areSettingsUnreadable = useSettings((state) => state.isRecordUnreadable);
  const areInputsUnreadable = useStore(
    useStores().rememberedInputs,
    (state) => state.isRecordUnreadable,
  );
  if (!areSettingsUnreadable && !areInputsUnreadable) return null;
  return <Notice tone="warning" message={t('settings.unreadableRecord')} />;
}
