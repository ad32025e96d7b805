import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';

import { useSettings } from '../hooks/storeSelectors';
import { useDirection } from '../hooks/useDirection';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { useTheme } from '../hooks/useTheme';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { GratuityFormScreen } from '../screens/GratuityForm/GratuityFormScreen';
import { LeaveFormScreen } from '../screens/LeaveForm/LeaveFormScreen';
import { NetSalaryFormScreen } from '../screens/NetSalaryForm/NetSalaryFormScreen';
import { OnboardingDisclaimerScreen } from '../screens/Onboarding/OnboardingDisclaimerScreen';
import { OnboardingLanguageScreen } from '../screens/Onboarding/OnboardingLanguageScreen';
import { OnboardingTrackingScreen } from '../screens/Onboarding/OnboardingTrackingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReminderEditorScreen } from '../screens/ReminderEditor/ReminderEditorScreen';
import { ResultScreen } from '../screens/Result/ResultScreen';
import { ScannerScreen } from '../screens/Scanner/ScannerScreen';
import { SettlementFormScreen } from '../screens/SettlementForm/SettlementFormScreen';
import { SourcesScreen } from '../screens/SourcesScreen';
import { HomeTabs } from './HomeTabs';
import type { RootStackParamList } from './routes';
import { useNotificationTaps } from './useNotificationTaps';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const direction = useDirection();
  const isMotionReduced = useIsMotionReduced();
  const isOnboarded = useSettings(
    ({ settings }) => settings.disclaimerAccepted && settings.onboardingCompleted,
  );
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationTaps(navigationRef, isReady && isOnboarded);

  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="GratuityForm" component={GratuityFormScreen} />
            <Stack.Screen name="NetSalaryForm" component={NetSalaryFormScreen} />
            <Stack.Screen name="LeaveForm" component={LeaveFormScreen} />
            <Stack.Screen name="SettlementForm" component={SettlementFormScreen} />
            {/* On iOS 26 a swipe anywhere goes back, which would compete with dragging the chart. */}
            <Stack.Screen
              name="Result"
              component={ResultScreen}
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <Stack.Screen name="Sources" component={SourcesScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            {/* Cards, not native modals, which would cover toasts and lose the root's direction. */}
            <Stack.Group
              screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
            >
              <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
              <Stack.Screen name="Scanner" component={ScannerScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="OnboardingLanguage" component={OnboardingLanguageScreen} />
            <Stack.Screen name="OnboardingDisclaimer" component={OnboardingDisclaimerScreen} />
            <Stack.Screen name="OnboardingTracking" component={OnboardingTrackingScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
