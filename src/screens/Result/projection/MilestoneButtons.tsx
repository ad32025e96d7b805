import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatShortDate } from '../../../domain/formatDate';
import type { GratuityMilestones } from '../../../domain/gratuityProjection';
import { useDirection } from '../../../hooks/useDirection';
import { useIsStacked } from '../../../hooks/useIsStacked';
import { useLanguage } from '../../../hooks/useLanguage';
import { useTheme } from '../../../hooks/useTheme';

const MILESTONE_NAMES = ['oneYearDate', 'fiveYearDate', 'capDate'] as const;

interface MilestoneButtonsProps {
  milestones: GratuityMilestones;
  onSelectDate: (date: string) => void;
}

export const MilestoneButtons = memo(function MilestoneButtons({
  milestones,
  onSelectDate,
}: MilestoneButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const language = useLanguage();
  const isStacked = useIsStacked();
  // The milestones follow the chart, which runs left to right in both languages.
  const rowClass = useDirection() === 'rtl' ? 'flex-row-reverse' : 'flex-row';
  return (
    <View
      style={tw.style(
        'gap-2 border-t border-border pt-2',
        !isStacked && `justify-between ${rowClass}`,
      )}
    >
      {MILESTONE_NAMES.map((name) => (
        <Touchable
          key={name}
          onPress={() => onSelectDate(milestones[name])}
          style={tw`min-h-12 shrink justify-center`}
        >
          <View style={tw`flex-row items-center gap-1.5`}>
            <View style={tw`h-2.5 w-2.5 rounded-full border-2 border-primary`} />
            <Text variant="caption" weight="medium" style={tw`shrink`}>
              {t(`projection.milestones.${name}`)}
            </Text>
          </View>
          <Text variant="caption" color="textMuted">
            {formatShortDate(milestones[name], language)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});
