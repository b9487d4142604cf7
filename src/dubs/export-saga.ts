import type { PayloadAction } from '@reduxjs/toolkit';
import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { i18n } from '../i18n/i18n';
import { getServices } from '../services/saga-effects';
import { showToast } from '../toast/show-toast';
import { getCurrentOutputPath, type Dub } from './dub';
import {
  composeRequested,
  dubConfirmed,
  selectComposeErrorCode,
  selectDubById,
} from './dubs-slice';
import { getErrorCode } from './error-code';
import {
  exportedPathChanged,
  exportFinished,
  exportStarted,
  galleryPermissionDenied,
  type ExportRequest,
} from './export-slice';
import { getShareFileName } from './share-file-name';
import { waitForState } from './wait-for-state';

/** Returns the dub once its output has the latest edits, its compose fails or it is deleted. */
function* waitForCompose(dubId: string): SagaGenerator<Dub | undefined> {
  yield* put(composeRequested({ dubId }));
  yield* waitForState(state => {
    const dub = selectDubById(state, dubId);
    return (
      !dub ||
      getCurrentOutputPath(dub) !== null ||
      selectComposeErrorCode(state, dubId) !== undefined
    );
  });
  return yield* select(selectDubById, dubId);
}

function* saveToGallery(dub: Dub, path: string): SagaGenerator<void> {
  const { gallery } = yield* getServices();
  if ((yield* call(gallery.saveVideo, path)) === 'permission_denied') {
    yield* put(galleryPermissionDenied());
    return;
  }
  yield* put(dubConfirmed({ dubId: dub.id }));
  showToast('success', i18n.t('dubs.savedToGallery'));
}

function* shareClip(dub: Dub, path: string): SagaGenerator<void> {
  const { shareSheet } = yield* getServices();
  const fileName = getShareFileName(dub.title);
  if ((yield* call(shareSheet.shareVideo, path, fileName)) === 'shared') {
    yield* put(dubConfirmed({ dubId: dub.id }));
  }
}

export function* exportDub({
  payload: request,
}: PayloadAction<ExportRequest>): SagaGenerator<void> {
  const failureMessage = i18n.t(`dubs.exportFailed.${request.destination}`);
  yield* put(exportStarted(request));
  try {
    const dub = yield* waitForCompose(request.dubId);
    const path = dub && getCurrentOutputPath(dub);
    if (path) {
      yield* put(exportedPathChanged(path));
      yield* request.destination === 'gallery'
        ? saveToGallery(dub, path)
        : shareClip(dub, path);
    } else if (dub) {
      showToast('error', failureMessage);
    }
  } catch (error) {
    const { device } = yield* getServices();
    const isDiskFull =
      (yield* call(getErrorCode, error, device)) === 'disk_full';
    showToast(
      'error',
      isDiskFull ? i18n.t('dubs.exportFailed.diskFull') : failureMessage,
    );
  }
  yield* put(exportFinished());
}
