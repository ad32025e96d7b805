import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

/** A round icon on the top end corner of an illustration. */
export function IllustrationBadge({ icon }: { icon: LucideIcon }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw`absolute end-0 top-2 h-11 w-11 items-center justify-center rounded-full bg-warningContainer`}
    >
      <Icon icon={icon} color="warning" />
    </View>
  );
}
