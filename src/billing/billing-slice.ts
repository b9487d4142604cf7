import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  FREE_ENTITLEMENT,
  type Entitlement,
  type Plan,
  type PlanId,
} from '../services/billing';

export type PurchaseStatus = 'idle' | 'purchasing' | 'pending' | 'failed';

interface BillingState {
  entitlement: Entitlement;
  plans: Plan[];
  plansStatus: 'loading' | 'ready' | 'unavailable';
  purchaseStatus: PurchaseStatus;
  isRestoring: boolean;
}

const initialState: BillingState = {
  entitlement: FREE_ENTITLEMENT,
  plans: [],
  plansStatus: 'loading',
  purchaseStatus: 'idle',
  isRestoring: false,
};

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    billingLoaded: (_state, action: PayloadAction<Entitlement>) => ({
      ...initialState,
      entitlement: action.payload,
    }),
    entitlementChanged(state, action: PayloadAction<Entitlement>) {
      state.entitlement = action.payload;
    },
    /** Known prices stay while they reload; the last purchase's outcome does not. */
    plansRequested(state) {
      if (state.plansStatus === 'unavailable') {
        state.plansStatus = 'loading';
      }
      if (state.purchaseStatus !== 'purchasing') {
        state.purchaseStatus = 'idle';
      }
    },
    plansReceived(state, action: PayloadAction<Plan[]>) {
      state.plans = action.payload;
      state.plansStatus = action.payload.length > 0 ? 'ready' : 'unavailable';
    },
    purchaseStatusChanged(state, action: PayloadAction<PurchaseStatus>) {
      state.purchaseStatus = action.payload;
    },
    restoreStarted(state) {
      state.isRestoring = true;
    },
    restoreFinished(state) {
      state.isRestoring = false;
    },
  },
  selectors: {
    selectEntitlement: state => state.entitlement,
    selectIsPro: state => state.entitlement.isPro,
    selectPlans: state => state.plans,
    selectPlansStatus: state => state.plansStatus,
    selectPurchaseStatus: state => state.purchaseStatus,
    selectIsRestoring: state => state.isRestoring,
  },
});

export const purchaseRequested = createAction<PlanId>(
  'billing/purchaseRequested',
);
/** Restores purchases, and reports the outcome in a toast. */
export const restoreRequested = createAction('billing/restoreRequested');
/** Opens the store's subscription page, and reports a failure in a toast. */
export const manageRequested = createAction('billing/manageRequested');

export const {
  billingLoaded,
  entitlementChanged,
  plansRequested,
  plansReceived,
  purchaseStatusChanged,
  restoreStarted,
  restoreFinished,
} = billingSlice.actions;
export const {
  selectEntitlement,
  selectIsPro,
  selectPlans,
  selectPlansStatus,
  selectPurchaseStatus,
  selectIsRestoring,
} = billingSlice.selectors;
