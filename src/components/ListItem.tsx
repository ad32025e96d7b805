import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import type { Tone } from '../constants/theme';
import { useIsStacked } from '../hooks/useIsStacked';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListItemProps extends AccessibilityProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** A badge or figure. */
  trailing?: ReactNode;
  /** By default, true for a pressable item without `trailing`. */
  hasChevron?: boolean;
  /** Shown under the row, within the same card and press target. */
  footer?: ReactNode;
  onPress?: () => void;
}

/** A card by itself, or a row of a DividedCard. */
export function ListItem({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  footer,
  onPress,
  hasChevron,
  ...accessibilityProps
}: ListItemProps): ReactElement {
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const style = tw`gap-2.5 rounded-card bg-surface px-4 py-3.5`;
  const tile = <IconTile icon={icon} tone={tone} />;
  const chevron = (hasChevron ?? (onPress !== undefined && !trailing)) && (
    <Icon icon={ChevronRight} size={20} color="textMuted" isDirectional />
  );
  const content = (
    <>
      <View style={tw.style('gap-3', isStacked ? 'items-start' : 'flex-row items-center')}>
        {isStacked ? (
          <View style={tw`flex-row items-center justify-between self-stretch`}>
            {tile}
            {chevron}
          </View>
        ) : (
          tile
        )}
        <View style={isStacked ? tw`self-stretch` : tw`flex-1`}>
          <Text weight="medium">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
        {!isStacked && chevron}
      </View>
      {footer}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style} {...accessibilityProps}>
      {content}
    </View>
  );
}
