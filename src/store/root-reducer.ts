import { combineSlices, type Action } from '@reduxjs/toolkit';
import { billingSlice } from '../billing/billing-slice';
import { catalogSlice } from '../catalog/catalog-slice';
import { soundListsSlice } from '../catalog/sound-lists-slice';
import { dubsSlice } from '../dubs/dubs-slice';
import { exportSlice } from '../dubs/export-slice';
import {
  allDataDeleted,
  deletionAbandoned,
  lifecycleSlice,
} from '../lifecycle/lifecycle-slice';
import { reminderSlice } from '../reminder/reminder-slice';
import { reportsSlice } from '../reports/reports-slice';
import { settingsSlice } from '../settings/settings-slice';
import { userSoundsSlice } from '../user-sounds/user-sounds-slice';
import { generationSlice } from '../voice/generation-slice';
import { ideasSlice } from '../voice/ideas-slice';
import { quotaSlice } from '../voice/quota-slice';
import { scriptsSlice } from '../voice/scripts-slice';

const sliceReducer = combineSlices(
  billingSlice,
  catalogSlice,
  dubsSlice,
  exportSlice,
  generationSlice,
  ideasSlice,
  lifecycleSlice,
  quotaSlice,
  reminderSlice,
  reportsSlice,
  scriptsSlice,
  settingsSlice,
  soundListsSlice,
  userSoundsSlice,
);

type RootState = ReturnType<typeof sliceReducer>;

/** After a deletion, whole or not, the app starts again from what the device holds. */
export function rootReducer(
  state: RootState | undefined,
  action: Action,
): RootState {
  const isReset =
    allDataDeleted.match(action) || deletionAbandoned.match(action);
  return sliceReducer(isReset ? undefined : state, action);
}
