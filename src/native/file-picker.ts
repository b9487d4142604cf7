import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { FilePicker } from '../services/file-picker';
import { deleteIfExists } from './delete-if-exists';
import {
  getMediaExtension,
  movePickedFile,
  toAbsolutePath,
} from './move-picked-file';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: [types.audio, types.video] });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const filePicker: FilePicker = {
  async pickMediaFile() {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    // The original's name can hold any character, so it never becomes part of a path.
    const fileName = `picked.${getMediaExtension(document.name ?? '')}`;
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const path = await movePickedFile(copy.localUri);
    // keepLocalCopy creates a directory for each call.
    const copyDirectory = toAbsolutePath(copy.localUri).slice(
      0,
      -fileName.length,
    );
    await deleteIfExists(copyDirectory);
    return { path, name: document.name };
  },
};
