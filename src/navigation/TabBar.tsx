import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calculator from 'lucide-react-native/icons/calculator';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../hooks/useTheme';
import type { HomeTabParamList } from './routes';

const TAB_ICONS = { Calculate: Calculator, Reminders: Bell, Saved: Bookmark, Settings };
/** React Native gives the tab role no iOS trait, so VoiceOver would not announce a control. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        tw`flex-row border-t border-border bg-surface px-1`,
        { paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof HomeTabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={tw`flex-1 items-center gap-0.5 pb-1.5 pt-2`}
          >
            <View
              style={tw.style(
                'h-7.5 w-14.5 items-center justify-center overflow-hidden rounded-button',
                isSelected ? 'bg-primaryContainer' : 'bg-surface',
              )}
            >
              <Icon icon={TAB_ICONS[name]} color={color} />
            </View>
            <Text
              variant="tab"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              align="center"
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
