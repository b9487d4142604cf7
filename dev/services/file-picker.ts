import type { FilePicker, PickedFile } from '../../src/services/file-picker';
import { createTemporaryPath } from '../../src/storage/temporary-files';
import { writeEntry } from './blob-store';
import { chooseFile } from './choose-file';

export async function pickFile(accept: string): Promise<PickedFile | null> {
  const file = await chooseFile(accept);
  if (!file) {
    return null;
  }
  // A browser detects the format from the content, whatever the extension.
  const path = createTemporaryPath('mp4');
  // A `File` only refers to the original, which the user can change or delete.
  await writeEntry(path, new Blob([await file.arrayBuffer()]));
  return { path, name: file.name };
}

export const filePicker: FilePicker = {
  pickMediaFile: () => pickFile('audio/*,video/*'),
};
