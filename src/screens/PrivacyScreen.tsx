import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedCard } from '../components/DividedCard';
import { Explanation } from '../components/Explanation';
import { Header } from '../components/Header';
import { ListItem } from '../components/ListItem';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { SummaryCard } from '../components/SummaryCard';
import { Text } from '../components/Text';
import { useAdPrivacyOptions } from '../hooks/useAdPrivacyOptions';
import { useExternalLinks } from '../hooks/useExternalLinks';
import { useServices } from '../hooks/useServices';

const GOOGLE_POLICY_URL = 'https://policies.google.com/technologies/partner-sites';

const SECTIONS = [
  {
    name: 'phone',
    topics: [
      { name: 'storage', icon: Smartphone },
      { name: 'notifications', icon: Bell },
      { name: 'scanning', icon: ScanLine },
      { name: 'files', icon: FileText },
      { name: 'deletion', icon: Trash },
    ],
  },
  {
    name: 'companies',
    topics: [
      { name: 'ads', icon: Megaphone },
      { name: 'tracking', icon: Eye },
      { name: 'purchases', icon: CreditCard },
    ],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { legalUrls } = useServices();
  const { openUrl } = useExternalLinks();
  const adPrivacyOptions = useAdPrivacyOptions();
  const links = [
    { title: t('privacy.googlePolicy'), url: GOOGLE_POLICY_URL },
    { title: t('privacy.onlinePolicy'), url: legalUrls.privacy },
  ];
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <SummaryCard>
        <Text role="heading" variant="heading" color="onSummary">
          {t('privacy.summaryTitle')}
        </Text>
        <Text variant="label" weight="regular" color="onSummaryMuted">
          {t('privacy.summaryMessage')}
        </Text>
      </SummaryCard>
      {adPrivacyOptions.isRequired && (
        <ListItem
          icon={SlidersHorizontal}
          title={t('privacy.adChoices')}
          subtitle={t('privacy.adChoicesHint')}
          onPress={adPrivacyOptions.openForm}
        />
      )}
      {SECTIONS.map((section) => (
        <Section key={section.name} title={t(`privacy.sections.${section.name}`)}>
          <DividedCard>
            {section.topics.map(({ name, icon }) => (
              <Explanation
                key={name}
                icon={icon}
                title={t(`privacy.topics.${name}.title`)}
                message={t(`privacy.topics.${name}.message`)}
              />
            ))}
          </DividedCard>
        </Section>
      ))}
      <Section title={t('privacy.sections.more')}>
        <DividedCard>
          {links.map(({ title, url }) => (
            <ListItem
              key={title}
              role="link"
              icon={ExternalLink}
              tone="neutral"
              title={title}
              onPress={() => openUrl(url)}
            />
          ))}
        </DividedCard>
      </Section>
    </Screen>
  );
}
