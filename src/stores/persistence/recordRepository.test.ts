import { createSampleCalculations } from '../../../dev/sampleCalculations';
import { createTestServices, launchStores } from '../../../tests/launchStores';
import { deleteAllData } from '../deleteAllData';

const [CALCULATION] = createSampleCalculations('en');
const KEY = 'calculation:calculation-0';

function createServicesWithEntry(key, text) {
  const services = createTestServices('premiumWithoutData');
  services.storage.entries.set(key, text);
  return services;
}

describe.each([
  ['truncated', '{"schemaVersion":1,"data":{"id"'],
  ['invalid', JSON.stringify({ schemaVersion: 1, data: { ...CALCULATION, result: null } })],
  ['newer', JSON.stringify({ schemaVersion: 2, data: CALCULATION })],
])('a record that is %s', (_description, text) => {
  test('is skipped and counted', async () => {
    const { calculations } = await launchStores(createServicesWithEntry(KEY, text));

    expect(calculations.getState()).toMatchObject({ calculations: [], unreadableCount: 1 });
  });

  test('is untouched by saving and deleting a record with its id', async () => {
    const services = createServicesWithEntry(KEY, text);
    const { calculations } = await launchStores(services);

    await calculations.getState().saveCalculation(CALCULATION);
    await calculations.getState().deleteCalculation(CALCULATION.id);

    expect(services.storage.entries.get(KEY)).toBe(text);
  });
});

test('settings saved beside unreadable settings apply after a restart', async () => {
  const services = createServicesWithEntry('settings', '{');
  await (await launchStores(services)).settings.getState().updateSettings({ language: 'ar' });

  const { settings } = await launchStores(services);

  expect(settings.getState().settings.language).toBe('ar');
});

test('Delete all data removes unreadable records', async () => {
  const services = createServicesWithEntry(KEY, '{');

  await deleteAllData(await launchStores(services));

  expect([...services.storage.entries.keys()]).toEqual(['settings', 'entitlement']);
});
