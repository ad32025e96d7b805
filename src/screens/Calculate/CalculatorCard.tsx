import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CALCULATION_APPEARANCES } from '../../constants/calculationAppearances';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';

interface CalculatorCardProps {
  type: 'net' | 'leave';
  onPress: () => void;
}

export function CalculatorCard({ type, onPress }: CalculatorCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  return (
    <Touchable
      onPress={() => onPress()}
      style={tw.style('gap-3 rounded-card bg-surface p-4', !isStacked && 'flex-1')}
    >
      <IconTile {...CALCULATION_APPEARANCES[type]} />
      <View>
        <Text variant="heading">{t(`calculationTypes.${type}`)}</Text>
        <Text variant="caption" color="textMuted">
          {t(`home.${type}Subtitle`)}
        </Text>
      </View>
    </Touchable>
  );
}
