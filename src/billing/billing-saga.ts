import {
  call,
  put,
  takeLatest,
  takeLeading,
  type SagaGenerator,
} from 'typed-redux-saga';
import { i18n } from '../i18n/i18n';
import { getServices } from '../services/saga-effects';
import { showToast } from '../toast/show-toast';
import {
  manageRequested,
  plansReceived,
  plansRequested,
  purchaseRequested,
  purchaseStatusChanged,
  restoreFinished,
  restoreRequested,
  restoreStarted,
} from './billing-slice';
import {
  applyEntitlement,
  entitlementRefreshRequested,
  watchEntitlement,
} from './entitlement-saga';
import { queryBilling } from './query-billing';

function* loadPlans(): SagaGenerator<void> {
  const { billing } = yield* getServices();
  const plans = yield* queryBilling(billing.getPlans);
  yield* put(plansReceived(plans ?? []));
}

function* purchasePlan({
  payload: planId,
}: ReturnType<typeof purchaseRequested>): SagaGenerator<void> {
  const { billing } = yield* getServices();
  yield* put(purchaseStatusChanged('purchasing'));
  try {
    const result = yield* call(billing.purchase, planId);
    if (typeof result === 'object') {
      yield* applyEntitlement(result);
    }
    yield* put(
      purchaseStatusChanged(result === 'pending' ? 'pending' : 'idle'),
    );
  } catch {
    yield* put(purchaseStatusChanged('failed'));
    // A store can report an error for a purchase that it has charged.
    yield* put(entitlementRefreshRequested());
  }
}

function* restorePurchases(): SagaGenerator<void> {
  const { billing } = yield* getServices();
  yield* put(restoreStarted());
  try {
    const result = yield* call(billing.restore);
    if (result !== 'cancelled') {
      yield* applyEntitlement(result);
      if (result.isPro) {
        showToast('success', i18n.t('billing.restored'));
      } else {
        showToast('info', i18n.t('billing.nothingToRestore'));
      }
    }
  } catch {
    showToast('error', i18n.t('billing.restoreFailed'));
  }
  yield* put(restoreFinished());
}

function* manageSubscription(): SagaGenerator<void> {
  const { billing } = yield* getServices();
  try {
    yield* call(billing.manageSubscription);
    // The App Store shows its page inside the app, so no foreground event follows.
    yield* put(entitlementRefreshRequested());
  } catch {
    showToast('error', i18n.t('billing.manageFailed'));
  }
}

export function* watchBilling(): SagaGenerator<void> {
  yield* takeLatest(plansRequested, loadPlans);
  yield* takeLeading(purchaseRequested, purchasePlan);
  yield* takeLeading(restoreRequested, restorePurchases);
  yield* takeLeading(manageRequested, manageSubscription);
  yield* watchEntitlement();
}
