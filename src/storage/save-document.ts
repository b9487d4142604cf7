import { call, type SagaGenerator } from 'typed-redux-saga';
import { i18n } from '../i18n/i18n';
import { getServices } from '../services/saga-effects';
import { showToast } from '../toast/show-toast';
import type { StoredDocument } from './stored-document';

/** Writes a document that the user changed, and tells them when the write fails. */
export function* saveDocument<Data>(
  storedDocument: StoredDocument<Data>,
  data: Data,
): SagaGenerator<void> {
  const { storage } = yield* getServices();
  try {
    yield* call(() => storedDocument.write(storage, data));
  } catch {
    showToast('error', i18n.t('common.saveFailed'));
  }
}
