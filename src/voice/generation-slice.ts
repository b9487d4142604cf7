import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { UserSoundDraft } from '../user-sounds/user-sound';
import type { Script } from './script';
import {
  turnAdded,
  turnEdited,
  turnRemoved,
  voiceSelected,
} from './scripts-slice';

export type GenerationState =
  | {
      status:
        | 'idle'
        | 'generating'
        | 'failed'
        | 'rate_limited'
        | 'speech_too_long'
        | 'not_stored';
    }
  | { status: 'nothing_to_say'; turnIndex: number }
  | { status: 'generated'; draft: UserSoundDraft };

const IDLE_STATE = { status: 'idle' } as GenerationState;

export const generationSlice = createSlice({
  name: 'generation',
  initialState: IDLE_STATE,
  reducers: {
    generationRequested: (
      _state,
      _action: PayloadAction<Script>,
    ): GenerationState => ({ status: 'generating' }),
    generationFinished: (_state, action: PayloadAction<GenerationState>) =>
      action.payload,
    /** Cancels a running generation, and deletes a generated sound's temporary file. */
    generationDismissed: () => IDLE_STATE,
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(turnAdded, turnEdited, turnRemoved, voiceSelected),
      state =>
        state.status === 'generating' || state.status === 'generated'
          ? state
          : IDLE_STATE,
    ),
  selectors: {
    selectGeneration: state => state,
  },
});

export const { generationRequested, generationFinished, generationDismissed } =
  generationSlice.actions;
export const { selectGeneration } = generationSlice.selectors;
