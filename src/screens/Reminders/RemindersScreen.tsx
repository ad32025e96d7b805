import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/TabHeader';
import { Screen } from '../../components/Screen';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Reminders')} />}>{null}</Screen>;
}
