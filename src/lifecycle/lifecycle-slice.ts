import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

interface LifecycleState {
  launchStatus: 'loading' | 'ready' | 'failed' | 'deleting' | 'deletionFailed';
  isOnline: boolean;
  isInForeground: boolean;
}

const initialState: LifecycleState = {
  launchStatus: 'loading',
  isOnline: true,
  isInForeground: true,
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
    appForegrounded(state) {
      state.isInForeground = true;
    },
    appBackgrounded(state) {
      state.isInForeground = false;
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
    selectIsInForeground: state => state.isInForeground,
  },
});

export const relaunchRequested = createAction('lifecycle/relaunchRequested');
export const deletionRequested = createAction('lifecycle/deletionRequested');
export const deletionAbandoned = createAction('lifecycle/deletionAbandoned');
/** The root reducer returns every slice to its initial state. */
export const allDataDeleted = createAction('lifecycle/allDataDeleted');

export const {
  launchStatusChanged,
  appForegrounded,
  appBackgrounded,
  connectionLost,
  connectionRestored,
} = lifecycleSlice.actions;
export const { selectLaunchStatus, selectIsOnline, selectIsInForeground } =
  lifecycleSlice.selectors;
