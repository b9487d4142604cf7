import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

interface LifecycleState {
  launchStatus: 'loading' | 'ready' | 'failed';
  isOnline: boolean;
}

const initialState: LifecycleState = {
  launchStatus: 'loading',
  isOnline: true,
};

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState,
  reducers: {
    launchStatusChanged(
      state,
      action: PayloadAction<LifecycleState['launchStatus']>,
    ) {
      state.launchStatus = action.payload;
    },
    connectionLost(state) {
      state.isOnline = false;
    },
    connectionRestored(state) {
      state.isOnline = true;
    },
  },
  selectors: {
    selectLaunchStatus: state => state.launchStatus,
    selectIsOnline: state => state.isOnline,
  },
});

export const appForegrounded = createAction('lifecycle/appForegrounded');
export const appBackgrounded = createAction('lifecycle/appBackgrounded');
export const relaunchRequested = createAction('lifecycle/relaunchRequested');

export const { launchStatusChanged, connectionLost, connectionRestored } =
  lifecycleSlice.actions;
export const { selectLaunchStatus, selectIsOnline } = lifecycleSlice.selectors;
