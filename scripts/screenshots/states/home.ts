import type { ScreenState } from '../screenState';

/** The sample job of the scenarios starts on 2020-01-01, so `today` selects its stage. */
export const HOME_STATES: ScreenState[] = [
  { name: 'home-first-use', scenario: 'free' },
  { name: 'home-with-ad', scenario: 'freeAtLimits' },
  { name: 'home-premium', scenario: 'premium' },
  {
    name: 'home-hidden',
    scenario: 'premium',
    navigate: ({ press, t }) => press(t('home.hideAmounts')),
  },
  { name: 'home-not-started', scenario: 'premium', today: '2019-12-10' },
  { name: 'home-under-one-year', scenario: 'premium', today: '2020-08-20' },
  {
    name: 'home-ended',
    scenario: 'premium',
    async navigate({ fill, press, t }) {
      await press(t('calculationTypes.gratuity'));
      await fill(t('forms.endDate'), '31/12/2026');
      await fill(t('forms.unpaidLeaveDays'), '12');
      await press(t('forms.calculate'));
      await press(t('common.back'));
      await press(t('common.back'));
    },
  },
  { name: 'home-capped-extreme', scenario: 'extremeValues' },
  {
    name: 'home-unreadable-record',
    scenario: 'premium',
    configureFakes: ({ storage }) => storage.entries.set('rememberedInputs', '{"schemaVersion"'),
  },
];
