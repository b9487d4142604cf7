import {
  call,
  put,
  select,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import { i18n } from '../i18n/i18n';
import { resolveLanguage } from '../i18n/languages';
import { getServices } from '../services/saga-effects';
import { saveDocument } from '../storage/save-document';
import { defineDocument } from '../storage/stored-document';
import {
  DEFAULT_SETTINGS,
  selectLanguage,
  selectSettings,
  settingsChanged,
  settingsLoaded,
  settingsSchema,
} from './settings-slice';

const settingsDocument = defineDocument('settings', settingsSchema);

function* applyLanguage(): SagaGenerator<void> {
  const language = yield* select(selectLanguage);
  if (language !== i18n.language) {
    yield* call(() => i18n.changeLanguage(language));
  }
}

export function* loadSettings(): SagaGenerator<void> {
  const { storage, device } = yield* getServices();
  const storedSettings = yield* call(settingsDocument.read, storage);
  const language = resolveLanguage(device.getLocale());
  yield* put(
    settingsLoaded(storedSettings ?? { ...DEFAULT_SETTINGS, language }),
  );
  yield* applyLanguage();
}

function* saveSettings(): SagaGenerator<void> {
  yield* applyLanguage();
  yield* saveDocument(settingsDocument, yield* select(selectSettings));
}

export function* watchSettings(): SagaGenerator<void> {
  yield* takeEvery(settingsChanged, saveSettings);
}
