import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Quota } from '../api/types';

interface QuotaState {
  /** The server's last answer, or null before one. */
  quota: Quota | null;
}

const initialState: QuotaState = { quota: null };

export const quotaSlice = createSlice({
  name: 'quota',
  initialState,
  reducers: {
    quotaReceived(state, action: PayloadAction<Quota>) {
      state.quota = action.payload;
    },
    quotaExpired: () => initialState,
  },
  selectors: {
    selectQuota: state => state.quota,
  },
});

export const quotaRequested = createAction('quota/quotaRequested');

export const { quotaReceived, quotaExpired } = quotaSlice.actions;
export const { selectQuota } = quotaSlice.selectors;
