import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverageFootnote } from '../components/CoverageFootnote';
import { DisclaimerCard } from '../components/DisclaimerCard';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.disclaimer')} />}>
      <DisclaimerCard />
      <CoverageFootnote title={t('coverage.gratuityTitle')} />
    </Screen>
  );
}
