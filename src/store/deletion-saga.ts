import {
  call,
  delay,
  put,
  race,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import { clearCachedEntitlement } from '../billing/entitlement-saga';
import { i18n } from '../i18n/i18n';
import {
  allDataDeleted,
  deletionAbandoned,
  deletionRequested,
  launchStatusChanged,
} from '../lifecycle/lifecycle-slice';
import { getServices } from '../services/saga-effects';
import { showToast } from '../toast/show-toast';

/** Stored while a deletion runs, so that the next launch finishes an interrupted one. */
const DELETION_MARKER_KEY = 'deletionInProgress';
const PENDING_WRITES_TIMEOUT_MS = 30_000;

export function* isDeletionInterrupted(): SagaGenerator<boolean> {
  const { storage } = yield* getServices();
  return (yield* call(() => storage.getItem(DELETION_MARKER_KEY))) !== null;
}

function* waitForWrites(stopWrites: () => Promise<void>): SagaGenerator<void> {
  const { hasTimedOut } = yield* race({
    stopped: call(stopWrites),
    hasTimedOut: delay(PENDING_WRITES_TIMEOUT_MS),
  });
  if (hasTimedOut) {
    throw new Error(`A write exceeded ${PENDING_WRITES_TIMEOUT_MS} ms.`);
  }
}

/**
 * Erases every key and file, whichever domain owns it; the keychain's install id
 * stays. Records go before files, so that no record refers to a missing file.
 */
function* eraseDevice(stopWrites: () => Promise<void>): SagaGenerator<void> {
  const { files, notifications, shareSheet, storage } = yield* getServices();
  // A full disk rejects the marker, and must not prevent the deletion that frees it.
  yield* call(() => storage.setItem(DELETION_MARKER_KEY, '1').catch(() => {}));
  yield* waitForWrites(stopWrites);

  const keys = yield* call(() => storage.getAllKeys());
  yield* call(() =>
    storage.removeMany(keys.filter(key => key !== DELETION_MARKER_KEY)),
  );
  for (const name of yield* call(files.listDirectory, '')) {
    yield* call(files.deletePath, name);
  }
  yield* call(shareSheet.deleteSharedCopy);
  yield* clearCachedEntitlement();
  yield* call(notifications.cancelReminders);
  yield* call(() => storage.removeItem(DELETION_MARKER_KEY));
}

/** Deletes all data; after a failure, waits for the user to retry or give up. */
export function* deleteAllData(
  stopWrites: () => Promise<void>,
): SagaGenerator<void> {
  const { storage } = yield* getServices();
  while (true) {
    yield* put(launchStatusChanged('deleting'));
    try {
      yield* eraseDevice(stopWrites);
      yield* put(allDataDeleted());
      showToast('success', i18n.t('settings.deletion.done'));
      return;
    } catch (error) {
      console.warn('Failed to delete all data.', error);
      yield* put(launchStatusChanged('deletionFailed'));
    }
    const action = yield* take([deletionRequested, deletionAbandoned]);
    if (deletionAbandoned.match(action)) {
      yield* call(() =>
        storage.removeItem(DELETION_MARKER_KEY).catch(console.warn),
      );
      return;
    }
  }
}
