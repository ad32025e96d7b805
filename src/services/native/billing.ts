import { Linking, Platform } from 'react-native';

import {
  loadStoreBillingModule,
  type StoreBillingModule,
  type StorePurchase,
} from '../../../modules/store-billing/storeBilling';
import { PRODUCTS } from '../../constants/products';
import { PLAN_IDS, type PlanId } from '../../domain/entitlement';
import type { Billing, Plan, PurchaseResult } from '../types';
import {
  acknowledgePurchases,
  deriveEntitlement,
  PRODUCT_TYPES,
  queryOwnedPurchases,
} from './storePurchases';

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

async function queryPlans(store: StoreBillingModule): Promise<Plan[]> {
  const productsByType = await Promise.all(
    PRODUCT_TYPES.map((productType) => {
      const productIds = Object.values(PRODUCTS)
        .filter(({ type }) => type === productType)
        .map(({ id }) => id);
      return store.getProducts(productIds, productType);
    }),
  );
  const products = productsByType.flat();
  const plans = PLAN_IDS.flatMap((planId) => {
    const product = products.find(({ id }) => id === PRODUCTS[planId].id);
    return product
      ? [{ id: planId, displayPrice: product.displayPrice, price: product.price }]
      : [];
  });
  if (plans.length === 0) throw new Error('The store returned none of the ids in PRODUCTS.');
  return plans;
}

function derivePurchaseResult(purchases: StorePurchase[]): PurchaseResult {
  const entitlement = deriveEntitlement(purchases);
  if (entitlement.isPremium) return { outcome: 'purchased', ...entitlement };
  return { outcome: purchases.some(({ state }) => state === 'pending') ? 'pending' : 'failed' };
}

async function purchasePlan(store: StoreBillingModule, planId: PlanId): Promise<PurchaseResult> {
  // A stale cache can show the Paywall to a paying user, and the store would charge for both plans.
  // The same applies to a pending purchase once it is paid.
  const existingResult = derivePurchaseResult(await queryOwnedPurchases(store));
  if (existingResult.outcome !== 'failed') return existingResult;

  const result = await store.purchaseProduct(PRODUCTS[planId].id, PRODUCTS[planId].type);
  switch (result.status) {
    case 'completed':
      await acknowledgePurchases(store, [result.purchase]);
      return derivePurchaseResult([result.purchase]);
    case 'alreadyOwned':
      return derivePurchaseResult(await queryOwnedPurchases(store));
    case 'pending':
    case 'cancelled':
      return { outcome: result.status };
  }
}

export function createNativeBilling(): Billing {
  const store = loadStoreBillingModule();

  function requireStore(): StoreBillingModule {
    if (!store) throw new Error('The StoreBilling native module is not in this build.');
    return store;
  }

  // The query acknowledges new purchases whether or not the app has subscribed to changes.
  // If it fails, the query on the next launch or foreground acknowledges them.
  store?.addListener('onPurchasesChanged', () => {
    queryOwnedPurchases(store).catch(() => undefined);
  });

  return {
    async getPlans() {
      return queryPlans(requireStore());
    },

    async purchase(planId) {
      try {
        return await purchasePlan(requireStore(), planId);
      } catch {
        return { outcome: 'failed' };
      }
    },

    async restore() {
      // Synchronising can prompt for a password, so only Restore does it. Play has no equivalent.
      if (Platform.OS === 'ios') await requireStore().synchronizePurchases();
      return deriveEntitlement(await queryOwnedPurchases(requireStore()));
    },

    async getEntitlement() {
      return deriveEntitlement(await queryOwnedPurchases(requireStore()));
    },

    subscribeToChanges(listener) {
      const subscription = store?.addListener('onPurchasesChanged', () => listener());
      return () => subscription?.remove();
    },

    async openSubscriptionManagement() {
      if (Platform.OS === 'ios') await requireStore().showManageSubscriptions();
      else await Linking.openURL(PLAY_SUBSCRIPTIONS_URL);
    },
  };
}
