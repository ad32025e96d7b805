import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalculateScreen } from '../screens/Calculate/CalculateScreen';
import { RemindersScreen } from '../screens/Reminders/RemindersScreen';
import { SavedScreen } from '../screens/Saved/SavedScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import type { HomeTabParamList } from './routes';
import { TabBar } from './TabBar';
import { TabContent } from './TabContent';

const Tabs = createBottomTabNavigator<HomeTabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ route, children }) => (
        <TabContent routeKey={route.key}>{children}</TabContent>
      )}
    >
      <Tabs.Screen name="Calculate" component={CalculateScreen} />
      <Tabs.Screen name="Reminders" component={RemindersScreen} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
