// The benchmark's baseline for launch time: React Navigation tabs and nothing else.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

const Tabs = createBottomTabNavigator();

function BareScreen(): ReactElement {
  return <Text>Bare screen</Text>;
}

function BareApp(): ReactElement {
  return (
    <NavigationContainer>
      <Tabs.Navigator>
        {['Calculate', 'Reminders', 'Saved', 'Settings'].map((name) => (
          <Tabs.Screen key={name} name={name} component={BareScreen} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

registerRootComponent(BareApp);
