import './setup/deviceModules';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// A native build embeds these values, and expo-constants reads them back.
jest.mock('expo-constants', () => {
  const constantsModule = jest.requireActual('expo-constants');
  const extra = {
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    adBannerUnitIds: { ios: 'ios-unit', android: 'android-unit' },
  };
  return {
    ...constantsModule,
    __esModule: true,
    default: { ...constantsModule.default, expoConfig: { version: '1.0.0', extra } },
  };
});

test('the production entry opens onboarding on a fresh install', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
