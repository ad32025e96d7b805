import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`mt-2 gap-2`}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      {children}
    </View>
  );
}
