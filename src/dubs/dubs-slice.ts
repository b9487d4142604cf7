import {
  createAction,
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { relaunchRequested } from '../lifecycle/lifecycle-slice';
import type { MediaErrorCode } from '../services/media-engine';
import {
  createDub,
  getEdits,
  hasSameEdits,
  type Dub,
  type DubEdits,
} from './dub';
import { takeRecorded } from './take';

type DubAction<Details = unknown> = PayloadAction<{ dubId: string } & Details>;

const dubsAdapter = createEntityAdapter<Dub>({
  sortComparer: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
});

/** The entities are stored; the other members last for one launch. */
const initialState = dubsAdapter.getInitialState({
  /** The edits that Discard reverts to. An unconfirmed dub has no entry. */
  savedEditsById: {} as Record<string, DubEdits | undefined>,
  percentById: {} as Record<string, number | undefined>,
  errorCodeById: {} as Record<string, MediaErrorCode | undefined>,
});

type DubsState = typeof initialState;

export interface DubsRootState {
  dubs: DubsState;
}

function updateDub(
  state: DubsState,
  dubId: string,
  changes: Partial<Dub>,
): void {
  const dub = state.entities[dubId];
  if (dub) {
    Object.assign(dub, changes);
  }
}

function clearFailure(state: DubsState, dubId: string): void {
  delete state.errorCodeById[dubId];
  if (state.entities[dubId]?.status === 'failed') {
    updateDub(state, dubId, { status: 'composing' });
  }
}

export const dubsSlice = createSlice({
  name: 'dubs',
  initialState,
  reducers: {
    dubsLoaded(state, { payload: dubs }: PayloadAction<Dub[]>) {
      dubsAdapter.setMany(state, dubs);
      for (const dub of dubs) {
        state.savedEditsById[dub.id] = getEdits(dub);
      }
    },
    dubEdited(state, { payload }: DubAction<{ edits: Partial<DubEdits> }>) {
      updateDub(state, payload.dubId, payload.edits);
      clearFailure(state, payload.dubId);
    },
    editsReverted(state, { payload: { dubId } }: DubAction) {
      updateDub(state, dubId, state.savedEditsById[dubId] ?? {});
      clearFailure(state, dubId);
    },
    dubConfirmed(state, { payload: { dubId } }: DubAction) {
      const dub = state.entities[dubId];
      state.savedEditsById[dubId] = dub && getEdits(dub);
    },
    dubDeleted(state, { payload: { dubId } }: DubAction) {
      dubsAdapter.removeOne(state, dubId);
      delete state.savedEditsById[dubId];
      delete state.percentById[dubId];
      delete state.errorCodeById[dubId];
    },
    composeRequested(state, { payload: { dubId } }: DubAction) {
      clearFailure(state, dubId);
    },
    composeProgressed(state, { payload }: DubAction<{ percent: number }>) {
      state.percentById[payload.dubId] = payload.percent;
    },
    composeFailed(
      state,
      {
        payload: { dubId, errorCode },
      }: DubAction<{ errorCode: MediaErrorCode }>,
    ) {
      state.errorCodeById[dubId] = errorCode;
      delete state.percentById[dubId];
      if (state.entities[dubId]?.status === 'composing') {
        updateDub(state, dubId, { status: 'failed' });
      }
    },
    dubFilesChanged(state, { payload }: DubAction<{ changes: Partial<Dub> }>) {
      updateDub(state, payload.dubId, payload.changes);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(takeRecorded, (state, { payload }) => {
        dubsAdapter.addOne(state, createDub(payload, payload.createdAt));
      })
      .addCase(relaunchRequested, () => initialState);
  },
  selectors: {
    /** Newest first. */
    selectDubIds: state => state.ids,
    selectDubEntities: state => state.entities,
    selectDubById: (state, dubId: string): Dub | undefined =>
      state.entities[dubId],
    selectIsConfirmed: (state, dubId: string) =>
      state.savedEditsById[dubId] !== undefined,
    /** True for an unconfirmed dub, and for edits made since the last confirmation. */
    selectHasUnsavedChanges: (state, dubId: string) =>
      dubId in state.entities &&
      !hasSameEdits(state.entities[dubId], state.savedEditsById[dubId] ?? null),
    selectComposePercent: (state, dubId: string) =>
      state.percentById[dubId] ?? 0,
    selectComposeErrorCode: (state, dubId: string) =>
      state.errorCodeById[dubId],
    selectComposeErrorCodes: state => state.errorCodeById,
  },
});

/** The dub's record was written, so its recording survives a relaunch. */
export const dubStored = createAction<{ dubId: string }>('dubs/dubStored');

export const {
  dubsLoaded,
  dubEdited,
  editsReverted,
  dubConfirmed,
  dubDeleted,
  composeRequested,
  composeProgressed,
  composeFailed,
  dubFilesChanged,
} = dubsSlice.actions;
export const {
  selectDubIds,
  selectDubEntities,
  selectDubById,
  selectIsConfirmed,
  selectHasUnsavedChanges,
  selectComposePercent,
  selectComposeErrorCode,
  selectComposeErrorCodes,
} = dubsSlice.selectors;
