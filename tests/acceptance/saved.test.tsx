import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleCalculations } from '../../dev/sampleCalculations';
import { seedCalculations } from '../../dev/seedRecords';
import { fillFields, openTab, pressControl, renderApp, restartApp, runAction } from '../renderApp';
import { listSavedRows } from '../savedList';

async function openSavedTab(options) {
  const services = await renderApp(options);
  await openTab('Saved');
  return services;
}

async function requestDeletion(name) {
  const row = screen.getByRole('button', { name });
  await runAction(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

test('the empty list says so', async () => {
  await openSavedTab();

  expect(screen.getByText('No saved calculations yet')).toBeOnTheScreen();
});

test('a calculation started from the empty list appears in it after a restart', async () => {
  const services = await openSavedTab();
  await pressControl('Gratuity');
  await fillFields({
    'Basic monthly salary': '9000',
    'Start date': '01/01/2020',
    'End date': '31/12/2026',
  });
  await pressControl('Calculate');
  await pressControl('Save');

  await restartApp(services);
  await openTab('Saved');

  expect(listSavedRows()).toEqual(['Gratuity, 10 Jan 2027, AED 49,549.32']);
});

test('rows give the label, date, figure and type, newest first', async () => {
  await openSavedTab({
    scenario: 'premiumWithoutData',
    configure: (services) => seedCalculations(services, createSampleCalculations('en').reverse()),
  });

  expect(listSavedRows()).toEqual([
    'Current job, 9 Jan 2027, AED 49,549.32, Gratuity',
    'New offer, 8 Jan 2027, AED 12,850.00, Net Salary',
    'Summer trip, 7 Jan 2027, 18.5 days, Leave',
    'After Eid, 6 Jan 2027, −3 days, Leave',
    'If I resign, 5 Jan 2027, AED 58,549.32, Final settlement',
  ]);
});

test('a negative figure is red', async () => {
  await openSavedTab({ scenario: 'premium' });

  expect(screen.getByText('−3 days')).toHaveStyle({ color: '#B3261E' });
});

test('a list of 2,000 calculations opens with eight rows', async () => {
  await openSavedTab({
    scenario: 'premiumWithoutData',
    configure: (services) => seedCalculations(services, createSampleCalculations('en', 2_000)),
  });

  expect(listSavedRows()).toHaveLength(8);
});

test('a row opens a result that cannot be saved again', async () => {
  await openSavedTab({ scenario: 'premium' });

  await pressControl(/^Current job/);

  expect(screen.getByRole('button', { name: 'Calculate again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

test('a calculation deleted with the accessibility action is gone after a restart', async () => {
  const services = await openSavedTab({ scenario: 'freeAtLimits' });
  await requestDeletion(/^Current job/);
  await pressControl('Delete');

  await restartApp(services);
  await openTab('Saved');

  expect(listSavedRows()).toEqual([]);
});

test('a deletion is confirmed', async () => {
  await openSavedTab({ scenario: 'freeAtLimits' });
  await requestDeletion(/^Current job/);

  await pressControl('Delete');

  expect(screen.getByText('Calculation deleted')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the calculation', async () => {
  await openSavedTab({ scenario: 'freeAtLimits' });
  await requestDeletion(/^Current job/);

  await pressControl('Cancel');

  expect(listSavedRows()).toHaveLength(1);
});

test('a failed deletion is reported and keeps the calculation', async () => {
  await openSavedTab({ scenario: 'failedWrites' });
  await requestDeletion(/^Current job/);

  await pressControl('Delete');

  expect(screen.getByText(/could not store this change/)).toBeOnTheScreen();
  expect(listSavedRows()).toHaveLength(5);
});

test.each([
  ['freeAtLimits', '1 of 1 free saves used'],
  ['lapsed', 'Everything you saved stays here.'],
])('in the %s scenario the list says "%s"', async (scenario, expectedText) => {
  await openSavedTab({ scenario });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a premium user sees no offer to save more', async () => {
  await openSavedTab({ scenario: 'premium' });

  expect(screen.queryByText('Keep more with Premium')).not.toBeOnTheScreen();
});

test('the offer to save more opens the Paywall', async () => {
  await openSavedTab({ scenario: 'freeAtLimits' });

  await pressControl('Keep more with Premium');

  expect(screen.getByRole('radio', { name: /Lifetime/ })).toBeOnTheScreen();
});
