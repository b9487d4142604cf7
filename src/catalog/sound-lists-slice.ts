import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as v from 'valibot';
import { takeRecorded } from '../dubs/take';

const MAX_RECENT_COUNT = 12;

export const favoritesSchema = v.array(
  v.object({ soundId: v.string(), addedAt: v.string() }),
);

type Favorite = v.InferOutput<typeof favoritesSchema>[number];

/** Both lists keep the id of a sound that left the catalog, since it may return. */
interface SoundListsState {
  favorites: Favorite[];
  /** The library sounds last dubbed, newest first. */
  recentSoundIds: string[];
}

export interface SoundListsRootState {
  soundLists: SoundListsState;
}

const initialState: SoundListsState = { favorites: [], recentSoundIds: [] };

export const soundListsSlice = createSlice({
  name: 'soundLists',
  initialState,
  reducers: {
    soundListsLoaded: (_state, action: PayloadAction<SoundListsState>) =>
      action.payload,
    favoriteToggled: {
      prepare: (soundId: string) => ({
        payload: { soundId, addedAt: new Date().toISOString() },
      }),
      reducer({ favorites }, { payload }: PayloadAction<Favorite>) {
        const index = favorites.findIndex(
          ({ soundId }) => soundId === payload.soundId,
        );
        if (index === -1) {
          favorites.push(payload);
        } else {
          favorites.splice(index, 1);
        }
      },
    },
  },
  extraReducers: builder => {
    builder.addCase(takeRecorded, (state, { payload }) => {
      const { type, id } = payload.sound.ref;
      if (type === 'library') {
        const soundIds = new Set([id, ...state.recentSoundIds]);
        state.recentSoundIds = [...soundIds].slice(0, MAX_RECENT_COUNT);
      }
    });
  },
  selectors: {
    selectFavorites: state => state.favorites,
    selectRecentSoundIds: state => state.recentSoundIds,
  },
});

export const { soundListsLoaded, favoriteToggled } = soundListsSlice.actions;
export const { selectFavorites, selectRecentSoundIds } =
  soundListsSlice.selectors;

export const selectFavoriteIds = createSelector(
  [selectFavorites],
  favorites => new Set(favorites.map(({ soundId }) => soundId)),
);
