import { screen } from '@testing-library/react-native';

import { createFakeAds } from '../../dev/ads.fake';
import { advanceTime, getTab, pressControl, renderApp } from '../renderApp';

function BrokenBanner() {
  throw new Error('BrokenBanner failed to render.');
}

async function renderCrashingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await renderApp({ configure: ({ ads }) => (ads.Banner = BrokenBanner) });
  await advanceTime(0);
  return services;
}

test('the splash screen stays until storage has answered', async () => {
  const { device } = await renderApp({
    configure: ({ storage }) => (storage.getAllKeys = () => new Promise(() => undefined)),
  });

  expect(device.isSplashScreenVisible).toBe(true);
});

test('the splash screen is hidden once Home is ready', async () => {
  const { device } = await renderApp();

  expect(device.isSplashScreenVisible).toBe(false);
});

test('an unexpected error shows a message instead of closing the app', async () => {
  await renderCrashingApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Restart returns to Home after an unexpected error', async () => {
  const { ads } = await renderCrashingApp();
  ads.Banner = createFakeAds().Banner;

  await pressControl('Restart');

  expect(getTab('Calculate')).toBeSelected();
});
