import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export const reminderSlice = createSlice({
  name: 'reminder',
  initialState: { isBlocked: false },
  reducers: {
    reminderPermissionChecked(
      state,
      action: PayloadAction<{ isGranted: boolean }>,
    ) {
      state.isBlocked = !action.payload.isGranted;
    },
  },
  selectors: {
    /** Whether the reminder is off only because notifications are not permitted. */
    selectIsReminderBlocked: state => state.isBlocked,
  },
});

export const reminderRequested = createAction('reminder/reminderRequested');

export const { reminderPermissionChecked } = reminderSlice.actions;
export const { selectIsReminderBlocked } = reminderSlice.selectors;
