import { requireOptionalNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import { createNativeBilling } from './billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const MONTHLY_ID = 'com.mustahaq.app.premium.monthly';
const YEARLY_ID = 'com.mustahaq.app.premium.yearly';
const LIFETIME_ID = 'com.mustahaq.app.premium.lifetime';

const monthlyProduct = { id: MONTHLY_ID, displayPrice: 'AED 9.99', price: 9.99 };
const yearlyProduct = { id: YEARLY_ID, displayPrice: 'AED 59.99', price: 59.99 };
const lifetimeProduct = { id: LIFETIME_ID, displayPrice: 'AED 129.99', price: 129.99 };

const monthlyPurchase = { productId: MONTHLY_ID, token: 'monthly-token', state: 'purchased' };
const yearlyPurchase = { productId: YEARLY_ID, token: 'yearly-token', state: 'purchased' };
const lifetimePurchase = { productId: LIFETIME_ID, token: 'lifetime-token', state: 'purchased' };

const FREE = { isPremium: false, plan: 'none', expiresAt: null };
const LIFETIME = { isPremium: true, plan: 'lifetime', expiresAt: null };
const storeError = new Error('Store error');

function setUpBilling({ products = [], owned = [], unacknowledged = [] } = {}) {
  const listeners = new Set();
  const filterByType = (purchases, productType) =>
    purchases.filter(
      ({ productId }) => (productId === LIFETIME_ID) === (productType === 'oneTime'),
    );
  const store = {
    getProducts: jest.fn(async (ids) => products.filter(({ id }) => ids.includes(id))),
    getPurchases: jest.fn(async (productType) => ({
      owned: filterByType(owned, productType),
      unacknowledged: filterByType(unacknowledged, productType),
    })),
    purchaseProduct: jest.fn(),
    acknowledgePurchase: jest.fn(async () => {}),
    synchronizePurchases: jest.fn(async () => {}),
    showManageSubscriptions: jest.fn(async () => {}),
    addListener: (_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  requireOptionalNativeModule.mockReturnValue(store);
  const emitChange = async () => {
    listeners.forEach((listener) => listener({}));
    await new Promise(setImmediate);
  };
  return { billing: createNativeBilling(), store, emitChange };
}

describe('without the native module', () => {
  beforeEach(() => requireOptionalNativeModule.mockReturnValue(null));

  test.each(['getPlans', 'getEntitlement', 'restore'])('%s rejects', async (method) => {
    await expect(createNativeBilling()[method]()).rejects.toThrow('StoreBilling native module');
  });

  test('a purchase fails', async () => {
    expect(await createNativeBilling().purchase('yearly')).toEqual({ outcome: 'failed' });
  });

  test('subscribing and unsubscribing do not throw', () => {
    expect(() => createNativeBilling().subscribeToChanges(jest.fn())()).not.toThrow();
  });
});

describe('getPlans', () => {
  test('returns the plans in display order at store prices', async () => {
    const { billing } = setUpBilling({
      products: [lifetimeProduct, yearlyProduct, monthlyProduct],
    });

    expect(await billing.getPlans()).toEqual([
      { id: 'monthly', displayPrice: 'AED 9.99', price: 9.99 },
      { id: 'yearly', displayPrice: 'AED 59.99', price: 59.99 },
      { id: 'lifetime', displayPrice: 'AED 129.99', price: 129.99 },
    ]);
  });

  test('queries each product type separately', async () => {
    const { billing, store } = setUpBilling({ products: [monthlyProduct] });

    await billing.getPlans();

    expect(store.getProducts.mock.calls).toEqual([
      [[MONTHLY_ID, YEARLY_ID], 'subscription'],
      [[LIFETIME_ID], 'oneTime'],
    ]);
  });

  test('omits a plan that the store does not sell', async () => {
    const { billing } = setUpBilling({ products: [monthlyProduct, lifetimeProduct] });

    expect((await billing.getPlans()).map(({ id }) => id)).toEqual(['monthly', 'lifetime']);
  });

  test('rejects when the store sells no plan', async () => {
    await expect(setUpBilling().billing.getPlans()).rejects.toThrow('none of the ids');
  });

  test('rejects when a product query fails', async () => {
    const { billing, store } = setUpBilling({ products: [lifetimeProduct] });
    store.getProducts.mockRejectedValueOnce(storeError);

    await expect(billing.getPlans()).rejects.toBe(storeError);
  });
});

describe('getEntitlement', () => {
  test.each([
    ['no purchase is free', [], FREE],
    ['lifetime is premium', [lifetimePurchase], LIFETIME],
    ['lifetime outranks a subscription', [yearlyPurchase, lifetimePurchase], LIFETIME],
    [
      'yearly outranks monthly',
      [monthlyPurchase, yearlyPurchase],
      { isPremium: true, plan: 'yearly', expiresAt: null },
    ],
    [
      'a subscription without an expiration time is premium',
      [monthlyPurchase],
      { isPremium: true, plan: 'monthly', expiresAt: null },
    ],
    [
      'a subscription past its expiration time is premium during the grace period',
      [{ ...monthlyPurchase, expirationTime: 1577836800000 }],
      { isPremium: true, plan: 'monthly', expiresAt: '2020-01-01T00:00:00.000Z' },
    ],
    ['a pending purchase is free', [{ ...lifetimePurchase, state: 'pending' }], FREE],
    ['an unverified purchase is free', [{ ...lifetimePurchase, state: 'unverified' }], FREE],
    ['an unspecified state is free', [{ ...lifetimePurchase, state: 'unspecified' }], FREE],
    ['an unknown product is free', [{ ...monthlyPurchase, productId: 'unknown' }], FREE],
  ])('%s', async (_name, owned, expected) => {
    expect(await setUpBilling({ owned }).billing.getEntitlement()).toEqual(expected);
  });

  test('an unacknowledged renewal that is no longer owned is free', async () => {
    const { billing } = setUpBilling({ unacknowledged: [monthlyPurchase] });

    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test.each(['subscription', 'oneTime'])('rejects when the %s query fails', async (failedType) => {
    const { billing, store } = setUpBilling();
    store.getPurchases.mockImplementation(async (productType) => {
      if (productType === failedType) throw storeError;
      return { owned: [], unacknowledged: [] };
    });

    await expect(billing.getEntitlement()).rejects.toBe(storeError);
  });

  test('does not synchronise with the App Store', async () => {
    const { billing, store } = setUpBilling();

    await billing.getEntitlement();

    expect(store.synchronizePurchases).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  test.each([
    ['monthly', MONTHLY_ID, 'subscription'],
    ['yearly', YEARLY_ID, 'subscription'],
    ['lifetime', LIFETIME_ID, 'oneTime'],
  ])('%s buys its product', async (planId, productId, productType) => {
    const { billing, store } = setUpBilling();
    store.purchaseProduct.mockResolvedValue({ status: 'cancelled' });

    await billing.purchase(planId);

    expect(store.purchaseProduct.mock.calls).toEqual([[productId, productType]]);
  });

  test('a completed purchase is premium before any query lists it', async () => {
    const { billing, store } = setUpBilling();
    store.purchaseProduct.mockResolvedValue({ status: 'completed', purchase: lifetimePurchase });

    expect(await billing.purchase('lifetime')).toEqual({ outcome: 'purchased', ...LIFETIME });
  });

  test.each([
    ['pending', 'pending'],
    ['unverified', 'failed'],
    ['unspecified', 'failed'],
  ])('a completed flow with a purchase in state %s is %s', async (state, outcome) => {
    const { billing, store } = setUpBilling();
    const purchase = { ...lifetimePurchase, state };
    store.purchaseProduct.mockResolvedValue({ status: 'completed', purchase });

    expect(await billing.purchase('lifetime')).toEqual({ outcome });
  });

  test.each(['pending', 'cancelled'])('a %s flow has that outcome', async (status) => {
    const { billing, store } = setUpBilling();
    store.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.purchase('lifetime')).toEqual({ outcome: status });
  });

  test('a store error is a failed outcome', async () => {
    const { billing, store } = setUpBilling();
    store.purchaseProduct.mockRejectedValue(storeError);

    expect(await billing.purchase('lifetime')).toEqual({ outcome: 'failed' });
  });

  test.each([
    ['is restored', [lifetimePurchase], { outcome: 'purchased', ...LIFETIME }],
    ['and unpaid is pending', [{ ...lifetimePurchase, state: 'pending' }], { outcome: 'pending' }],
    ['but missing from the query fails', [], { outcome: 'failed' }],
  ])('a product that is already owned %s', async (_name, purchases, expected) => {
    const owned = [];
    const { billing, store } = setUpBilling({ owned });
    store.purchaseProduct.mockImplementation(async () => {
      owned.push(...purchases);
      return { status: 'alreadyOwned' };
    });

    expect(await billing.purchase('lifetime')).toEqual(expected);
  });

  test('a pending purchase of another plan is pending and starts no second purchase', async () => {
    const { billing, store } = setUpBilling({ owned: [{ ...monthlyPurchase, state: 'pending' }] });

    expect(await billing.purchase('lifetime')).toEqual({ outcome: 'pending' });
    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });

  test('a subscriber gets the current plan instead of a second charge', async () => {
    const { billing, store } = setUpBilling({ owned: [monthlyPurchase] });

    const result = await billing.purchase('yearly');

    expect(result).toMatchObject({ outcome: 'purchased', plan: 'monthly' });
    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });

  test('no flow starts when the owned purchases are unknown', async () => {
    const { billing, store } = setUpBilling();
    store.getPurchases.mockRejectedValue(storeError);

    expect(await billing.purchase('yearly')).toEqual({ outcome: 'failed' });
    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });
});

describe('acknowledgement', () => {
  test('follows a completed purchase', async () => {
    const { billing, store } = setUpBilling();
    store.purchaseProduct.mockResolvedValue({ status: 'completed', purchase: lifetimePurchase });

    await billing.purchase('lifetime');

    expect(store.acknowledgePurchase.mock.calls).toEqual([['lifetime-token']]);
  });

  test('follows a query, for unacknowledged purchases only', async () => {
    const { billing, store } = setUpBilling({
      owned: [monthlyPurchase, lifetimePurchase],
      unacknowledged: [lifetimePurchase],
    });

    await billing.getEntitlement();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['lifetime-token']]);
  });

  test('follows a change event that has no subscriber', async () => {
    const { store, emitChange } = setUpBilling({ unacknowledged: [yearlyPurchase] });

    await emitChange();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['yearly-token']]);
  });

  test.each(['pending', 'unverified', 'unspecified'])('skips the state %s', async (state) => {
    const { billing, store } = setUpBilling({ unacknowledged: [{ ...lifetimePurchase, state }] });

    await billing.getEntitlement();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('a failure does not withhold premium', async () => {
    const { billing, store } = setUpBilling();
    store.purchaseProduct.mockResolvedValue({ status: 'completed', purchase: lifetimePurchase });
    store.acknowledgePurchase.mockRejectedValue(storeError);

    expect(await billing.purchase('lifetime')).toEqual({ outcome: 'purchased', ...LIFETIME });
  });
});

describe('subscribeToChanges', () => {
  test('reports a change even when the store query fails', async () => {
    const { billing, store, emitChange } = setUpBilling();
    store.getPurchases.mockRejectedValue(storeError);
    const listener = jest.fn();
    billing.subscribeToChanges(listener);

    await emitChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports nothing after unsubscribing', async () => {
    const { billing, emitChange } = setUpBilling();
    const listener = jest.fn();
    billing.subscribeToChanges(listener)();

    await emitChange();

    expect(listener).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  describe('App Store', () => {
    test('restore finds a purchase that synchronising fetched', async () => {
      const owned = [];
      const { billing, store } = setUpBilling({ owned });
      store.synchronizePurchases.mockImplementation(async () => owned.push(lifetimePurchase));

      expect(await billing.restore()).toEqual(LIFETIME);
    });

    test('restore rejects when synchronising fails', async () => {
      const { billing, store } = setUpBilling();
      store.synchronizePurchases.mockRejectedValue(storeError);

      await expect(billing.restore()).rejects.toBe(storeError);
    });

    test('subscription management opens the StoreKit sheet', async () => {
      const { billing, store } = setUpBilling();

      await billing.openSubscriptionManagement();

      expect(store.showManageSubscriptions).toHaveBeenCalledTimes(1);
    });
  });
} else {
  describe('Google Play', () => {
    test('restore queries without the iOS-only synchronisation', async () => {
      const { billing, store } = setUpBilling({ owned: [lifetimePurchase] });

      expect(await billing.restore()).toEqual(LIFETIME);
      expect(store.synchronizePurchases).not.toHaveBeenCalled();
    });

    test('subscription management opens the Play subscriptions page', async () => {
      const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

      await setUpBilling().billing.openSubscriptionManagement();

      expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
    });
  });
}
