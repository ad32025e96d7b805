import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsStacked } from '../hooks/useIsStacked';
import { useTheme } from '../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioCardProps {
  title: string;
  description?: string;
  /** An amount or price, shown opposite the title. */
  value?: string;
  badge?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RadioCard({
  title,
  description,
  value,
  badge,
  isSelected,
  isDisabled,
  onPress,
}: RadioCardProps): ReactElement {
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw.style(
        'min-h-14.5 flex-row items-center gap-3 rounded-card border-2 bg-surface px-3.5 py-2.5',
        isSelected ? 'border-primary' : 'border-surface',
      )}
    >
      <View
        style={tw.style(
          'h-5.5 w-5.5 rounded-full',
          isSelected ? 'border-[7px] border-primary' : 'border-[1.5px] border-inputBorder',
        )}
      />
      <View style={tw.style('flex-1', isStacked ? 'gap-1' : 'flex-row items-center gap-3')}>
        <View style={!isStacked && tw`flex-1`}>
          <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
            <Text weight="medium" style={tw`shrink`}>
              {title}
            </Text>
            {badge}
          </View>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && <Text weight="medium">{value}</Text>}
      </View>
    </Touchable>
  );
}
