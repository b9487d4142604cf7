import type { PayloadAction } from '@reduxjs/toolkit';
import {
  call,
  delay,
  put,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import { REQUEST_TIMEOUT_MS } from '../api/api-client';
import type { Sound } from '../api/types';
import { getErrorCode } from '../dubs/error-code';
import { selectIsOnline } from '../lifecycle/lifecycle-slice';
import { DownloadError } from '../services/files';
import { callAbortable, getServices } from '../services/saga-effects';
import { createTemporaryPath } from '../storage/temporary-files';
import { AUDIO_CACHE_DIRECTORY, getAudioCachePath } from './audio-cache';
import {
  audioStatusChanged,
  refreshFinished,
  refreshRequested,
  selectAudioStatus,
  selectSoundById,
} from './catalog-slice';

/** An expired signature, and a version that is no longer published. */
const STALE_URL_STATUSES: (number | null)[] = [403, 404];

function* downloadToCache(sound: Sound): SagaGenerator<void> {
  const { files, network } = yield* getServices();
  const url = network.apiUrl + sound.audioUrl;
  const temporaryPath = createTemporaryPath('m4a');
  const { hasTimedOut } = yield* race({
    download: call(() =>
      callAbortable(signal => files.downloadFile(url, temporaryPath, signal)),
    ),
    hasTimedOut: delay(REQUEST_TIMEOUT_MS),
  });
  if (hasTimedOut) {
    throw new DownloadError(
      null,
      `The download of sound ${sound.id} exceeded ${REQUEST_TIMEOUT_MS} ms.`,
    );
  }
  yield* call(files.createDirectory, AUDIO_CACHE_DIRECTORY);
  yield* call(files.moveFile, temporaryPath, getAudioCachePath(sound));
}

/** Downloads the audio; when its URL is stale, refreshes the manifest and tries once more. */
function* downloadWithCurrentUrl(sound: Sound): SagaGenerator<void> {
  try {
    yield* downloadToCache(sound);
  } catch (error) {
    if (
      !(error instanceof DownloadError) ||
      !STALE_URL_STATUSES.includes(error.status)
    ) {
      throw error;
    }
    yield* put(refreshRequested());
    yield* take(refreshFinished);
    const currentSound = yield* select(selectSoundById, sound.id);
    if (currentSound?.version !== sound.version) {
      throw error;
    }
    yield* downloadToCache(currentSound);
  }
}

/** A write that fails mid-download looks like a lost connection, so the free space decides. */
function* reportFailure(path: string, error: unknown): SagaGenerator<void> {
  const { device } = yield* getServices();
  const isDiskFull =
    (yield* select(selectIsOnline)) &&
    (yield* call(getErrorCode, error, device)) === 'disk_full';
  const isOffline =
    !isDiskFull && error instanceof DownloadError && error.status === null;
  const status = isOffline ? 'offline' : 'failed';
  yield* put(audioStatusChanged({ path, status, isDiskFull }));
}

export function* downloadAudio({
  payload: sound,
}: PayloadAction<Sound>): SagaGenerator<void> {
  const currentStatus = yield* select(selectAudioStatus, sound);
  if (currentStatus === 'downloading' || currentStatus === 'ready') {
    return;
  }
  const { files } = yield* getServices();
  const path = getAudioCachePath(sound);
  yield* put(audioStatusChanged({ path, status: 'downloading' }));
  try {
    if (!(yield* call(files.exists, path))) {
      yield* downloadWithCurrentUrl(sound);
    }
    yield* put(audioStatusChanged({ path, status: 'ready' }));
  } catch (error) {
    yield* reportFailure(path, error);
  }
}
