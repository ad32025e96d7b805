import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { LeadingIcon } from './LeadingIcon';
import { Text } from './Text';

interface FootnoteProps {
  icon?: LucideIcon;
  title?: string;
  message: string;
}

export function Footnote({ icon = Info, title, message }: FootnoteProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-start gap-2`}>
      <LeadingIcon icon={icon} color="textMuted" />
      <View style={tw`flex-1`}>
        {title !== undefined && (
          <Text variant="caption" weight="medium">
            {title}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}
