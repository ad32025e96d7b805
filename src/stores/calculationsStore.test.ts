import { createSampleCalculations } from '../../dev/sampleCalculations';
import { seedCalculations } from '../../dev/seedRecords';
import { createTestServices, launchStores } from '../../tests/launchStores';

const [FIRST, SECOND] = createSampleCalculations('en');

test('of two concurrent saves at the free limit, only the first is stored', async () => {
  const { saveCalculation } = (await launchStores(createTestServices())).calculations.getState();

  const outcomes = await Promise.all([saveCalculation(FIRST), saveCalculation(SECOND)]);

  expect(outcomes).toEqual(['saved', 'limitReached']);
});

test('saving one calculation twice stores it once', async () => {
  const { calculations } = await launchStores(createTestServices());
  const { saveCalculation } = calculations.getState();

  await Promise.all([saveCalculation(FIRST), saveCalculation(FIRST)]);

  expect(calculations.getState().calculations).toEqual([FIRST]);
});

test('a lapsed user can still change an existing calculation', async () => {
  const { calculations } = await launchStores(createTestServices('lapsed'));

  expect(await calculations.getState().saveCalculation({ ...FIRST, label: 'New' })).toBe('saved');
});

test('a premium user can save the 2,000th calculation but not the next', async () => {
  const services = createTestServices('premiumWithoutData');
  seedCalculations(services, createSampleCalculations('en', 1_999));
  const { saveCalculation } = (await launchStores(services)).calculations.getState();

  const outcomes = await Promise.all(['a', 'b'].map((id) => saveCalculation({ ...FIRST, id })));

  expect(outcomes).toEqual(['saved', 'storageFull']);
});

test('a calculation that could not be read back is not acknowledged', async () => {
  const { saveCalculation } = (await launchStores(createTestServices())).calculations.getState();

  const outcome = await saveCalculation({ ...FIRST, result: { ...FIRST.result, total: NaN } });

  expect(outcome).toBe('writeFailed');
});
