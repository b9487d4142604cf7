import { createStoreBilling, type StoreSubscription } from 'lipcue-native';
import {
  FREE_ENTITLEMENT,
  PLAN_IDS,
  type Billing,
  type Entitlement,
  type PlanId,
} from '../services/billing';

/** The ids in App Store Connect and the Play Console. */
const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'com.lipcue.pro.yearly',
  monthly: 'com.lipcue.pro.monthly',
};

function findPlanId(productId: string): PlanId | undefined {
  return PLAN_IDS.find(planId => PRODUCT_IDS[planId] === productId);
}

function toEntitlement(subscriptions: StoreSubscription[]): Entitlement {
  for (const { productId, expiresAtMs } of subscriptions) {
    const plan = findPlanId(productId);
    if (plan) {
      const expiresAt =
        expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString();
      return { isPro: true, plan, expiresAt };
    }
  }
  return FREE_ENTITLEMENT;
}

export function createBilling(): Billing {
  const store = createStoreBilling();

  async function getEntitlement(): Promise<Entitlement> {
    return toEntitlement(await store.getActiveSubscriptions());
  }

  return {
    async getPlans() {
      const products = await store.getProducts(Object.values(PRODUCT_IDS));
      return products.flatMap(({ productId, displayPrice, priceMicros }) => {
        const id = findPlanId(productId);
        return id ? [{ id, displayPrice, priceMicros }] : [];
      });
    },
    async purchase(plan) {
      const { status, subscription } = await store.purchaseProduct(
        PRODUCT_IDS[plan],
      );
      return status === 'purchased' ? toEntitlement([subscription!]) : status;
    },
    restore: async () =>
      (await store.syncPurchases()) ? getEntitlement() : 'cancelled',
    getEntitlement,
    manageSubscription: () => store.showSubscriptionManagement(),
    subscribeToUpdates(listener) {
      store.setUpdateListener(listener);
      return () => store.setUpdateListener(undefined);
    },
  };
}
