import '../../../tests/setup/deviceModules';

import { createNativeStorage } from './storage';

const storage = createNativeStorage();

beforeEach(async () => {
  await storage.multiRemove(await storage.getAllKeys());
});

test('reads stored values, and null for a missing key', async () => {
  await storage.multiSet([['settings', '{}']]);

  expect(await storage.multiGet(['settings', 'entitlement'])).toEqual([
    ['settings', '{}'],
    ['entitlement', null],
  ]);
});

test('removes only the given keys', async () => {
  await storage.multiSet([
    ['reminder:1', '{}'],
    ['reminder:2', '{}'],
  ]);

  await storage.multiRemove(['reminder:1']);

  expect(await storage.getAllKeys()).toEqual(['reminder:2']);
});

test('multiSet accepts an empty list', async () => {
  await expect(storage.multiSet([])).resolves.toBeUndefined();
});
