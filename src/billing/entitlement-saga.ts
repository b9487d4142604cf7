import { createAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  call,
  put,
  race,
  select,
  take,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import {
  appForegrounded,
  connectionRestored,
} from '../lifecycle/lifecycle-slice';
import { FREE_ENTITLEMENT, type Entitlement } from '../services/billing';
import { getServices, watchSubscription } from '../services/saga-effects';
import {
  billingLoaded,
  entitlementChanged,
  plansRequested,
  selectEntitlement,
} from './billing-slice';
import {
  readCachedEntitlement,
  writeCachedEntitlement,
} from './entitlement-cache';
import { queryBilling } from './query-billing';

export const entitlementRefreshRequested = createAction(
  'billing/entitlementRefreshRequested',
);

function hasExpired({ expiresAt }: Entitlement): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= Date.now();
}

export function* loadEntitlement(): SagaGenerator<void> {
  const { secureStorage } = yield* getServices();
  yield* put(billingLoaded(yield* call(readCachedEntitlement, secureStorage)));
}

export function* applyEntitlement(
  entitlement: Entitlement,
): SagaGenerator<void> {
  if (shallowEqual(entitlement, yield* select(selectEntitlement))) {
    return;
  }
  const { secureStorage } = yield* getServices();
  yield* put(entitlementChanged(entitlement));
  // After a failed write, the next launch gets the entitlement from the store.
  writeCachedEntitlement(secureStorage, entitlement).catch(console.warn);
}

/** Removes Pro from the keychain and the state. The next refresh asks the store again. */
export function* clearCachedEntitlement(): SagaGenerator<void> {
  const { secureStorage } = yield* getServices();
  yield* put(entitlementChanged(FREE_ENTITLEMENT));
  yield* call(writeCachedEntitlement, secureStorage, FREE_ENTITLEMENT);
}

function* refreshEntitlement(): SagaGenerator<void> {
  const { billing } = yield* getServices();
  // A purchase or a restore that ends meanwhile is newer than this query's result.
  const { entitlement, change } = yield* race({
    entitlement: call(() => queryBilling(billing.getEntitlement)),
    change: take(entitlementChanged),
  });
  if (entitlement) {
    yield* applyEntitlement(entitlement);
  } else if (!change && hasExpired(yield* select(selectEntitlement))) {
    yield* applyEntitlement(FREE_ENTITLEMENT);
  }
}

export function* watchEntitlement(): SagaGenerator<void> {
  const { billing } = yield* getServices();
  yield* takeLatest(
    [
      entitlementRefreshRequested,
      appForegrounded,
      connectionRestored,
      plansRequested,
    ],
    refreshEntitlement,
  );
  yield* put(entitlementRefreshRequested());
  yield* watchSubscription<true>(
    listener => billing.subscribeToUpdates(() => listener(true)),
    () => put(entitlementRefreshRequested()),
  );
}
