import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { i18n } from '../i18n/i18n';
import { getServices } from '../services/saga-effects';
import { defineCollection } from '../storage/stored-collection';
import { showToast } from '../toast/show-toast';
import { getNextComposeStep } from './compose-plan';
import { importSources, runComposeStep } from './compose-saga';
import { dubSchema, type Dub } from './dub';
import {
  deleteUnreferencedFiles,
  getDubDirectory,
  isInDubDirectory,
} from './dub-files';
import {
  composeFailed,
  dubsLoaded,
  dubStored,
  selectDubById,
} from './dubs-slice';
import { getErrorCode } from './error-code';
import { selectExportedPath } from './export-slice';

export const dubCollection = defineCollection('dubs', dubSchema);

/** The last written value of each record, by dub id. */
export type StoredDubs = Map<string, Dub>;

/** A failed cleanup loses nothing, and the next launch repeats it. */
export function logCleanupError(error: unknown): void {
  console.warn('Failed to delete unused dub files.', error);
}

/**
 * Writes the record if it changed, and only then deletes the files that it no
 * longer refers to. A stored record therefore never refers to a missing file.
 */
function* storeDub(dubId: string, storedDubs: StoredDubs): SagaGenerator<void> {
  const { files, storage } = yield* getServices();
  const dub = yield* select(selectDubById, dubId);
  if (!dub || !isInDubDirectory(dubId, dub.videoPath)) {
    return;
  }
  if (dub !== storedDubs.get(dubId)) {
    yield* call(dubCollection.write, storage, dub);
    storedDubs.set(dubId, dub);
    yield* put(dubStored({ dubId }));
  }
  const exportedPath = yield* select(selectExportedPath);
  yield* call(() =>
    deleteUnreferencedFiles(files, dub, exportedPath).catch(logCleanupError),
  );
}

/** Removes the record first, so an interruption leaves only an orphaned directory. */
function* eraseDub(dubId: string, storedDubs: StoredDubs): SagaGenerator<void> {
  const { files, storage } = yield* getServices();
  const storedDub = storedDubs.get(dubId);
  if (storedDub) {
    try {
      yield* call(dubCollection.remove, storage, dubId);
      storedDubs.delete(dubId);
    } catch {
      yield* put(dubsLoaded([markInterrupted(storedDub)]));
      showToast('error', i18n.t('dubs.deleteFailed'));
      return;
    }
  }
  yield* call(() =>
    files.deletePath(getDubDirectory(dubId)).catch(logCleanupError),
  );
}

/** No job is running for a dub that was read back, so it cannot still be composing. */
export function markInterrupted(dub: Dub): Dub {
  return dub.status === 'composing' ? { ...dub, status: 'failed' } : dub;
}

function* composeDub(dub: Dub, storedDubs: StoredDubs): SagaGenerator<void> {
  yield* importSources(dub);
  while (true) {
    yield* storeDub(dub.id, storedDubs);
    const currentDub = yield* select(selectDubById, dub.id);
    const step = currentDub && getNextComposeStep(currentDub);
    if (!step || currentDub.status === 'failed') {
      return;
    }
    yield* runComposeStep(currentDub, step);
  }
}

/** Brings a dub's record and files up to date with the store. Never throws. */
export function* syncDub(
  dubId: string,
  storedDubs: StoredDubs,
): SagaGenerator<void> {
  const dub = yield* select(selectDubById, dubId);
  if (!dub) {
    return yield* eraseDub(dubId, storedDubs);
  }
  try {
    yield* composeDub(dub, storedDubs);
  } catch (error) {
    const { device } = yield* getServices();
    const errorCode = yield* call(getErrorCode, error, device);
    yield* put(composeFailed({ dubId, errorCode }));
    try {
      yield* storeDub(dubId, storedDubs);
    } catch {
      showToast('error', i18n.t('common.saveFailed'));
    }
  }
}
