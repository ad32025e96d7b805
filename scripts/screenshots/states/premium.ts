import type { FakeServices } from '../../../dev/createFakeServices';
import { formatStorePrice } from '../../../src/domain/storePrices';
import type { PreviewPage } from '../../browser/previewPage';
import type { ScreenState } from '../screenState';

type ChangeFakes = (fakes: FakeServices) => void;

async function openSettings({ pressControl, t }: PreviewPage): Promise<void> {
  await pressControl(t('tabs.Settings'), 'tab');
}

async function openPrivacyPolicy(app: PreviewPage): Promise<void> {
  await openSettings(app);
  await app.pressControl(app.t('privacy.title'));
}

async function openPaywall(app: PreviewPage): Promise<void> {
  await openSettings(app);
  await app.pressControl(app.t('premium.status.seePlans'));
}

function delayStore({ billing }: FakeServices): void {
  billing.mode = 'slow';
  billing.delayInMilliseconds = 600_000;
}

function getBuyLabel({ t, language }: PreviewPage): string {
  return t('premium.plans.yearly.buy', { price: formatStorePrice('AED 47.99', language) });
}

function getRestoreLabel({ t }: PreviewPage): string {
  return t('premium.restore');
}

/** Opens the Paywall, changes the store once the plans are shown, and presses a button. */
function createRequestState(
  name: string,
  getButtonLabel: (app: PreviewPage) => string,
  changeFakes: ChangeFakes,
): ScreenState {
  return {
    name: `paywall-${name}`,
    scenario: 'free',
    async navigate(app) {
      // The ad follows the launch's store query, which must not see the changed store.
      await app.waitForText('Sample ad');
      await openPaywall(app);
      await app.findControl(getBuyLabel(app));
      await app.changeFakes(changeFakes);
      await app.pressControl(getButtonLabel(app));
    },
  };
}

const PAYWALL_STATES: ScreenState[] = [
  {
    name: 'paywall-loading',
    scenario: 'free',
    configureFakes: delayStore,
    navigate: openPaywall,
  },
  {
    name: 'paywall-plans',
    scenario: 'freeAtLimits',
    async navigate({ pressControl, t }) {
      await pressControl(t('tabs.Reminders'), 'tab');
      await pressControl(t('reminders.add'));
    },
  },
  {
    name: 'paywall-lifetime',
    scenario: 'free',
    async navigate(app) {
      await openPaywall(app);
      await app.pressControl(app.t('premium.plans.lifetime.name'), 'radio');
    },
  },
  createRequestState('buying', getBuyLabel, delayStore),
  createRequestState('pending', getBuyLabel, ({ billing }) => (billing.mode = 'pending')),
  createRequestState('failed', getBuyLabel, ({ billing }) => (billing.mode = 'refuse')),
  createRequestState('restoring', getRestoreLabel, delayStore),
  createRequestState(
    'restored',
    getRestoreLabel,
    ({ billing }) => (billing.ownedPlanId = 'yearly'),
  ),
  createRequestState('nothing-to-restore', getRestoreLabel, () => undefined),
  { name: 'paywall-unavailable', scenario: 'storeUnavailable', navigate: openPaywall },
  {
    name: 'paywall-offline',
    scenario: 'free',
    configureFakes: ({ device }) => device.setOnline(false),
    navigate: openPaywall,
  },
];

const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings-free', scenario: 'free', navigate: openSettings },
  { name: 'settings-subscriber', scenario: 'subscriber', navigate: openSettings },
  { name: 'settings-lifetime', scenario: 'premium', navigate: openSettings },
  { name: 'settings-lapsed', scenario: 'lapsed', navigate: openSettings },
  {
    name: 'settings-unconfirmed',
    scenario: 'subscriber',
    configureFakes: ({ billing, clock }) => {
      billing.mode = 'unavailable';
      clock.setTime(new Date(2027, 0, 20, 12));
    },
    navigate: openSettings,
  },
  {
    name: 'settings-nothing-to-restore',
    scenario: 'free',
    async navigate(app) {
      await openSettings(app);
      await app.pressControl(app.t('premium.status.restore'));
    },
  },
  { name: 'privacy-policy', scenario: 'free', navigate: openPrivacyPolicy },
  {
    name: 'privacy-ad-choices',
    scenario: 'free',
    configureFakes: ({ ads }) => (ads.hasConsentForm = true),
    navigate: openPrivacyPolicy,
  },
];

const AD_STATES: ScreenState[] = [
  {
    name: 'ad-collapsed',
    scenario: 'free',
    configureFakes: ({ ads }) => (ads.shouldFailToLoad = true),
  },
];

export const PREMIUM_STATES: ScreenState[] = [...PAYWALL_STATES, ...SETTINGS_STATES, ...AD_STATES];
