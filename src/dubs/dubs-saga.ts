import type { PayloadAction, Action } from '@reduxjs/toolkit';
import {
  call,
  put,
  select,
  take,
  takeEvery,
  takeLeading,
  type SagaGenerator,
} from 'typed-redux-saga';
import { appForegrounded } from '../lifecycle/lifecycle-slice';
import { getServices } from '../services/saga-effects';
import { deleteOrphanedDirectories } from './dub-files';
import {
  composeRequested,
  dubDeleted,
  dubEdited,
  dubsLoaded,
  dubStored,
  editsReverted,
  selectComposeErrorCodes,
  selectDubEntities,
  selectDubIds,
  selectIsConfirmed,
} from './dubs-slice';
import { exportDub } from './export-saga';
import { exportRequested } from './export-slice';
import {
  dubCollection,
  logCleanupError,
  markInterrupted,
  syncDub,
} from './sync-dub-saga';
import { takeRecorded, type Take } from './take';

export function* loadDubs(): SagaGenerator<void> {
  const { files, storage } = yield* getServices();
  const { items, storedIds } = yield* call(dubCollection.readAll, storage);
  yield* put(dubsLoaded(items.map(markInterrupted)));
  yield* call(() =>
    deleteOrphanedDirectories(files, storedIds).catch(logCleanupError),
  );
}

function* deleteReplacedDub({
  payload: { dubId, replacedDubId },
}: PayloadAction<Take>): SagaGenerator<void> {
  if (replacedDubId === undefined) {
    return;
  }
  yield* take(
    (action: Action) =>
      dubStored.match(action) && action.payload.dubId === dubId,
  );
  if (!(yield* select(selectIsConfirmed, replacedDubId))) {
    yield* put(dubDeleted({ dubId: replacedDubId }));
  }
}

/** iOS fails a render in the background, and a user who left may have freed space. */
function* retryFailedComposes(): SagaGenerator<void> {
  for (const dubId of Object.keys(yield* select(selectComposeErrorCodes))) {
    yield* put(composeRequested({ dubId }));
  }
}

export function* watchDubs(): SagaGenerator<void> {
  const storedDubs = new Map(Object.entries(yield* select(selectDubEntities)));
  const requestedIds = new Set<string>();
  const activeIds = new Set<string>();

  /** Runs one sync at a time per dub; a request during a sync repeats it. */
  function* requestSync(dubId: string): SagaGenerator<void> {
    requestedIds.add(dubId);
    if (activeIds.has(dubId)) {
      return;
    }
    activeIds.add(dubId);
    while (requestedIds.delete(dubId)) {
      yield* syncDub(dubId, storedDubs);
    }
    activeIds.delete(dubId);
  }

  yield* takeEvery(takeRecorded, deleteReplacedDub);
  yield* takeEvery(
    [takeRecorded, dubEdited, editsReverted, composeRequested, dubDeleted],
    ({ payload }: PayloadAction<{ dubId: string }>) =>
      requestSync(payload.dubId),
  );
  yield* takeLeading(exportRequested, exportDub);
  yield* takeEvery(appForegrounded, retryFailedComposes);

  // Finishes the rebuilds and cleanups that the last launch left incomplete.
  for (const dubId of yield* select(selectDubIds)) {
    yield* call(requestSync, dubId);
  }
}
