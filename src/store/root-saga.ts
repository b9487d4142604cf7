import {
  all,
  call,
  put,
  race,
  setContext,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import { createApiClient } from '../api/api-client';
import { loadInstallId } from '../api/install-id';
import { watchBilling } from '../billing/billing-saga';
import { loadEntitlement } from '../billing/entitlement-saga';
import { loadCatalog, watchCatalog } from '../catalog/catalog-saga';
import { loadSoundLists, watchSoundLists } from '../catalog/sound-lists-saga';
import { loadDubs, watchDubs } from '../dubs/dubs-saga';
import { watchLifecycle } from '../lifecycle/lifecycle-saga';
import {
  deletionRequested,
  launchStatusChanged,
  relaunchRequested,
} from '../lifecycle/lifecycle-slice';
import { watchReminder } from '../reminder/reminder-saga';
import { loadReports, watchReports } from '../reports/reports-saga';
import { createRevocableServices } from '../services/revocable-services';
import { getServices } from '../services/saga-effects';
import type { Services } from '../services/services';
import { loadSettings, watchSettings } from '../settings/settings-saga';
import { resetTemporaryDirectory } from '../storage/temporary-files';
import { loadUserSounds } from '../user-sounds/user-sounds-saga';
import { watchGeneration } from '../voice/generation-saga';
import { watchIdeas } from '../voice/ideas-saga';
import { loadQuota, watchQuota } from '../voice/quota-saga';
import { deleteAllData, isDeletionInterrupted } from './deletion-saga';

type Saga = () => SagaGenerator<unknown>;

/** These read the device only, and finish before the first screen shows. */
const LOADERS: Saga[] = [
  loadCatalog,
  loadDubs,
  loadEntitlement,
  loadReports,
  loadQuota,
  loadSettings,
  loadSoundLists,
  loadUserSounds,
];

const WATCHERS: Saga[] = [
  watchBilling,
  watchCatalog,
  watchDubs,
  watchGeneration,
  watchIdeas,
  watchLifecycle,
  watchQuota,
  watchReminder,
  watchReports,
  watchSettings,
  watchSoundLists,
];

function* runApp(): SagaGenerator<void> {
  const { files, network, secureStorage } = yield* getServices();
  const installId = yield* call(loadInstallId, secureStorage);
  yield* setContext({ apiClient: createApiClient(network, installId) });
  yield* call(resetTemporaryDirectory, files);
  yield* all(LOADERS.map(loader => call(loader)));
  if (yield* isDeletionInterrupted()) {
    yield* put(deletionRequested());
    return;
  }
  yield* all([
    ...WATCHERS.map(watcher => call(watcher)),
    put(launchStatusChanged('ready')),
  ]);
}

/** An unhandled error stops every saga, so the app offers a relaunch instead of a dead screen. */
function* superviseApp(services: Services): SagaGenerator<never> {
  yield* setContext({ services });
  while (true) {
    try {
      yield* call(runApp);
    } catch (error) {
      console.error(error);
      yield* put(launchStatusChanged('failed'));
    }
    yield* take(relaunchRequested);
    yield* put(launchStatusChanged('loading'));
  }
}

/** Runs the app until a deletion, which cancels every saga and blocks their writes first. */
export function* runRootSaga(): SagaGenerator<never> {
  while (true) {
    const { services, revoke } = createRevocableServices(yield* getServices());
    yield* race([take(deletionRequested), call(superviseApp, services)]);
    yield* deleteAllData(revoke);
  }
}
