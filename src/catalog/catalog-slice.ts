import {
  createAction,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Manifest, Sound } from '../api/types';
import type { AudioStatus } from '../sounds/dubbable-sound';
import { getAudioCachePath } from './audio-cache';
import { getDailySound, getUtcDate } from './daily-sound';
import type { CachedManifest } from './manifest-cache';

interface CatalogState {
  manifest: Manifest | null;
  etag: string | null;
  isRefreshing: boolean;
  /** Whether the last refresh failed. */
  isUnreachable: boolean;
  utcDate: string;
  audioStatusByPath: Partial<Record<string, AudioStatus>>;
}

export interface CatalogRootState {
  catalog: CatalogState;
}

function createInitialState(): CatalogState {
  return {
    manifest: null,
    etag: null,
    isRefreshing: false,
    isUnreachable: false,
    utcDate: getUtcDate(Date.now()),
    audioStatusByPath: {},
  };
}

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: createInitialState,
  reducers: {
    manifestLoaded(state, action: PayloadAction<CachedManifest>) {
      state.manifest = action.payload.manifest;
      state.etag = action.payload.etag;
    },
    refreshRequested(state) {
      state.isRefreshing = true;
    },
    refreshFinished(state, action: PayloadAction<{ isUnreachable: boolean }>) {
      state.isRefreshing = false;
      state.isUnreachable = action.payload.isUnreachable;
    },
    utcDateChanged(state, action: PayloadAction<string>) {
      state.utcDate = action.payload;
    },
    audioStatusChanged(
      state,
      action: PayloadAction<{ path: string; status: AudioStatus }>,
    ) {
      state.audioStatusByPath[action.payload.path] = action.payload.status;
    },
  },
  selectors: {
    selectManifest: state => state.manifest,
    selectEtag: state => state.etag,
    selectIsRefreshing: state => state.isRefreshing,
    selectIsUnreachable: state => state.isUnreachable,
    selectUtcDate: state => state.utcDate,
    selectSoundById: (state, soundId: string) =>
      state.manifest?.sounds.find(({ id }) => id === soundId),
    selectAudioStatus: (state, sound: Sound) =>
      state.audioStatusByPath[getAudioCachePath(sound)],
  },
});

export const audioRequested = createAction<Sound>('catalog/audioRequested');

export const {
  manifestLoaded,
  refreshRequested,
  refreshFinished,
  utcDateChanged,
  audioStatusChanged,
} = catalogSlice.actions;
export const {
  selectManifest,
  selectEtag,
  selectIsRefreshing,
  selectIsUnreachable,
  selectUtcDate,
  selectSoundById,
  selectAudioStatus,
} = catalogSlice.selectors;

export const selectDailySound = createSelector(
  [selectManifest, selectUtcDate],
  (manifest, utcDate) => manifest && getDailySound(manifest, utcDate),
);
