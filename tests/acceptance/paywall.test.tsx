import { screen } from '@testing-library/react-native';

import { queryPaywall, renderPaywall } from '../premiumActions';
import { advanceTime, openTab, pressControl, renderApp, runAction } from '../renderApp';

const MONTHLY_PLAN = { id: 'monthly', displayPrice: '$2.00', price: 2 };
const YEARLY_PLAN = { id: 'yearly', displayPrice: '$18.00', price: 18 };
const LIFETIME_PLAN = { id: 'lifetime', displayPrice: '$40.00', price: 40 };

function renderPlans(plans) {
  return renderPaywall({ configure: ({ billing }) => (billing.plans = plans) });
}

describe('plans', () => {
  test('shows the three plans at the store’s prices', async () => {
    await renderPlans([MONTHLY_PLAN, YEARLY_PLAN, LIFETIME_PLAN]);

    expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/\$2\.00/);
    expect(screen.getByRole('radio', { name: /Yearly/ })).toHaveTextContent(/\$18\.00/);
    expect(screen.getByRole('radio', { name: /Lifetime/ })).toHaveTextContent(/\$40\.00/);
  });

  test('preselects the yearly plan', async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { name: /Yearly/ })).toBeChecked();
  });

  test('preselects the first plan when the store has no yearly plan', async () => {
    await renderPlans([LIFETIME_PLAN]);

    expect(screen.getByRole('button', { name: 'Buy for $40.00 once' })).toBeEnabled();
  });

  test('computes the saving from the prices', async () => {
    await renderPlans([MONTHLY_PLAN, YEARLY_PLAN]);

    expect(screen.getByText('Save 25%')).toBeOnTheScreen();
  });

  test.each([
    ['without a monthly plan', [YEARLY_PLAN, LIFETIME_PLAN]],
    ['when a year costs twelve months', [MONTHLY_PLAN, { ...YEARLY_PLAN, price: 24 }]],
  ])('shows no saving %s', async (_, plans) => {
    await renderPlans(plans);

    expect(screen.getByRole('radio', { name: /Yearly/ })).not.toHaveTextContent(/Save/);
  });

  test.each([
    ['Monthly', 'Renews at AED 7.99 a month until you cancel in your store account.'],
    ['Yearly', 'Renews at AED 47.99 a year until you cancel in your store account.'],
    ['Lifetime', 'One payment of AED 99.99 from your store account. Nothing renews.'],
  ])('states the renewal terms of the %s plan', async (planName, expectedText) => {
    await renderPaywall();

    await pressControl(new RegExp(planName), 'radio');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows a price from an Arabic store in Western digits', async () => {
    await renderApp({
      language: 'ar',
      configure: ({ billing }) => (billing.plans = [{ ...YEARLY_PLAN, displayPrice: '٤٧٫٩٩ د.إ' }]),
    });
    await openTab('الإعدادات');

    await pressControl('عرض الباقات');

    expect(screen.getByText('47.99 درهم')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  const renderSlowStore = () =>
    renderPaywall({ configure: ({ billing }) => (billing.mode = 'slow') });

  test('Buy is disabled until the prices arrive', async () => {
    await renderSlowStore();

    expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  test('the plans replace the loading state', async () => {
    const { billing } = await renderSlowStore();

    await advanceTime(billing.delayInMilliseconds);

    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });
});

describe('store unavailable', () => {
  const renderOffline = () => renderPaywall({ configure: ({ device }) => device.setOnline(false) });

  test('a store that gives no answer leaves nothing to buy', async () => {
    await renderPaywall({ scenario: 'storeUnavailable' });

    expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();
  });

  test('Try again loads the plans', async () => {
    const { billing } = await renderPaywall({ scenario: 'storeUnavailable' });
    billing.mode = 'normal';

    await pressControl('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test('returning to the app loads the plans', async () => {
    const { billing, device } = await renderPaywall({ scenario: 'storeUnavailable' });
    billing.mode = 'normal';

    await runAction(device.enterForeground);

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test('offline, it is shown even if the store has cached prices', async () => {
    await renderOffline();

    expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  test('reconnecting loads the plans', async () => {
    const { billing, device } = await renderPaywall({
      scenario: 'storeUnavailable',
      configure: (services) => services.device.setOnline(false),
    });
    billing.mode = 'normal';

    await runAction(() => device.setOnline(true));

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test('a failed reload keeps the plans on screen', async () => {
    const { billing, device } = await renderPaywall();
    billing.mode = 'unavailable';

    await runAction(device.enterForeground);

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});

test.each([
  ['Terms', 'https://example.com/terms'],
  ['Privacy', 'https://example.com/privacy'],
])('the %s link opens %s', async (name, expectedUrl) => {
  const { device } = await renderPaywall();

  await pressControl(name, 'link');

  expect(device.openedUrls).toEqual([expectedUrl]);
});

test('Close returns to the opening screen', async () => {
  await renderPaywall();

  await pressControl('Close');

  expect(queryPaywall()).not.toBeOnTheScreen();
  expect(screen.getByText('You are on the free plan')).toBeOnTheScreen();
});
