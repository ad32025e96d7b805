import { createTestServices, deferNextCall, launchStores } from '../../tests/launchStores';

test.each([
  ['refreshEntitlement', 'getEntitlement'],
  ['restorePurchases', 'restore'],
])('a slow %s does not undo a later purchase', async (actionName, billingMethodName) => {
  const services = createTestServices();
  const { entitlement } = await launchStores(services);
  const releaseAnswer = deferNextCall(services.billing, billingMethodName);
  const query = entitlement.getState()[actionName]();

  await entitlement.getState().purchasePlan('lifetime');
  releaseAnswer();
  await query;

  expect(entitlement.getState().isPremium).toBe(true);
});

test('a query made during a restore does not discard the restored purchase', async () => {
  const services = createTestServices();
  const { entitlement } = await launchStores(services);
  jest
    .spyOn(services.billing, 'restore')
    .mockResolvedValue({ isPremium: true, plan: 'lifetime', expiresAt: null });
  const releaseAnswer = deferNextCall(services.billing, 'restore');
  const restore = entitlement.getState().restorePurchases();

  await entitlement.getState().refreshEntitlement();
  releaseAnswer();

  expect(await restore).toBe('restored');
});

test('a purchase takes effect although it cannot be cached', async () => {
  const services = createTestServices();
  const { entitlement } = await launchStores(services);
  services.storage.shouldFailWrites = true;

  await entitlement.getState().purchasePlan('monthly');

  expect(entitlement.getState().isPremium).toBe(true);
});
