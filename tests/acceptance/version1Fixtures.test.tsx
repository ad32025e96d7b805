import { screen } from '@testing-library/react-native';

import { confirmRestore } from '../backupScreen';
import { getGratuityCard } from '../formActions';
import { readFixture } from '../readFixture';
import { openTab, pressControl, renderApp } from '../renderApp';
import { listSavedRows } from '../savedList';

const STORED_ENTRIES = Object.entries(JSON.parse(readFixture('version1/storage.json'))).map(
  ([key, record]) => [key, JSON.stringify(record)],
);

// The fixture's times are noon UTC, which is the next day in the easternmost time zones.
const removeDate = (rowName) => rowName.replace(/, \d+ Jan 2027/, '');

function launchOnStoredRecords() {
  return renderApp({
    scenario: 'freshInstall',
    configure(services) {
      services.storage.entries = new Map(STORED_ENTRIES);
      services.billing.mode = 'unavailable';
    },
  });
}

async function restoreBackupFile() {
  const services = await renderApp({ scenario: 'premiumWithoutData' });
  services.files.textToPick = readFixture('version1/backup.json');
  await openTab('Settings');
  await pressControl('Backup and restore');
  await pressControl('Restore from a file');
  await confirmRestore();
  await pressControl('Back');
}

describe.each([
  ['stored records', launchOnStoredRecords],
  ['backup file', restoreBackupFile],
])('from the version 1 %s', (_description, openFixture) => {
  test('every calculation is listed with its stored figure', async () => {
    await openFixture();

    await openTab('Saved');

    expect(listSavedRows().map(removeDate)).toEqual([
      'Current job, AED 49,549.32, Gratuity',
      'HR figure, AED 49,549.32, Gratuity',
      'العرض الجديد, AED 12,850.00, Net Salary',
      'Net Salary, AED 12,850.00',
      'Summer trip, 18.5 days, Leave',
      'First months, 12 days, Leave',
      'If I resign, AED 58,549.32, Final settlement',
      'HR sheet, AED 59,549.32, Final settlement',
    ]);
  });

  test('every reminder is listed', async () => {
    await openFixture();

    await openTab('Reminders');

    const titles = /My ID|Pay day|إقامة سارة|Travel passport|Car registration/;
    expect(screen.getAllByRole('button', { name: titles })).toHaveLength(5);
  });

  test('a reminder keeps its person', async () => {
    await openFixture();

    await openTab('Reminders');

    expect(screen.getByRole('button', { name: /Travel passport/ })).toHaveTextContent(/Omar/);
  });

  test('the remembered salary and start date give the estimate on Home', async () => {
    await openFixture();

    await openTab('Calculate');

    expect(getGratuityCard()).toHaveAccessibleName(/49,795\.89/);
  });
});

test.each([
  ['Current job', /49,549\.32/],
  ['HR figure', /48,870\.56/],
  ['العرض الجديد', /Car loan/],
  ['Net Salary', /1,650\.00/],
  ['Summer trip', /18\.5/],
  ['First months', /12 days/],
  ['If I resign', /58,549\.32/],
  ['HR sheet', /1,200\.00/],
])('the stored calculation "%s" opens and shows %s', async (label, expectedText) => {
  await launchOnStoredRecords();
  await openTab('Saved');

  await pressControl(new RegExp(`^${label}`));

  expect(screen.getByRole('button', { name: 'Calculate again' })).toBeOnTheScreen();
  expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
});

test('the stored settings apply', async () => {
  await launchOnStoredRecords();

  await openTab('Settings');

  expect(screen.getByRole('button', { name: /Default pension rate/ })).toHaveTextContent(/5%/);
});

test('the stored entitlement applies while the store is unavailable', async () => {
  await launchOnStoredRecords();

  await openTab('Settings');

  expect(screen.getByRole('button', { name: /Manage subscription/ })).toBeOnTheScreen();
});

test('a launch rewrites no stored calculation', async () => {
  const { storage } = await launchOnStoredRecords();

  const isCalculation = ([key]) => key.startsWith('calculation:');
  expect([...storage.entries].filter(isCalculation)).toEqual(STORED_ENTRIES.filter(isCalculation));
});
