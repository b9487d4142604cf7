import {
  CachesDirectoryPath,
  downloadFile,
  moveFile,
  stopDownload,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import { DownloadError } from '../services/files';
import { deleteIfExists } from './delete-if-exists';

const TIMEOUT_MS = 15_000;

function runDownloadJob(
  url: string,
  absolutePath: string,
  signal: AbortSignal,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    const fail = (reason: string): void =>
      reject(new DownloadError(null, `The download failed: ${reason}`));
    if (signal.aborted) {
      fail('it was aborted');
      return;
    }

    const job = downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      // On iOS, a connection lost mid-body leaves `job.promise` pending.
      resumable: () => fail('the connection was lost'),
    });
    job.promise.then(resolve, error => fail(String(error)));
    signal.addEventListener('abort', () => {
      stopDownload(job.jobId);
      fail('it was aborted');
    });
  });
}

/** Writes `absolutePath` only once a whole 200 response has arrived. */
export async function downloadToPath(
  url: string,
  absolutePath: string,
  signal: AbortSignal,
): Promise<void> {
  const temporaryPath = `${CachesDirectoryPath}/${createUuid()}.download`;
  try {
    const { statusCode, bytesWritten } = await runDownloadJob(
      url,
      temporaryPath,
      signal,
    );
    if (statusCode !== 200) {
      throw new DownloadError(
        statusCode,
        `The download returned status ${statusCode}.`,
      );
    }
    if (bytesWritten === 0) {
      throw new DownloadError(null, 'The download wrote 0 bytes.');
    }
    await deleteIfExists(absolutePath);
    await moveFile(temporaryPath, absolutePath);
  } finally {
    await deleteIfExists(temporaryPath);
  }
}
