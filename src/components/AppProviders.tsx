import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { getDirection } from '../domain/language';
import { getTheme } from '../hooks/getTheme';
import { StoresContext } from '../hooks/useStores';
import { ThemeContext } from '../hooks/useTheme';
import type { Stores } from '../stores/createStores';
import { LanguageProvider } from './LanguageProvider';

interface AppProvidersProps {
  stores: Stores;
  children: ReactNode;
}

export function AppProviders({ stores, children }: AppProvidersProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = getTheme(colorScheme);
  const language = useStore(stores.settings, (state) => state.settings.language);
  return (
    <StoresContext value={stores}>
      <LanguageProvider language={language}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView
            style={[theme.tw`flex-1 bg-background`, { direction: getDirection(language) }]}
          >
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>{children}</KeyboardProvider>
            </SafeAreaProvider>
            <StatusBar style="auto" />
          </GestureHandlerRootView>
        </ThemeContext>
      </LanguageProvider>
    </StoresContext>
  );
}
