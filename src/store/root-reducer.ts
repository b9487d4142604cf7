import { combineSlices } from '@reduxjs/toolkit';
import { catalogSlice } from '../catalog/catalog-slice';
import { lifecycleSlice } from '../lifecycle/lifecycle-slice';
import { settingsSlice } from '../settings/settings-slice';

export const rootReducer = combineSlices(
  catalogSlice,
  lifecycleSlice,
  settingsSlice,
);
