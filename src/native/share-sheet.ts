import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from '../services/sharing';
import { deleteIfExists } from './delete-if-exists';
import { resolvePath, toFileUri } from './paths';

/** Android's file provider serves only the cache directory. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/** A copy outlives its share sheet, because the receiving app can read it later. */
export function deleteSharedCopy(): Promise<void> {
  return deleteIfExists(SHARE_DIRECTORY);
}

export const shareSheet: ShareSheet = {
  deleteSharedCopy,
  async shareVideo(path, fileName) {
    const copyPath = `${SHARE_DIRECTORY}/${fileName}`;
    await deleteSharedCopy();
    await mkdir(SHARE_DIRECTORY);
    await copyFile(resolvePath(path), copyPath);

    const { success } = await Share.open({
      url: toFileUri(copyPath),
      type: 'video/mp4',
      failOnCancel: false,
    });
    // On Android, `success` is also false after most completed shares, because it
    // is the receiving app's activity result. Reporting a share keeps the dub.
    return success || Platform.OS === 'android' ? 'shared' : 'cancelled';
  },
};
