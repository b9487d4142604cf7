import {
  createAction,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Manifest, Sound } from '../api/types';
import {
  connectionRestored,
  relaunchRequested,
} from '../lifecycle/lifecycle-slice';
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
  /** Whether the last download failed for lack of storage. */
  isDiskFull: boolean;
}

export interface CatalogRootState {
  catalog: CatalogState;
}

const NO_SOUNDS: Sound[] = [];

function createInitialState(): CatalogState {
  return {
    manifest: null,
    etag: null,
    isRefreshing: false,
    isUnreachable: false,
    utcDate: getUtcDate(Date.now()),
    audioStatusByPath: {},
    isDiskFull: false,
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
      action: PayloadAction<{
        path: string;
        status: AudioStatus;
        isDiskFull?: boolean;
      }>,
    ) {
      const { path, status, isDiskFull = false } = action.payload;
      state.audioStatusByPath[path] = status;
      state.isDiskFull = isDiskFull;
    },
  },
  extraReducers: builder => {
    builder.addCase(relaunchRequested, createInitialState);
    // The refresh that failed offline says nothing about the API.
    builder.addCase(connectionRestored, state => {
      state.isUnreachable = false;
    });
  },
  selectors: {
    selectManifest: state => state.manifest,
    selectEtag: state => state.etag,
    selectIsRefreshing: state => state.isRefreshing,
    selectIsUnreachable: state => state.isUnreachable,
    selectIsDiskFull: state => state.isDiskFull,
    selectUtcDate: state => state.utcDate,
    selectSounds: state => state.manifest?.sounds ?? NO_SOUNDS,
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
  selectIsDiskFull,
  selectUtcDate,
  selectSounds,
  selectAudioStatus,
} = catalogSlice.selectors;

export const selectSoundsById = createSelector(
  [selectSounds],
  sounds => new Map(sounds.map(sound => [sound.id, sound])),
);

export function selectSoundById(
  state: CatalogRootState,
  soundId: string,
): Sound | undefined {
  return selectSoundsById(state).get(soundId);
}

export const selectDailySound = createSelector(
  [selectManifest, selectUtcDate],
  (manifest, utcDate) => manifest && getDailySound(manifest, utcDate),
);
