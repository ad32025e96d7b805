import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';

/** The Gratuity card's content on first use. The whole card is the button. */
export function GratuityInvitation(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`mt-2 gap-1`}>
      <Text variant="title" color="onSummary">
        {t('home.firstUseTitle')}
      </Text>
      <Text variant="label" weight="regular" color="onSummaryMuted">
        {t('home.firstUseMessage')}
      </Text>
      <View style={tw`mt-3 max-w-full self-start rounded-summary bg-summaryAccent px-4 py-2.5`}>
        <Text variant="label" weight="semibold" color="summaryEnd" align="center">
          {t('home.firstUseAction')}
        </Text>
      </View>
    </View>
  );
}
