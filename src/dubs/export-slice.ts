import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { relaunchRequested } from '../lifecycle/lifecycle-slice';

export type ExportDestination = 'gallery' | 'share';

export interface ExportRequest {
  dubId: string;
  destination: ExportDestination;
}

interface ExportState {
  activeRequest: ExportRequest | null;
  /** The file last handed to the system, which another app may still be reading. */
  exportedPath: string | null;
  isPermissionNoticeOpen: boolean;
}

const initialState: ExportState = {
  activeRequest: null,
  exportedPath: null,
  isPermissionNoticeOpen: false,
};

export const exportSlice = createSlice({
  name: 'dubExport',
  initialState,
  reducers: {
    exportStarted(state, action: PayloadAction<ExportRequest>) {
      state.activeRequest = action.payload;
    },
    exportedPathChanged(state, action: PayloadAction<string>) {
      state.exportedPath = action.payload;
    },
    exportFinished(state) {
      state.activeRequest = null;
    },
    galleryPermissionDenied(state) {
      state.isPermissionNoticeOpen = true;
    },
    permissionNoticeClosed(state) {
      state.isPermissionNoticeOpen = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(relaunchRequested, () => initialState);
  },
  selectors: {
    selectActiveExport: state => state.activeRequest,
    selectExportedPath: state => state.exportedPath,
    selectIsPermissionNoticeOpen: state => state.isPermissionNoticeOpen,
  },
});

export const exportRequested = createAction<ExportRequest>(
  'dubExport/exportRequested',
);

export const {
  exportStarted,
  exportedPathChanged,
  exportFinished,
  galleryPermissionDenied,
  permissionNoticeClosed,
} = exportSlice.actions;
export const {
  selectActiveExport,
  selectExportedPath,
  selectIsPermissionNoticeOpen,
} = exportSlice.selectors;
