import type { PayloadAction } from '@reduxjs/toolkit';
import {
  call,
  delay,
  put,
  select,
  takeEvery,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import { callApi } from '../api/api-client';
import { i18n } from '../i18n/i18n';
import {
  appForegrounded,
  connectionRestored,
  launchStatusChanged,
  selectIsOnline,
} from '../lifecycle/lifecycle-slice';
import { getServices } from '../services/saga-effects';
import { defineCollection } from '../storage/stored-collection';
import { showToast } from '../toast/show-toast';
import { reportSchema, type Report } from './report';
import {
  reportQueued,
  reportSent,
  reportsLoaded,
  selectReports,
} from './reports-slice';

const INITIAL_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

const reportCollection = defineCollection('reports', reportSchema);

export function* loadReports(): SagaGenerator<void> {
  const { storage } = yield* getServices();
  const { items } = yield* call(reportCollection.readAll, storage);
  yield* put(reportsLoaded(items));
}

function* storeReport({
  payload: report,
}: PayloadAction<Report>): SagaGenerator<void> {
  const { storage } = yield* getServices();
  try {
    yield* call(reportCollection.write, storage, report);
  } catch {
    showToast('error', i18n.t('common.saveFailed'));
  }
}

/** Returns whether the server stored the report. A repeat is safe: it stores each id once. */
function* sendReport(report: Report): SagaGenerator<boolean> {
  const { id, targetType, targetId, reason, note, sentAt, transcriptText } =
    report;
  const body = {
    id,
    targetType,
    targetId,
    reason,
    note,
    sentAt,
    transcriptText,
  };
  try {
    const { response } = yield* callApi((client, signal) =>
      client.POST('/reports', { body, signal }),
    );
    return response.ok;
  } catch {
    return false;
  }
}

/** Returns whether the queue is empty. One refused report does not block the others. */
function* sendQueuedReports(): SagaGenerator<boolean> {
  let isQueueEmpty = true;
  for (const report of yield* select(selectReports)) {
    if (report.status === 'sent') {
      continue;
    }
    if (yield* sendReport(report)) {
      yield* put(reportSent({ ...report, status: 'sent' }));
    } else {
      isQueueEmpty = false;
    }
  }
  return isQueueEmpty;
}

function* sendWithBackoff(): SagaGenerator<void> {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  while ((yield* select(selectIsOnline)) && !(yield* sendQueuedReports())) {
    yield* delay(retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }
}

export function* watchReports(): SagaGenerator<void> {
  yield* takeEvery([reportQueued, reportSent], storeReport);
  yield* takeLatest(
    [launchStatusChanged, reportQueued, connectionRestored, appForegrounded],
    sendWithBackoff,
  );
}
