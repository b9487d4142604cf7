import type { Unsubscribe } from './subscription';

export const PLAN_IDS = ['yearly', 'monthly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface Plan {
  id: PlanId;
  /** The price of one period as the store formats it, such as `$4.99`. */
  displayPrice: string;
  /** The same price in millionths of the currency's unit. */
  priceMicros: number;
}

export interface Entitlement {
  isPro: boolean;
  plan: PlanId | null;
  /** An ISO 8601 time. Google Play reports none. */
  expiresAt: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  plan: null,
  expiresAt: null,
};

/** A pending purchase awaits approval or payment, and is not Pro yet. */
export type PurchaseResult = Entitlement | 'pending' | 'cancelled';

/** The platform's store. Each method rejects when the store fails or is unreachable. */
export interface Billing {
  /** Omits a plan that the store does not offer to this user. */
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  /** Can ask the user to sign in to the store, which they can cancel. */
  restore(): Promise<Entitlement | 'cancelled'>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling the subscription. */
  manageSubscription(): Promise<void>;
  /** Calls `listener` when the entitlement may have changed, as after a renewal or an approval. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
}
