import { screen } from '@testing-library/react-native';

import { queryPaywall, renderSettings, showGratuityResult } from '../premiumActions';
import { openTab, pressControl, renderApp, restartApp, runAction } from '../renderApp';

const END_OF_DAY_7 = new Date(2027, 0, 17, 12);
const DAY_8 = new Date(2027, 0, 18, 12);
const UNCONFIRMED_TITLE = 'We need to confirm your Premium';

/** Launches as a subscriber who was last confirmed on 10 January, then again at `time`, offline. */
async function relaunchOfflineAt(time) {
  const services = await renderApp({ scenario: 'subscriber' });
  services.device.setOnline(false);
  services.billing.mode = 'unavailable';
  services.clock.setTime(time);
  await restartApp(services);
  await openTab('Settings');
  return services;
}

describe('status in Settings', () => {
  test('a free user is offered the plans', async () => {
    await renderSettings();

    expect(screen.getByText('You are on the free plan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });

  test('a subscriber sees the plan and the end of its period', async () => {
    await renderSettings({ scenario: 'subscriber' });

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
    expect(screen.getByText('The current period ends on 10 January 2028.')).toBeOnTheScreen();
  });

  test.each([
    ['no end date', null],
    ['a past end date', '2027-01-05T08:00:00.000Z'],
  ])('a subscription with %s is active and shows no date', async (_, expiresAt) => {
    await renderSettings({
      configure({ billing }) {
        billing.getEntitlement = async () => ({ isPremium: true, plan: 'monthly', expiresAt });
      },
    });

    expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
    expect(screen.getByText('Change or cancel it in your store account.')).toBeOnTheScreen();
  });

  test('a subscriber is not offered the plans', async () => {
    await renderSettings({ scenario: 'subscriber' });

    expect(screen.queryByRole('button', { name: 'See plans' })).not.toBeOnTheScreen();
  });

  test('Manage subscription opens the store', async () => {
    const { billing } = await renderSettings({ scenario: 'subscriber' });

    await pressControl('Manage subscription');

    expect(billing.managementOpenCount).toBe(1);
  });

  test('a store that does not open for Manage subscription is reported', async () => {
    const { billing } = await renderSettings({ scenario: 'subscriber' });
    jest.spyOn(billing, 'openSubscriptionManagement').mockRejectedValue(new Error('No store'));

    await pressControl('Manage subscription');

    expect(screen.getByText('Your phone could not open this.')).toBeOnTheScreen();
  });

  test('a lifetime owner has nothing to buy or manage', async () => {
    await renderSettings({ scenario: 'premium' });

    expect(screen.getByText('Lifetime')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /See plans|Manage/ })).not.toBeOnTheScreen();
  });

  test('a lapsed user is told so and offered the plans', async () => {
    await renderSettings({ scenario: 'lapsed' });

    expect(screen.getByText('Your Premium has ended')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  test('unlocks an owned plan', async () => {
    const { billing } = await renderSettings();
    billing.ownedPlanId = 'monthly';

    await pressControl('Restore purchases');

    expect(screen.getByText('Monthly plan')).toBeOnTheScreen();
    expect(screen.getByText('Premium restored')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderSettings();

    await pressControl('Restore purchases');

    expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
  });

  test('its notice is cleared by a later purchase', async () => {
    await renderSettings();
    await pressControl('Restore purchases');

    await pressControl('See plans');
    await pressControl(/^Buy/);

    expect(screen.queryByText(/Nothing to restore/)).not.toBeOnTheScreen();
  });

  test('keeps a paying user premium when the store gives no answer', async () => {
    const { billing } = await renderSettings({ scenario: 'subscriber' });
    billing.mode = 'unavailable';

    await pressControl('Restore purchases');

    expect(screen.getByText(/Store unavailable/)).toBeOnTheScreen();
    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });
});

describe('without an answer from the store', () => {
  test('a failed query leaves a paying user premium', async () => {
    const { billing, device } = await renderSettings({ scenario: 'subscriber' });
    billing.mode = 'unavailable';

    await runAction(device.enterForeground);

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });

  test('premium holds on day 7', async () => {
    await relaunchOfflineAt(END_OF_DAY_7);

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });

  test('on day 8 Settings asks to confirm premium and offers no second plan', async () => {
    await relaunchOfflineAt(DAY_8);

    expect(screen.getByText(UNCONFIRMED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See plans' })).not.toBeOnTheScreen();
  });

  test('on day 8 the free limits apply', async () => {
    await relaunchOfflineAt(DAY_8);
    await openTab('Reminders');

    await pressControl('Add reminder');

    expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
  });

  test('reconnecting after day 8 brings premium back', async () => {
    const { billing, device } = await relaunchOfflineAt(DAY_8);
    billing.mode = 'normal';

    await runAction(() => device.setOnline(true));

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });

  test('a clock set back by two days does not extend premium', async () => {
    await relaunchOfflineAt(new Date(2027, 0, 8, 12));

    expect(screen.getByText(UNCONFIRMED_TITLE)).toBeOnTheScreen();
  });
});

describe('a refund', () => {
  test('ends premium while the app is open', async () => {
    const { billing } = await renderSettings({ scenario: 'premium' });

    await runAction(() => billing.emitOwnershipChange(null));

    expect(screen.getByText('Your Premium has ended')).toBeOnTheScreen();
  });

  test('sends Export PDF to the Paywall', async () => {
    const { billing, files } = await renderApp({ scenario: 'premium' });
    await showGratuityResult();
    await runAction(() => billing.emitOwnershipChange(null));

    await pressControl('Export PDF');

    expect(queryPaywall()).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });
});

describe('after a lapse', () => {
  async function openLapsedItem(tabName, itemName) {
    await renderApp({ scenario: 'lapsed' });
    await openTab(tabName);
    await pressControl(itemName);
  }

  test('a calculation beyond the free limit is readable', async () => {
    await openLapsedItem('Saved', /New offer/);

    expect(screen.getByText('Estimated net salary a month')).toBeOnTheScreen();
  });

  test('a calculation can be deleted', async () => {
    await openLapsedItem('Saved', /New offer/);

    await pressControl('Delete calculation');
    await pressControl('Delete');

    expect(screen.getByText(/Current job/)).toBeOnTheScreen();
    expect(screen.queryByText(/New offer/)).not.toBeOnTheScreen();
  });

  test('a reminder can be deleted', async () => {
    await openLapsedItem('Reminders', /Passport/);

    await pressControl('Delete reminder');
    await pressControl('Delete');

    expect(screen.getByRole('button', { name: /Salary day/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Passport/ })).not.toBeOnTheScreen();
  });

  test('a new calculation opens the Paywall', async () => {
    await renderApp({ scenario: 'lapsed' });
    await showGratuityResult();

    await pressControl('Save');

    expect(queryPaywall()).toBeOnTheScreen();
  });
});
