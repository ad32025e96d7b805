import type { PreviewPage } from '../../browser/previewPage';
import type { ScreenState } from '../screenState';

async function openTrackingStep({ pressControl, t }: PreviewPage): Promise<void> {
  await pressControl(t('common.continue'));
  await pressControl(t('onboarding.disclaimer.accept'));
}

function createSettingsState(name: string, getRowName: (app: PreviewPage) => string): ScreenState {
  return {
    name: `settings-${name}`,
    scenario: 'free',
    async navigate(app) {
      await app.pressControl(app.t('tabs.Settings'), 'tab');
      await app.pressControl(getRowName(app));
    },
  };
}

export const GENERAL_STATES: ScreenState[] = [
  { name: 'launch-storage-failed', scenario: 'failedReads' },
  {
    name: 'launch-unexpected-error',
    scenario: 'free',
    isErrorExpected: true,
    configureFakes: (fakes) => {
      fakes.ads.Banner = () => {
        throw new Error('Banner failed to render.');
      };
    },
    navigate: ({ waitForText, t }) => waitForText(t('launch.crashTitle')),
  },
  { name: 'onboarding-language', scenario: 'freshInstall' },
  {
    name: 'onboarding-disclaimer',
    scenario: 'freshInstall',
    navigate: ({ pressControl, t }) => pressControl(t('common.continue')),
  },
  {
    name: 'onboarding-tracking-ios',
    scenario: 'freshInstall',
    platform: 'ios',
    navigate: openTrackingStep,
  },
  { name: 'onboarding-tracking-android', scenario: 'freshInstall', navigate: openTrackingStep },
  createSettingsState('language', ({ t }) => t('settings.language')),
  createSettingsState('pension-rate', ({ t }) => t('settings.pensionRate')),
  createSettingsState('tracking-android', ({ t }) => t('settings.tracking')),
  { ...createSettingsState('tracking-ios', ({ t }) => t('settings.tracking')), platform: 'ios' },
  createSettingsState('disclaimer', ({ t }) => t('settings.disclaimer')),
  createSettingsState('sources', ({ t }) => t('settings.sources.title')),
  createSettingsState('delete-confirmation', ({ t }) => t('settings.deleteAll.action')),
];
