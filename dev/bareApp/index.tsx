// The benchmark's baseline: React Navigation tabs, one text field and nothing else.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { useState, type ReactElement } from 'react';
import { Text, TextInput } from 'react-native';

const Tabs = createBottomTabNavigator();

function BareScreen(): ReactElement {
  const [text, setText] = useState('');
  return (
    <>
      <Text>Bare screen</Text>
      <TextInput value={text} onChangeText={setText} />
    </>
  );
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
