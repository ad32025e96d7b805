import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { isolateLeftToRight } from '../../domain/bidi';
import { formatNumericDate } from '../../domain/formatDate';
import { useTheme } from '../../hooks/useTheme';

const BLANK_DATE = '––/––/––––';

/** Shows the selected date as a card prints it. Screen readers get the same date from its radio. */
export function CardIllustration({ expiryDate }: { expiryDate: string | null }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View aria-hidden>
      <SummaryCard>
        <View style={tw`mb-3 flex-row items-center gap-3`}>
          <View style={tw`h-14 w-12 rounded-xl bg-white/15`} />
          <View style={tw`gap-2.5`}>
            <View style={tw`h-2.5 w-36 rounded-full bg-white/35`} />
            <View style={tw`h-2.5 w-22 rounded-full bg-white/15`} />
          </View>
        </View>
        <View>
          <Text variant="caption" color="onSummaryMuted">
            {t('scanner.expiryDate')}
          </Text>
          <Text variant="title" color="onSummary">
            {isolateLeftToRight(expiryDate === null ? BLANK_DATE : formatNumericDate(expiryDate))}
          </Text>
        </View>
      </SummaryCard>
    </View>
  );
}
