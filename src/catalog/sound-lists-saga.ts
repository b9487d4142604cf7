import {
  call,
  put,
  select,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import * as v from 'valibot';
import { takeRecorded } from '../dubs/take';
import { getServices } from '../services/saga-effects';
import { saveDocument } from '../storage/save-document';
import { defineDocument } from '../storage/stored-document';
import {
  favoritesSchema,
  favoriteToggled,
  selectFavorites,
  selectRecentSoundIds,
  soundListsLoaded,
} from './sound-lists-slice';

const favoritesDocument = defineDocument('favorites', favoritesSchema);
const recentSoundsDocument = defineDocument(
  'recent-sounds',
  v.array(v.string()),
);

export function* loadSoundLists(): SagaGenerator<void> {
  const { storage } = yield* getServices();
  const favorites = yield* call(favoritesDocument.read, storage);
  const recentSoundIds = yield* call(recentSoundsDocument.read, storage);
  yield* put(
    soundListsLoaded({
      favorites: favorites ?? [],
      recentSoundIds: recentSoundIds ?? [],
    }),
  );
}

function* saveFavorites(): SagaGenerator<void> {
  yield* saveDocument(favoritesDocument, yield* select(selectFavorites));
}

function* saveRecentSounds(): SagaGenerator<void> {
  const { storage } = yield* getServices();
  const soundIds = yield* select(selectRecentSoundIds);
  // The user did not ask for this write, so its failure is not reported.
  yield* call(() =>
    recentSoundsDocument.write(storage, soundIds).catch(() => {}),
  );
}

export function* watchSoundLists(): SagaGenerator<void> {
  yield* takeEvery(favoriteToggled, saveFavorites);
  yield* takeEvery(takeRecorded, saveRecentSounds);
}
