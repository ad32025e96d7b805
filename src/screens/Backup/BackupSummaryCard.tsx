import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import type { UserData } from '../../domain/backupFile';
import { formatNumber } from '../../domain/formatNumber';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';

interface BackupSummaryCardProps {
  title: string;
  data: UserData;
  caption?: string;
}

const LIST_NAMES = ['calculations', 'reminders'] as const;

export function BackupSummaryCard({ title, data, caption }: BackupSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  return (
    <SummaryCard>
      <Text role="heading" variant="label" weight="regular" color="onSummaryMuted">
        {title}
      </Text>
      <View style={tw.style('gap-x-4 gap-y-1', !isStacked && 'flex-row')}>
        {LIST_NAMES.map((listName) => (
          <View key={listName} accessible style={!isStacked && tw`flex-1`}>
            <Text variant="display" color="onSummary">
              {formatNumber(data[listName].length)}
            </Text>
            <Text variant="label" color="summaryAccent">
              {t(`backup.${listName}`)}
            </Text>
          </View>
        ))}
      </View>
      {caption !== undefined && (
        <Text variant="caption" color="onSummaryMuted" style={tw`mt-2`}>
          {caption}
        </Text>
      )}
    </SummaryCard>
  );
}
