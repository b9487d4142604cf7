import {
  call,
  delay,
  fork,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import * as v from 'valibot';
import { callApi } from '../api/api-client';
import {
  appForegrounded,
  connectionRestored,
} from '../lifecycle/lifecycle-slice';
import { getServices } from '../services/saga-effects';
import { pruneAudioCache } from './audio-cache';
import { downloadAudio } from './audio-download-saga';
import {
  audioRequested,
  manifestLoaded,
  refreshFinished,
  refreshRequested,
  selectEtag,
  utcDateChanged,
} from './catalog-slice';
import { DAY_MS, getUtcDate } from './daily-sound';
import { manifestDocument } from './manifest-cache';
import { manifestSchema } from './manifest-schema';

const NOT_MODIFIED_STATUS = 304;

export function* loadCatalog(): SagaGenerator<void> {
  const { files, storage } = yield* getServices();
  const cachedManifest = yield* call(manifestDocument.read, storage);
  if (cachedManifest) {
    yield* put(manifestLoaded(cachedManifest));
    // Only at launch, when no screen plays an earlier version. A failure waits for the next one.
    yield* call(() =>
      pruneAudioCache(files, cachedManifest.manifest.sounds).catch(() => {}),
    );
  }
}

function* fetchManifest(): SagaGenerator<void> {
  const { storage } = yield* getServices();
  const etag = yield* select(selectEtag);
  const { data, response } = yield* callApi((client, signal) =>
    client.GET('/manifest', { headers: { 'If-None-Match': etag }, signal }),
  );
  if (response.status === NOT_MODIFIED_STATUS) {
    return;
  }
  const cachedManifest = {
    manifest: v.parse(manifestSchema, data),
    etag: response.headers.get('ETag'),
  };
  yield* put(manifestLoaded(cachedManifest));
  // The catalog works without its cache, so a failed write is not a failed refresh.
  yield* call(() =>
    manifestDocument.write(storage, cachedManifest).catch(() => {}),
  );
}

function* refreshCatalog(): SagaGenerator<void> {
  try {
    yield* fetchManifest();
    yield* put(refreshFinished({ isUnreachable: false }));
  } catch {
    yield* put(refreshFinished({ isUnreachable: true }));
  }
}

function* requestRefresh(): SagaGenerator<void> {
  yield* put(refreshRequested());
}

/** Timers do not run in the background, so the date is also read on each return. */
function* watchUtcDate(): SagaGenerator<never> {
  while (true) {
    yield* race([delay(DAY_MS - (Date.now() % DAY_MS)), take(appForegrounded)]);
    yield* put(utcDateChanged(getUtcDate(Date.now())));
  }
}

export function* watchCatalog(): SagaGenerator<void> {
  yield* takeLatest(refreshRequested, refreshCatalog);
  yield* takeEvery([connectionRestored, appForegrounded], requestRefresh);
  yield* takeEvery(audioRequested, downloadAudio);
  yield* fork(watchUtcDate);
  yield* requestRefresh();
}
