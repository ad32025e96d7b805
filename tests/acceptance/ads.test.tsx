import { screen } from '@testing-library/react-native';

import { seedSettings } from '../../dev/seedRecords';
import { advanceTime, openTab, pressControl, renderApp, runAction } from '../renderApp';

function queryBanner() {
  return screen.queryByText('Sample ad');
}

describe('who sees the banner', () => {
  test('a free user sees it on the Calculate tab', async () => {
    await renderApp();

    expect(queryBanner()).toBeOnTheScreen();
  });

  test.each(['Reminders', 'Saved', 'Settings'])('the %s tab has none', async (tabName) => {
    await renderApp();

    await openTab(tabName);

    expect(queryBanner()).not.toBeOnTheScreen();
  });

  test('it returns when premium ends', async () => {
    const { billing } = await renderApp({ scenario: 'premium' });

    await runAction(() => billing.emitOwnershipChange(null));

    expect(queryBanner()).toBeOnTheScreen();
  });
});

describe('starting the SDK', () => {
  test('waits until onboarding has finished', async () => {
    const { ads } = await renderApp({
      scenario: 'freshInstall',
      configure: ({ tracking }) => (tracking.hasSystemPrompt = false),
    });
    await pressControl('Continue');
    await pressControl('Accept');
    expect(ads.initializeCount).toBe(0);

    await pressControl('Allow tracking');

    expect(ads.initializeCount).toBe(1);
  });

  test('waits for the store query', async () => {
    const { ads, billing } = await renderApp({
      configure: (services) => (services.billing.mode = 'slow'),
    });
    expect(ads.initializeCount).toBe(0);

    await advanceTime(billing.delayInMilliseconds);

    expect(ads.initializeCount).toBe(1);
  });

  test('never happens for a premium user', async () => {
    const { ads, device } = await renderApp({ scenario: 'premium' });

    await runAction(device.enterForeground);

    expect(ads.initializeCount).toBe(0);
  });

  test('never happens for a paying user with no cached entitlement', async () => {
    const { ads, billing } = await renderApp({
      configure(services) {
        services.billing.ownedPlanId = 'lifetime';
        services.billing.mode = 'slow';
      },
    });

    await advanceTime(billing.delayInMilliseconds);

    expect(ads.initializeCount).toBe(0);
  });
});

describe('when the SDK cannot start', () => {
  const renderWithoutAds = () => renderApp({ configure: ({ ads }) => (ads.canRequestAds = false) });

  test('no ad is requested', async () => {
    const { ads } = await renderWithoutAds();

    expect(ads.requests).toEqual([]);
  });

  test('it is tried again on return to the foreground', async () => {
    const { ads, device } = await renderWithoutAds();
    ads.canRequestAds = true;

    await runAction(device.enterForeground);

    expect(queryBanner()).toBeOnTheScreen();
  });

  test('it is tried again on reconnecting', async () => {
    const { ads, device } = await renderWithoutAds();
    await runAction(() => device.setOnline(false));
    ads.canRequestAds = true;

    await runAction(() => device.setOnline(true));

    expect(queryBanner()).toBeOnTheScreen();
  });
});

describe('personalisation', () => {
  test.each([
    ['unknown', false],
    ['denied', false],
    ['granted', true],
  ])('tracking status %s sets isPersonalized to %s', async (trackingStatus, isPersonalized) => {
    const { ads } = await renderApp({
      configure: (services) => seedSettings(services, { trackingStatus }),
    });

    expect(ads.requests).toEqual([{ isPersonalized }]);
  });

  test('withdrawing consent reloads the banner without it', async () => {
    const { ads, device, tracking } = await renderApp({
      configure(services) {
        services.tracking.hasSystemPrompt = true;
        seedSettings(services, { trackingStatus: 'granted' });
      },
    });
    tracking.permission.status = 'denied';

    await runAction(device.enterForeground);

    expect(ads.requests).toEqual([{ isPersonalized: true }, { isPersonalized: false }]);
  });
});

describe('a failed load', () => {
  const renderFailingAd = () =>
    renderApp({ configure: ({ ads }) => (ads.shouldFailToLoad = true) });

  test('collapses the slot after one request', async () => {
    const { ads } = await renderFailingAd();

    expect(queryBanner()).not.toBeOnTheScreen();
    expect(ads.requests).toHaveLength(1);
  });

  test('is tried again on return to the foreground', async () => {
    const { ads, device } = await renderFailingAd();
    ads.shouldFailToLoad = false;

    await runAction(device.enterForeground);

    expect(queryBanner()).toBeOnTheScreen();
  });
});
