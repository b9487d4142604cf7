import type { PayloadAction } from '@reduxjs/toolkit';
import {
  call,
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
import type { Quota } from '../api/types';
import { selectIsPro } from '../billing/billing-slice';
import {
  appForegrounded,
  connectionRestored,
} from '../lifecycle/lifecycle-slice';
import { getServices } from '../services/saga-effects';
import { defineDocument } from '../storage/stored-document';
import {
  quotaExpired,
  quotaReceived,
  quotaRequested,
  selectQuota,
} from './quota-slice';

const quotaDocument = defineDocument<Quota>(
  'quota',
  v.object({
    periodStart: v.string(),
    used: v.number(),
    limit: v.number(),
    remainingCount: v.number(),
    resetsAt: v.string(),
  }),
);

export function* loadQuota(): SagaGenerator<void> {
  const { storage } = yield* getServices();
  const quota = yield* call(quotaDocument.read, storage);
  if (quota) {
    yield* put(quotaReceived(quota));
  }
}

function* cacheQuota({
  payload: quota,
}: PayloadAction<Quota>): SagaGenerator<void> {
  const { storage } = yield* getServices();
  // The server's count decides, so a failed write loses nothing.
  yield* call(() => quotaDocument.write(storage, quota).catch(() => {}));
}

function* refreshQuota(): SagaGenerator<void> {
  const cachedQuota = yield* select(selectQuota);
  if (cachedQuota && Date.now() >= Date.parse(cachedQuota.resetsAt)) {
    yield* put(quotaExpired());
  }
  if (!(yield* select(selectIsPro))) {
    return;
  }
  try {
    // A generation that finishes first has the newer count.
    const { result } = yield* race({
      result: call(() =>
        callApi((client, signal) => client.GET('/quota', { signal })),
      ),
      newerQuota: take(quotaReceived),
    });
    if (result?.data) {
      yield* put(quotaReceived(result.data));
    }
  } catch {
    // The cached count stays until the server answers.
  }
}

export function* watchQuota(): SagaGenerator<void> {
  yield* takeEvery(quotaReceived, cacheQuota);
  yield* takeLatest(
    [quotaRequested, appForegrounded, connectionRestored],
    refreshQuota,
  );
}
