import {
  call,
  fork,
  put,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import { v4 as createUuid } from 'uuid';
import { callApi } from '../api/api-client';
import type { GeneratedSound } from '../api/types';
import { getServices } from '../services/saga-effects';
import { selectLanguage } from '../settings/settings-slice';
import {
  createTemporaryPath,
  deleteTemporaryFiles,
} from '../storage/temporary-files';
import { normalizeName } from '../user-sounds/user-sound';
import {
  generationDismissed,
  generationFinished,
  generationRequested,
  type GenerationState,
} from './generation-slice';
import { quotaReceived } from './quota-slice';
import { getTurnLength, getVoiceIds, type Script } from './script';
import { sendScript, type GenerationRequest } from './send-script';

function* storeSound(
  script: Script,
  { audioBase64, durationMs, transcript, waveformPeaks }: GeneratedSound,
): SagaGenerator<GenerationState> {
  const { files } = yield* getServices();
  const temporaryPath = createTemporaryPath('m4a');
  try {
    yield* call(files.writeBase64File, temporaryPath, audioBase64);
  } catch {
    return { status: 'not_stored' };
  }
  const texts = script.turns.map(({ text }) => text.trim());
  return {
    status: 'generated',
    draft: {
      id: createUuid(),
      kind: script.kind,
      name: normalizeName(texts[0]),
      sourceText: texts.join('\n'),
      voiceIds: getVoiceIds(script),
      moodIds: script.turns.map(({ moodId }) => moodId),
      temporaryPath,
      durationMs,
      transcript,
      waveformPeaks,
    },
  };
}

function* requestSound(
  request: GenerationRequest,
): SagaGenerator<GenerationState> {
  const { data, error } = yield* callApi((client, signal) =>
    sendScript(client, request, signal),
  );
  if (data) {
    yield* put(quotaReceived(data.quota));
    return yield* storeSound(request.script, data);
  }
  switch (error?.code) {
    case 'quota_exceeded':
      yield* put(quotaReceived(error.quota));
      return { status: 'idle' };
    case 'nothing_to_say':
      return { status: 'nothing_to_say', turnIndex: error.turnIndex };
    case 'rate_limited':
    case 'speech_too_long':
      return { status: error.code };
    default:
      return { status: 'failed' };
  }
}

function* generateSound(
  request: GenerationRequest,
): SagaGenerator<GenerationState> {
  const turnIndex = request.script.turns.findIndex(
    turn => getTurnLength(turn) === 0,
  );
  if (turnIndex !== -1) {
    return { status: 'nothing_to_say', turnIndex };
  }
  try {
    return yield* requestSound(request);
  } catch {
    return { status: 'failed' };
  }
}

export function* watchGeneration(): SagaGenerator<never> {
  const { files } = yield* getServices();
  // Repeating this request reuses its key, so a response that was lost is not charged twice.
  let unfinishedRequest: GenerationRequest | undefined;
  while (true) {
    const { payload: script } = yield* take(generationRequested);
    const language = yield* select(selectLanguage);
    const request: GenerationRequest =
      unfinishedRequest?.script === script &&
      unfinishedRequest.language === language
        ? unfinishedRequest
        : { script, language, idempotencyKey: createUuid() };
    unfinishedRequest = request;

    const { outcome } = yield* race({
      outcome: call(generateSound, request),
      dismissal: take(generationDismissed),
    });
    if (outcome) {
      yield* put(generationFinished(outcome));
    }
    if (outcome?.status === 'generated') {
      unfinishedRequest = undefined;
      yield* take(generationDismissed);
      yield* fork(deleteTemporaryFiles, files, [outcome.draft.temporaryPath]);
    }
  }
}
