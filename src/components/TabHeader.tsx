import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-17 flex-row items-center gap-3 px-5 py-2`}>
      {leading}
      <Text role="heading" variant="title" style={tw`flex-1`}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}
