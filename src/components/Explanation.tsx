import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsStacked } from '../hooks/useIsStacked';
import { useTheme } from '../hooks/useTheme';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ExplanationProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** A titled paragraph with an icon, as a row of a DividedCard. */
export function Explanation({ icon, title, message }: ExplanationProps): ReactElement {
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  return (
    <View style={tw.style('gap-3 p-4', !isStacked && 'flex-row items-start')}>
      <IconTile icon={icon} />
      <View style={tw.style('gap-0.5', !isStacked && 'flex-1')}>
        <Text role="heading" weight="medium">
          {title}
        </Text>
        <Text variant="label" weight="regular" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}
