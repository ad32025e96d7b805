import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleOff from 'lucide-react-native/icons/circle-off';
import FileText from 'lucide-react-native/icons/file-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';
import type { PremiumFeature } from '../../navigation/routes';

const BENEFITS = [
  { feature: 'reminders', icon: Bell },
  { feature: 'calculations', icon: Bookmark },
  { feature: 'pdf', icon: FileText },
  { feature: 'scan', icon: ScanLine },
  { feature: 'noAds', icon: CircleOff },
] as const;

/** Between the title and heading sizes, so that a headline takes two lines and the plans fit. */
const HEADLINE_SIZE = { fontSize: 24, lineHeight: 32 };

export function BenefitsCard({ leadingFeature }: { leadingFeature: PremiumFeature }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const benefits = [
    ...BENEFITS.filter(({ feature }) => feature === leadingFeature),
    ...BENEFITS.filter(({ feature }) => feature !== leadingFeature),
  ];
  return (
    <SummaryCard>
      <Text variant="caption" color="onSummaryMuted">
        {t('premium.name')}
      </Text>
      <Text role="heading" variant="title" color="onSummary" style={!isStacked && HEADLINE_SIZE}>
        {t(`premium.headlines.${leadingFeature}`)}
      </Text>
      <View role="list" style={tw`mt-2 gap-1.5`}>
        {benefits.map(({ feature, icon }) => (
          <View key={feature} accessible role="listitem" style={tw`flex-row items-center gap-3`}>
            <Icon icon={icon} size={20} color="summaryAccent" />
            <Text
              variant={isStacked ? 'label' : 'body'}
              weight="regular"
              color="onSummary"
              style={tw`flex-1`}
            >
              {t(`premium.benefits.${feature}`)}
            </Text>
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}
