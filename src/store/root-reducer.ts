import { combineSlices } from '@reduxjs/toolkit';
import { billingSlice } from '../billing/billing-slice';
import { catalogSlice } from '../catalog/catalog-slice';
import { dubsSlice } from '../dubs/dubs-slice';
import { exportSlice } from '../dubs/export-slice';
import { lifecycleSlice } from '../lifecycle/lifecycle-slice';
import { reportsSlice } from '../reports/reports-slice';
import { settingsSlice } from '../settings/settings-slice';
import { userSoundsSlice } from '../user-sounds/user-sounds-slice';

export const rootReducer = combineSlices(
  billingSlice,
  catalogSlice,
  dubsSlice,
  exportSlice,
  lifecycleSlice,
  reportsSlice,
  settingsSlice,
  userSoundsSlice,
);
