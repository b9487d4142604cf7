import { put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';
import { callApi } from '../api/api-client';
import { selectLanguage } from '../settings/settings-slice';
import { ideasFailed, ideasLoaded, ideasRequested } from './ideas-slice';

function* fetchIdeas(): SagaGenerator<void> {
  const language = yield* select(selectLanguage);
  try {
    const { data } = yield* callApi((client, signal) =>
      client.POST('/voice/ideas', { body: { language }, signal }),
    );
    yield* put(data ? ideasLoaded(data.lines) : ideasFailed());
  } catch {
    yield* put(ideasFailed());
  }
}

export function* watchIdeas(): SagaGenerator<void> {
  yield* takeLatest(ideasRequested, fetchIdeas);
}
