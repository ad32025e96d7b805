import { fireEvent, screen, within } from '@testing-library/react-native';

import { confirmRestore, openBackupScreen, pickFile, saveBackup } from '../backupScreen';
import { readFixture } from '../readFixture';
import { advanceTime, openTab, pressControl, runAction } from '../renderApp';
import { listSavedRows } from '../savedList';

const BACKUP_TEXT = readFixture('version1/backup.json');

async function readListsAndNotifications(services) {
  await openTab('Saved');
  const savedRows = listSavedRows();
  await openTab('Reminders');
  const reminderTexts = screen
    .getAllByRole('button')
    .flatMap((button) => within(button).queryAllByText(/./))
    .map(({ props }) => props.children);
  await openTab('Settings');
  return { savedRows, reminderTexts, notifications: services.scheduler.listPending() };
}

function readData({ storage }, key) {
  return JSON.parse(storage.entries.get(key)).data;
}

describe('saving a backup', () => {
  test('shares one dated file', async () => {
    const { fileName } = await saveBackup(await openBackupScreen('premium'));

    expect(fileName).toBe('mustahaq-backup-2027-01-10.json');
  });

  test('shares once after a double tap', async () => {
    const { files } = await openBackupScreen('premium');
    const button = screen.getByRole('button', { name: 'Save a backup' });

    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(1_000);

    expect(files.sharedFiles).toHaveLength(1);
  });

  test('includes neither the entitlement nor the settings', async () => {
    const { content } = await saveBackup(await openBackupScreen('premium'));

    expect(Object.keys(JSON.parse(content))).toEqual([
      'format',
      'version',
      'notice',
      'createdAt',
      'calculations',
      'reminders',
      'rememberedInputs',
    ]);
  });

  test('says on the screen and in the file that it contains salary figures', async () => {
    const { content } = await saveBackup(await openBackupScreen('premium'));

    expect(screen.getByText(/contains salary figures/)).toBeOnTheScreen();
    expect(JSON.parse(content).notice).toMatch(/contains salary figures/);
  });

  test('is not offered when there is no data', async () => {
    await openBackupScreen('free');

    expect(screen.queryByRole('button', { name: 'Save a backup' })).not.toBeOnTheScreen();
  });

  test('warns that unreadable records are left out', async () => {
    await openBackupScreen('unreadableRecords');

    expect(screen.getByText(/could not be read on this phone are not included/)).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const services = await openBackupScreen('premium');
    services.files.shouldFail = true;

    await saveBackup(services);

    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  });
});

test.each([
  ['as written', (text) => text],
  [
    're-saved by an editor',
    (text) => `\uFEFF${JSON.stringify(JSON.parse(text), null, 4)}\n`.replaceAll('\n', '\r\n'),
  ],
])(
  'Backup, Delete all data, restore gives the same lists and notifications, with the file %s',
  async (_description, resaveFile) => {
    const services = await openBackupScreen('family');
    const { content } = await saveBackup(services);
    await pressControl('Back');
    const expected = await readListsAndNotifications(services);
    await pressControl('Delete all data');
    await pressControl('Delete everything');
    expect(services.scheduler.listPending()).toEqual([]);

    await pressControl('Backup and restore');
    await pickFile(services, resaveFile(content));
    await confirmRestore();
    await pressControl('Back');

    expect(await readListsAndNotifications(services)).toEqual(expected);
  },
);

describe('restoring', () => {
  test('previews the counts before it writes anything', async () => {
    const services = await openBackupScreen('premiumWithoutData');
    const entries = new Map(services.storage.entries);

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText('8 new')).toBeOnTheScreen();
    expect(screen.getByText('5 new')).toBeOnTheScreen();
    expect(services.storage.entries).toEqual(entries);
  });

  test('shows a spinner before it starts', async () => {
    await pickFile(await openBackupScreen('premium'), BACKUP_TEXT);

    await pressControl('Restore data');

    expect(screen.getByRole('button', { name: 'Restore data' })).toBeBusy();
  });

  test('does not overwrite a reminder with the same id', async () => {
    const services = await openBackupScreen('premium');
    await pickFile(services, BACKUP_TEXT);

    await confirmRestore();

    expect(readData(services, 'reminder:salary').dayOfMonth).toBe(28);
  });

  test('keeps the remembered inputs of the phone', async () => {
    const services = await openBackupScreen('extremeValues');
    const expectedInputs = readData(services, 'rememberedInputs');
    await pickFile(services, BACKUP_TEXT);

    await confirmRestore();

    expect(readData(services, 'rememberedInputs')).toEqual(expectedInputs);
  });

  test('the same file again has nothing to add', async () => {
    const services = await openBackupScreen('premiumWithoutData');
    await pickFile(services, BACKUP_TEXT);
    await confirmRestore();

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByText('This backup has nothing new to add.')).toBeOnTheScreen();
  });

  test('reminders asks for the notification permission', async () => {
    const services = await openBackupScreen('premiumWithoutData');
    await pickFile(services, BACKUP_TEXT);

    await confirmRestore();

    expect(services.scheduler.permission.promptCount).toBe(1);
  });

  test('keeps the preview after a failed write, for another try', async () => {
    const services = await openBackupScreen('premiumWithoutData');
    await pickFile(services, BACKUP_TEXT);
    services.storage.shouldFailWrites = true;

    await confirmRestore();

    expect(screen.getByText(/could not store this change/)).toBeOnTheScreen();
    expect(screen.getByText('8 new')).toBeOnTheScreen();
  });

  test('shows no error when the picker is cancelled', async () => {
    await pickFile(await openBackupScreen('free'), null);

    expect(screen.getByRole('button', { name: 'Restore from a file' })).toBeEnabled();
  });
});

describe('refusals', () => {
  test.each([
    ['This file cannot be read', '%PDF-1.7'],
    ['This is not a Mustahaq backup', '{"contacts":[]}'],
    ['This backup is damaged', BACKUP_TEXT.replace('"2027-11-02"', '"2027-11-31"')],
    ['This backup is from a newer version', BACKUP_TEXT.replace('"version":1', '"version":2')],
    ['This file is over 5 MB', BACKUP_TEXT + ' '.repeat(5 * 1024 * 1024)],
  ])('"%s" is shown and nothing changes', async (expectedTitle, text) => {
    const services = await openBackupScreen('premium');
    const entries = new Map(services.storage.entries);

    await pickFile(services, text);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(services.storage.entries).toEqual(entries);
  });

  test('a file that cannot be opened is reported', async () => {
    const services = await openBackupScreen('premium');
    services.files.shouldFail = true;

    await pickFile(services, BACKUP_TEXT);

    expect(screen.getByRole('heading', { name: 'This file did not open' })).toBeOnTheScreen();
  });

  test('another file can be chosen', async () => {
    const services = await openBackupScreen('premiumWithoutData');
    await pickFile(services, '{}');
    services.files.textToPick = BACKUP_TEXT;

    await pressControl('Choose another file');

    expect(screen.getByText('8 new')).toBeOnTheScreen();
  });
});
