import type {
  ProductType,
  StoreBillingModule,
  StorePurchase,
} from '../../../modules/store-billing/storeBilling';
import { PRODUCTS } from '../../constants/products';
import type { PlanId, StoreEntitlement } from '../../domain/entitlement';

export const PRODUCT_TYPES: ProductType[] = ['subscription', 'oneTime'];

// Buying lifetime cancels no subscription, so an account can own several plans.
const PLANS_BY_PRIORITY: PlanId[] = ['lifetime', 'yearly', 'monthly'];

/**
 * Play refunds a purchase that stays unacknowledged for three days. A failure is ignored because
 * the store keeps listing the purchase as unacknowledged, so the next query retries it.
 */
export async function acknowledgePurchases(
  store: StoreBillingModule,
  purchases: StorePurchase[],
): Promise<void> {
  await Promise.allSettled(
    purchases
      .filter(({ state }) => state === 'purchased')
      .map(({ token }) => store.acknowledgePurchase(token)),
  );
}

/** Rejects unless both product types answer, since a partial list could omit the user's plan. */
export async function queryOwnedPurchases(store: StoreBillingModule): Promise<StorePurchase[]> {
  const purchasesByType = await Promise.all(
    PRODUCT_TYPES.map(async (productType) => {
      const { owned, unacknowledged } = await store.getPurchases(productType);
      await acknowledgePurchases(store, unacknowledged);
      return owned;
    }),
  );
  return purchasesByType.flat();
}

export function deriveEntitlement(purchases: StorePurchase[]): StoreEntitlement {
  for (const plan of PLANS_BY_PRIORITY) {
    const purchase = purchases.find(
      ({ productId, state }) => productId === PRODUCTS[plan].id && state === 'purchased',
    );
    if (purchase) {
      const { expirationTime } = purchase;
      const expiresAt =
        expirationTime === undefined ? null : new Date(expirationTime).toISOString();
      return { isPremium: true, plan, expiresAt };
    }
  }
  return { isPremium: false, plan: 'none', expiresAt: null };
}
