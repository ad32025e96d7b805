import {
  createCalculation,
  createSampleCalculations,
  createSettlementEstimate,
} from '../../dev/sampleCalculations';
import { seedCalculations } from '../../dev/seedRecords';
import { createTestServices, flushPromises, launchStores } from '../../tests/launchStores';
import { readFixture } from '../../tests/readFixture';
import { MAX_BACKUP_BYTE_COUNT, MAX_STORED_BYTE_COUNT } from '../constants/limits';
import { parseBackup, serializeBackup } from '../domain/backupFile';
import { serializeRecord } from './persistence/recordFormat';
import { restoreBackup } from './restoreBackup';
import { getUserData } from './userData';

const BACKUP = parseBackup(readFixture('version1/backup.json')).value;

/** As many of the largest possible calculations as the byte limit allows. */
function createCalculationsUpToByteLimit() {
  const lineItems = Array(50).fill({ name: 'ب'.repeat(40), amount: 999_999.99 });
  const estimate = createSettlementEstimate({ additions: lineItems, deductions: lineItems });
  const byteCount = Buffer.byteLength(serializeRecord(createCalculation(estimate, '', 100)));
  return Array.from({ length: Math.floor(MAX_STORED_BYTE_COUNT / byteCount) }, (_, index) =>
    createCalculation(estimate, '', 100 + index),
  );
}

function countRecords(stores) {
  const { calculations, reminders } = getUserData(stores);
  return [calculations.length, reminders.length];
}

test('two concurrent restores add each record once', async () => {
  const stores = await launchStores(createTestServices('premiumWithoutData'));

  await Promise.all([restoreBackup(stores, BACKUP), restoreBackup(stores, BACKUP)]);

  expect(countRecords(stores)).toEqual([8, 5]);
});

test('a restore counts a concurrent save towards the free limit', async () => {
  const stores = await launchStores(createTestServices());
  const [calculation] = createSampleCalculations('en');

  void stores.calculations.getState().saveCalculation(calculation);
  await restoreBackup(stores, BACKUP);

  expect(getUserData(stores).calculations).toEqual([calculation]);
});

test.each([
  ['without a restart', async (stores) => stores],
  ['after a restart', (stores) => launchStores(stores.services)],
])('a partly applied restore can be repeated %s', async (_description, getNextStores) => {
  const services = createTestServices('premium');
  const stores = await launchStores(services);
  Object.assign(services.storage, { shouldFailWrites: true, partialWriteCount: 3 });
  await restoreBackup(stores, BACKUP);
  services.storage.shouldFailWrites = false;

  await restoreBackup(await getNextStores(stores), BACKUP);

  expect(countRecords(await launchStores(services))).toEqual([13, 5]);
});

test('a restore supplies a record whose stored copy is unreadable', async () => {
  const services = createTestServices('premiumWithoutData');
  services.storage.entries.set('calculation:gratuity', '{');

  await restoreBackup(await launchStores(services), BACKUP);

  expect(countRecords(await launchStores(services))).toEqual([8, 5]);
});

test('a restore without reminders does not ask for the notification permission', async () => {
  const services = createTestServices();

  await restoreBackup(await launchStores(services), { ...BACKUP, reminders: [] });
  await flushPromises();

  expect(services.scheduler.permission.promptCount).toBe(0);
});

describe('a store filled to its byte limit', () => {
  const calculations = createCalculationsUpToByteLimit();
  const text = serializeBackup({ ...BACKUP, calculations, reminders: [] }, '');

  test('gives a backup within the file size limit', () => {
    expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_BYTE_COUNT);
  });

  test('is restored in full on an empty phone', async () => {
    const stores = await launchStores(createTestServices('premiumWithoutData'));

    await restoreBackup(stores, parseBackup(text).value);

    expect(countRecords(stores)).toEqual([calculations.length, 0]);
  });

  test('refuses a restore that does not fit, and writes none of it', async () => {
    const services = createTestServices('premiumWithoutData');
    seedCalculations(services, calculations);
    const stores = await launchStores(services);
    const entries = new Map(services.storage.entries);
    const extraCalculation = { ...calculations[0], id: 'extra' };

    const { outcome } = await restoreBackup(stores, {
      ...BACKUP,
      calculations: [extraCalculation],
    });

    expect(outcome).toBe('storageFull');
    expect(services.storage.entries).toEqual(entries);
  });
});
