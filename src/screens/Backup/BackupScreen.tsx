import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<Header title={t('appName')} />}>{null}</Screen>;
}
