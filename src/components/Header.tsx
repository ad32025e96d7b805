import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** `close` is for screens that slide up from the bottom. */
  dismissal?: 'back' | 'close';
  trailing?: ReactNode;
}

/** Drawn in JavaScript: the native iOS back chevron does not follow a live language switch. */
export function Header({ title, dismissal = 'back', trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`min-h-14 flex-row items-center px-1.5`}>
      <IconButton
        icon={dismissal === 'back' ? ChevronLeft : X}
        label={t(`common.${dismissal}`)}
        onPress={navigation.goBack}
        isDirectional
      />
      <View style={tw`flex-1 py-1`}>
        {title !== undefined && (
          <Text role="heading" variant="heading">
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
