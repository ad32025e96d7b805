import Coins from 'lucide-react-native/icons/coins';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedCard } from '../components/DividedCard';
import { Explanation } from '../components/Explanation';
import { Header } from '../components/Header';
import { ListItem } from '../components/ListItem';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import {
  IDENTITY_AUTHORITY_URL,
  LABOUR_MINISTRY_URL,
  PENSION_AUTHORITY_URL,
} from '../constants/labourLaw';
import { useExternalLinks } from '../hooks/useExternalLinks';

const LAWS = [
  { name: 'labourLaw', icon: Scale },
  { name: 'cabinetResolution', icon: FileText },
  { name: 'pensionLaws', icon: Coins },
] as const;

const AUTHORITIES = [
  { name: 'labourMinistry', url: LABOUR_MINISTRY_URL },
  { name: 'pensionAuthority', url: PENSION_AUTHORITY_URL },
  { name: 'identityAuthority', url: IDENTITY_AUTHORITY_URL },
] as const;

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useExternalLinks();
  return (
    <Screen header={<Header title={t('settings.sources.title')} />}>
      <Text color="textMuted">{t('settings.sources.introduction')}</Text>
      <DividedCard>
        {LAWS.map(({ name, icon }) => (
          <Explanation
            key={name}
            icon={icon}
            title={t(`settings.sources.${name}Title`)}
            message={t(`settings.sources.${name}Message`)}
          />
        ))}
      </DividedCard>
      <Section title={t('settings.sources.authorities')}>
        <DividedCard>
          {AUTHORITIES.map(({ name, url }) => (
            <ListItem
              key={name}
              role="link"
              icon={ExternalLink}
              tone="neutral"
              title={t(`settings.sources.${name}`)}
              subtitle={url.replace('https://', '')}
              onPress={() => openUrl(url)}
            />
          ))}
        </DividedCard>
      </Section>
    </Screen>
  );
}
