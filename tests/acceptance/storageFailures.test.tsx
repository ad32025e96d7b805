import { screen } from '@testing-library/react-native';

import { fillFields, openTab, pressControl, renderApp, runAction } from '../renderApp';
import { listSavedRows } from '../savedList';

async function saveGratuityWithFailingStorage() {
  const services = await renderApp();
  await openTab('Saved');
  await pressControl('Gratuity');
  await fillFields({ 'Basic monthly salary': '9000', 'Start date': '01/01/2020' });
  await pressControl('Calculate');
  services.storage.shouldFailWrites = true;
  await pressControl('Save');
  return services;
}

function listCalculationKeys({ storage }) {
  return [...storage.entries.keys()].filter((key) => key.startsWith('calculation:'));
}

test('a corrupt calculation is reported, and the others are listed', async () => {
  await renderApp({ scenario: 'unreadableRecords' });

  await openTab('Saved');

  expect(screen.getByText('1 calculation could not be read')).toBeOnTheScreen();
  expect(listSavedRows()).toHaveLength(5);
});

test('a failed read says that nothing has changed', async () => {
  await renderApp({ scenario: 'failedReads' });

  expect(screen.getByText(/Nothing has been changed or deleted/)).toBeOnTheScreen();
});

test('while reads fail, nothing is written, scheduled or cancelled', async () => {
  let spies;
  const services = await renderApp({
    scenario: 'failedReads',
    configure({ storage, scheduler }) {
      spies = [
        ...['multiSet', 'multiRemove'].map((name) => jest.spyOn(storage, name)),
        ...['schedule', 'cancel', 'cancelAll'].map((name) => jest.spyOn(scheduler, name)),
      ];
    },
  });

  await pressControl('Try again');
  await runAction(services.device.enterForeground);
  await runAction(() => services.billing.emitOwnershipChange(null));

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('a successful retry opens every record and schedules the reminders', async () => {
  const services = await renderApp({ scenario: 'failedReads' });
  services.storage.shouldFailReads = false;

  await pressControl('Try again');
  await openTab('Saved');

  expect(listSavedRows()).toHaveLength(5);
  expect(services.scheduler.listPending()[0].id).toBe('passport:2027-01-16');
});

test('a failed save is reported and stores nothing', async () => {
  const services = await saveGratuityWithFailingStorage();

  expect(screen.getByText(/could not store this change/)).toBeOnTheScreen();
  expect(listCalculationKeys(services)).toEqual([]);
});

test('a failed save can be repeated from the same result', async () => {
  const services = await saveGratuityWithFailingStorage();
  services.storage.shouldFailWrites = false;

  await pressControl('Save');

  expect(listCalculationKeys(services)).toHaveLength(1);
});
