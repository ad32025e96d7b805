import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES } from '../constants/theme';
import { useIsStacked } from '../hooks/useIsStacked';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { primary: Info, warning: TriangleAlert, error: CircleAlert };

interface NoticeProps {
  tone: keyof typeof ICONS;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, title, message, action }: NoticeProps): ReactElement {
  const { tw } = useTheme();
  const isStacked = useIsStacked();
  const { foreground, container } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={tw.style(`gap-3 rounded-card p-4 bg-${container}`, !isStacked && 'flex-row')}
    >
      <Icon icon={ICONS[tone]} size={20} color={foreground} />
      <View style={tw.style('gap-0.5', !isStacked && 'flex-1')}>
        {title !== undefined && (
          <Text variant="label" weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="label" weight="regular" color={foreground}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={tw.style('min-h-12 justify-center', !isStacked && '-mb-3')}
          >
            <Text variant="label" weight="semibold" color={foreground} style={tw`underline`}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
