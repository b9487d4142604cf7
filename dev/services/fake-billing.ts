import {
  FREE_ENTITLEMENT,
  type Billing,
  type Entitlement,
  type Plan,
  type PlanId,
} from '../../src/services/billing';

const DAY_MS = 86_400_000;
const PERIOD_MS = { yearly: 365 * DAY_MS, monthly: 30 * DAY_MS };

const PLANS: Plan[] = [
  { id: 'monthly', displayPrice: '$4.99', priceMicros: 4_990_000 },
  { id: 'yearly', displayPrice: '$29.99', priceMicros: 29_990_000 },
];

export interface FakeBilling extends Billing {
  /** `unresponsive` settles no call; `unavailable` rejects each one. */
  storeStatus: 'available' | 'unavailable' | 'unresponsive';
  /** `unanswered` leaves the store's purchase sheet open. */
  purchaseOutcome:
    | 'success'
    | 'cancelled'
    | 'pending'
    | 'failed'
    | 'unanswered';
  /** What the store holds. Assigning it sends no update. */
  entitlement: Entitlement;
  /** A subscription that only `restore` finds. */
  restorablePlan: PlanId | null;
  /** Starts or ends a subscription, and sends an update. */
  setPro(isPro: boolean, plan?: PlanId): void;
}

/** A store in memory, for the preview and the tests. Each call takes `latencyMs`. */
export function createFakeBilling(latencyMs = 0): FakeBilling {
  const listeners = new Set<() => void>();

  async function connectToStore(): Promise<void> {
    if (latencyMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, latencyMs));
    }
    if (billing.storeStatus === 'unresponsive') {
      await new Promise(() => {});
    }
    if (billing.storeStatus === 'unavailable') {
      throw new Error('storeStatus is "unavailable".');
    }
  }

  const billing: FakeBilling = {
    storeStatus: 'available',
    purchaseOutcome: 'success',
    entitlement: FREE_ENTITLEMENT,
    restorablePlan: null,
    setPro(isPro, plan = 'yearly') {
      const expiresAt = new Date(Date.now() + PERIOD_MS[plan]).toISOString();
      billing.entitlement = isPro
        ? { isPro, plan, expiresAt }
        : FREE_ENTITLEMENT;
      listeners.forEach(listener => listener());
    },
    async getPlans() {
      await connectToStore();
      return PLANS;
    },
    async purchase(plan) {
      await connectToStore();
      switch (billing.purchaseOutcome) {
        case 'success':
          billing.setPro(true, plan);
          return billing.entitlement;
        case 'failed':
          throw new Error('purchaseOutcome is "failed".');
        case 'unanswered':
          return new Promise(() => {});
        default:
          return billing.purchaseOutcome;
      }
    },
    async restore() {
      await connectToStore();
      if (billing.restorablePlan) {
        billing.setPro(true, billing.restorablePlan);
      }
      return billing.entitlement;
    },
    async getEntitlement() {
      await connectToStore();
      return billing.entitlement;
    },
    manageSubscription: connectToStore,
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return billing;
}
