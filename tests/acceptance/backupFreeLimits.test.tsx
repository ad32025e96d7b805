import { screen } from '@testing-library/react-native';

import { confirmRestore, openBackupScreen, pickFile } from '../backupScreen';
import { readFixture } from '../readFixture';
import { openTab, pressControl, restartApp } from '../renderApp';

const BACKUP_TEXT = readFixture('version1/backup.json');

async function openFreePreview() {
  const services = await openBackupScreen('free');
  await pickFile(services, BACKUP_TEXT);
  return services;
}

function listRecordKeys({ storage }) {
  return [...storage.entries.keys()].filter((key) => key.includes(':'));
}

test('the preview says what the free limits leave out', async () => {
  await openFreePreview();

  expect(screen.getByText('7 left out')).toBeOnTheScreen();
  expect(screen.getByText('2 left out')).toBeOnTheScreen();
});

test('a free user restores the newest calculation and the three soonest reminders', async () => {
  const services = await openFreePreview();

  await confirmRestore();

  expect(listRecordKeys(services)).toEqual([
    'calculation:gratuity',
    'reminder:emirates-id',
    'reminder:salary',
    'reminder:residency',
  ]);
});

test('a later restore with Premium adds the rest', async () => {
  const services = await openFreePreview();
  await confirmRestore();
  services.billing.ownedPlanId = 'lifetime';
  await restartApp(services);
  await openTab('Settings');
  await pressControl('Backup and restore');
  await pickFile(services, BACKUP_TEXT);

  await confirmRestore();

  expect(listRecordKeys(services)).toHaveLength(13);
});

test('the preview is recounted after a purchase on the Paywall', async () => {
  await openFreePreview();
  await pressControl('See Premium');

  await pressControl(/^Buy/);

  expect(screen.getByText('8 new')).toBeOnTheScreen();
});

test('the preview is unchanged after the Paywall is closed', async () => {
  await openFreePreview();
  await pressControl('See Premium');

  await pressControl('Close');

  expect(screen.getByText('7 left out')).toBeOnTheScreen();
});

test('after a partial restore, Restore purchases offers the rest from the same preview', async () => {
  const services = await openFreePreview();
  await confirmRestore();
  services.billing.ownedPlanId = 'lifetime';

  await pressControl('Restore purchases');

  expect(screen.getByText('7 new')).toBeOnTheScreen();
});

test('Restore purchases says when the account owns nothing', async () => {
  await openFreePreview();

  await pressControl('Restore purchases');

  expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
});
