import { screen } from '@testing-library/react-native';

import { showGratuityResult } from '../premiumActions';
import { buyLifetimePlan } from '../reminderActions';
import { openTab, pressControl, renderApp, runAction } from '../renderApp';

async function openFromSave() {
  await showGratuityResult('Second job');
  await pressControl('Save');
}

async function openFromExport() {
  await showGratuityResult();
  await pressControl('Export PDF');
}

async function openFromAddReminder() {
  await openTab('Reminders');
  await pressControl('Add reminder');
}

async function openFromSettings() {
  await openTab('Settings');
  await pressControl('See plans');
}

function renderAtLimits() {
  return renderApp({ scenario: 'freeAtLimits' });
}

test.each([
  ['Save', openFromSave, 'Save every estimate and come back to it', 'Unlimited saved calculations'],
  ['Export PDF', openFromExport, 'Take a clear PDF of your figures to HR', 'PDF export'],
  [
    'Add reminder',
    openFromAddReminder,
    'Keep every renewal for the whole family',
    'Unlimited reminders',
  ],
  ['Settings', openFromSettings, 'Everything unlocked, with no ads', 'No ads'],
])('from %s, the Paywall leads with that feature', async (_, openPaywall, headline, benefit) => {
  await renderAtLimits();

  await openPaywall();

  expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(benefit);
});

describe('the blocked action', () => {
  test('Save stores the calculation with its label after a purchase', async () => {
    await renderAtLimits();
    await openFromSave();

    await buyLifetimePlan();

    await pressControl('Back');
    await pressControl('Back');
    await openTab('Saved');
    expect(screen.getByRole('button', { name: /Second job/ })).toHaveTextContent(/21,019\.18/);
  });

  test('Add reminder opens the editor after a purchase', async () => {
    await renderAtLimits();
    await openFromAddReminder();

    await buyLifetimePlan();

    expect(screen.getByText('New reminder')).toBeOnTheScreen();
  });

  test('continues after a restore', async () => {
    const { billing, files } = await renderAtLimits();
    await openFromExport();
    billing.ownedPlanId = 'yearly';

    await pressControl('Restore');

    expect(files.sharedFiles).toHaveLength(1);
  });

  test('continues when a pending purchase completes', async () => {
    const { billing, files } = await renderAtLimits();
    await openFromExport();
    billing.mode = 'pending';
    await buyLifetimePlan();

    await runAction(() => billing.emitOwnershipChange('lifetime'));

    expect(files.sharedFiles).toHaveLength(1);
  });

  test('is dropped when the Paywall is closed', async () => {
    const { billing, files } = await renderAtLimits();
    await openFromExport();
    await pressControl('Close');

    await runAction(() => billing.emitOwnershipChange('lifetime'));

    expect(files.sharedFiles).toEqual([]);
  });
});
