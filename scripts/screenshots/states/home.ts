import type { ScreenState } from '../screenState';

/** The sample job of the scenarios starts on 2020-01-01, so `today` selects its stage. */
export const HOME_STATES: ScreenState[] = [
  { name: 'home-first-use', scenario: 'free' },
  {
    name: 'home-with-ad',
    scenario: 'freeAtLimits',
    navigate: ({ waitForText }) => waitForText('Sample ad'),
  },
  { name: 'home-premium', scenario: 'premium' },
  {
    name: 'home-hidden',
    scenario: 'premium',
    navigate: ({ pressControl, t }) => pressControl(t('home.hideAmounts')),
  },
  { name: 'home-not-started', scenario: 'premium', today: '2019-12-10' },
  { name: 'home-under-one-year', scenario: 'premium', today: '2020-08-20' },
  {
    name: 'home-ended',
    scenario: 'premium',
    async navigate({ fillField, pressControl, t }) {
      await pressControl(t('calculationTypes.gratuity'));
      await fillField(t('forms.endDate'), '31/12/2026');
      await fillField(t('forms.unpaidLeaveDays'), '12');
      await pressControl(t('forms.calculate'));
      await pressControl(t('common.back'));
      await pressControl(t('common.back'));
    },
  },
  { name: 'home-capped-extreme', scenario: 'extremeValues' },
  {
    name: 'home-unreadable-record',
    scenario: 'premium',
    configureFakes: ({ storage }) => storage.entries.set('rememberedInputs', '{"schemaVersion"'),
  },
];
