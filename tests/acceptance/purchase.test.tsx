import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { queryPaywall, renderPaywall, showGratuityResult } from '../premiumActions';
import { buyLifetimePlan } from '../reminderActions';
import { advanceTime, getTab, pressControl, renderApp, runAction } from '../renderApp';

async function buyInMode(mode, options) {
  const services = await renderPaywall(options);
  services.billing.mode = mode;
  await pressControl(/^Buy/);
  return services;
}

test('acceptance check 9: buying lifetime removes the ads, and Export PDF shares a file with the disclaimer', async () => {
  const { files } = await renderApp();
  expect(screen.getByText('Sample ad')).toBeOnTheScreen();
  await showGratuityResult();

  await pressControl('Export PDF');
  await buyLifetimePlan();

  expect(files.sharedFiles).toEqual([
    {
      fileName: expect.stringMatching(/\.pdf$/),
      content: expect.stringContaining(
        'An unofficial estimate under Federal Decree-Law 33 of 2021. Confirm it with the authorities.',
      ),
    },
  ]);
  await pressControl('Back');
  await pressControl('Back');
  expect(getTab('Calculate')).toBeSelected();
  expect(screen.queryByText('Sample ad')).not.toBeOnTheScreen();
});

describe('buying', () => {
  test('buys the selected plan', async () => {
    const { billing } = await renderPaywall();

    await pressControl(/Monthly/, 'radio');
    await pressControl('Buy for AED 7.99 a month');

    expect(billing.ownedPlanId).toBe('monthly');
  });

  test('a purchase closes the Paywall with one confirmation', async () => {
    const { device } = await buyInMode('normal');

    expect(queryPaywall()).not.toBeOnTheScreen();
    expect(screen.getByText('Premium unlocked')).toBeOnTheScreen();
    expect(device.hapticCount).toBe(1);
  });

  test('a double tap buys once', async () => {
    const { billing } = await renderPaywall();
    const buyButton = screen.getByRole('button', { name: /^Buy/ });

    await runAction(() => {
      fireEvent.press(buyButton);
      fireEvent.press(buyButton);
    });

    expect(billing.purchaseCount).toBe(1);
  });

  test('a slow purchase disables Buy, Restore and the plans', async () => {
    await buyInMode('slow');

    expect(screen.getByRole('button', { name: /^Buy/, busy: true })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /Monthly/ })).toBeDisabled();
  });

  test('a refused purchase shows a message and unlocks nothing', async () => {
    await buyInMode('refuse');

    expect(screen.getByText(/The purchase did not go through/)).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByText('You are on the free plan')).toBeOnTheScreen();
  });

  describe('with large text', () => {
    const window = Dimensions.get('window');
    beforeEach(() => Dimensions.set({ window: { ...window, width: 320, fontScale: 2 } }));
    afterEach(() => runAction(() => Dimensions.set({ window })));

    test('a refused purchase shows a message', async () => {
      await buyInMode('refuse');

      expect(screen.getByText(/The purchase did not go through/)).toBeOnTheScreen();
    });

    test('the message is dismissed after its timeout', async () => {
      await buyInMode('refuse');

      await advanceTime(6_000);

      expect(screen.queryByText(/The purchase did not go through/)).not.toBeOnTheScreen();
    });
  });

  test('a refused purchase can be tried again', async () => {
    const { billing } = await buyInMode('refuse');
    billing.mode = 'normal';

    await pressControl(/^Buy/);

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });

  test('a cancelled purchase shows no error', async () => {
    await buyInMode('cancelled');

    expect(screen.queryByText(/did not go through/)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
  });

  test('a purchase that cannot be cached still unlocks premium', async () => {
    const { storage } = await renderPaywall();
    storage.shouldFailWrites = true;

    await pressControl(/^Buy/);

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });
});

describe('a pending purchase', () => {
  test('is explained, and blocks a second purchase', async () => {
    await buyInMode('pending');

    expect(screen.getByText(/Payment pending/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();
  });

  test('blocks another plan after the Paywall is reopened', async () => {
    const { billing } = await buyInMode('pending');
    billing.mode = 'normal';
    await pressControl('Done');
    await pressControl('See plans');

    await buyLifetimePlan();

    expect(screen.getByText(/Payment pending/)).toBeOnTheScreen();
    expect(billing.ownedPlanId).toBeNull();
  });

  test('closes the Paywall when it completes', async () => {
    const { billing } = await buyInMode('pending');

    await runAction(() => billing.emitOwnershipChange('yearly'));

    expect(queryPaywall()).not.toBeOnTheScreen();
    expect(screen.getByText('Premium unlocked')).toBeOnTheScreen();
  });

  test('unlocks premium when it completes after the Paywall has closed', async () => {
    const { billing } = await buyInMode('pending');
    await pressControl('Done');
    expect(screen.getByText('You are on the free plan')).toBeOnTheScreen();

    await runAction(() => billing.emitOwnershipChange('yearly'));

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });
});

describe('going back', () => {
  test('a purchase followed by its store event pops only the Paywall', async () => {
    const { billing } = await renderApp();
    await showGratuityResult();
    await pressControl('Export PDF');

    await buyLifetimePlan();
    await runAction(() => billing.emitOwnershipChange('lifetime'));

    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
  });

  test('a purchase that completes after Close is confirmed and pops no other screen', async () => {
    const { billing } = await buyInMode('slow');
    await pressControl('Close');
    await pressControl('Privacy policy');

    await advanceTime(billing.delayInMilliseconds);

    expect(screen.getByText('Premium unlocked')).toBeOnTheScreen();
    expect(screen.getByText('Your figures stay on your phone')).toBeOnTheScreen();
  });

  test('a purchase that fails after Close is reported', async () => {
    const { billing } = await buyInMode('slow');
    await pressControl('Close');
    billing.mode = 'refuse';

    await advanceTime(billing.delayInMilliseconds);

    expect(screen.getByText(/The purchase did not go through/)).toBeOnTheScreen();
  });

  describe('with a reminder opened over the Paywall', () => {
    async function completePurchaseUnderReminder() {
      const { billing, scheduler } = await buyInMode('slow', { scenario: 'freeAtLimits' });
      await runAction(() => scheduler.tapNotification('passport'));
      await advanceTime(billing.delayInMilliseconds);
    }

    test('the reminder stays open', async () => {
      await completePurchaseUnderReminder();

      expect(screen.getByText('Edit reminder')).toBeOnTheScreen();
    });

    test('the Paywall closes after the reminder does', async () => {
      await completePurchaseUnderReminder();

      await pressControl('Close');

      expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
    });
  });
});

describe('Restore', () => {
  test('an owned plan closes the Paywall with a confirmation', async () => {
    const { billing } = await renderPaywall();
    billing.ownedPlanId = 'lifetime';

    await pressControl('Restore');

    expect(queryPaywall()).not.toBeOnTheScreen();
    expect(screen.getByText('Premium restored')).toBeOnTheScreen();
  });

  test('an account without purchases has nothing to restore', async () => {
    await renderPaywall();

    await pressControl('Restore');

    expect(screen.getByText('Nothing to restore on this store account.')).toBeOnTheScreen();
  });

  test('a store that gives no answer is reported', async () => {
    const { billing } = await renderPaywall();
    billing.mode = 'unavailable';

    await pressControl('Restore');

    expect(screen.getByText('Store unavailable. Try restoring again later.')).toBeOnTheScreen();
  });
});
