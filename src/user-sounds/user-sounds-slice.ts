import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { UserSound } from './user-sound';

const adapter = createEntityAdapter<UserSound>({
  sortComparer: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
});
const { selectAll } = adapter.getSelectors();

const initialState = adapter.getInitialState();

export interface UserSoundsRootState {
  userSounds: typeof initialState;
}

/** Mirrors the stored records: each action follows a successful write. */
export const userSoundsSlice = createSlice({
  name: 'userSounds',
  initialState,
  reducers: {
    userSoundsLoaded: adapter.setAll,
    userSoundStored: adapter.setOne,
    userSoundDeleted: adapter.removeOne,
  },
  selectors: {
    /** Newest first. */
    selectUserSounds: state => selectAll(state),
    selectUserSoundById: (state, soundId: string): UserSound | undefined =>
      state.entities[soundId],
  },
});

export const { userSoundsLoaded, userSoundStored, userSoundDeleted } =
  userSoundsSlice.actions;
export const { selectUserSounds, selectUserSoundById } =
  userSoundsSlice.selectors;
