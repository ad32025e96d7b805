import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/TabHeader';
import { Screen } from '../../components/Screen';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Saved')} />}>{null}</Screen>;
}
