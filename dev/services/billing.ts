import type { Billing } from '../../src/services/billing';
import { showToast } from '../../src/toast/show-toast';
import {
  getSwitch,
  isSwitchOn,
  setSwitch,
  subscribeToSwitch,
} from '../switches';
import { createFakeBilling } from './fake-billing';

const STORE_LATENCY_MS = 150;

/** The fake store, driven by the switches. A purchase turns the `pro` switch on. */
export function createBilling(): Billing {
  const billing = createFakeBilling(STORE_LATENCY_MS);

  function applySwitches(): void {
    billing.storeStatus = getSwitch('store');
    billing.purchaseOutcome = getSwitch('purchase');
    billing.restorablePlan = isSwitchOn('restorable') ? 'yearly' : null;
    if (isSwitchOn('pro') !== billing.entitlement.isPro) {
      billing.setPro(isSwitchOn('pro'));
    }
  }

  applySwitches();
  for (const name of ['pro', 'store', 'purchase', 'restorable'] as const) {
    subscribeToSwitch(name, applySwitches);
  }
  billing.subscribeToUpdates(() =>
    setSwitch('pro', billing.entitlement.isPro ? '1' : '0'),
  );
  billing.manageSubscription = async () =>
    showToast('info', 'On a phone, the store’s subscription page opens.');
  return billing;
}
