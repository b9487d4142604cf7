import { useEffect, useRef, useState } from 'react';
import { getErrorCode } from '../../../dubs/error-code';
import type { PickedFile } from '../../../services/file-picker';
import type { MediaErrorCode } from '../../../services/media-engine';
import { useServices } from '../../../services/services-context';
import {
  ImportError,
  loadImportSource,
  type ImportSource,
} from '../../../user-sounds/import-source';

export type ImportOrigin = 'files' | 'gallery';
export type ImportErrorCode =
  | ImportError['code']
  | Exclude<MediaErrorCode, 'cancelled'>;

interface ImportSourceState {
  /** The last file that loaded. A cancelled or refused choice keeps it. */
  source: ImportSource | null;
  /** From 0 to 1 while a file is picked and decoded, and otherwise null. */
  progress: number | null;
  errorCode: ImportErrorCode | null;
  chooseSource(origin: ImportOrigin): Promise<void>;
  cancelLoading(): void;
}

/** Owns the picked file, and deletes it when it is refused, replaced or left. */
export function useImportSource(): ImportSourceState {
  const { device, filePicker, files, mediaEngine, videoPicker } = useServices();
  const [source, setSource] = useState<ImportSource | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [errorCode, setErrorCode] = useState<ImportErrorCode | null>(null);
  const jobRef = useRef<AbortController | null>(null);

  useEffect(() => () => jobRef.current?.abort(), []);
  useEffect(
    () => () => {
      if (source) {
        files.deletePath(source.path).catch(console.warn);
      }
    },
    [files, source],
  );

  async function pickFile(origin: ImportOrigin): Promise<PickedFile | null> {
    if (origin === 'files') {
      return filePicker.pickMediaFile();
    }
    const path = await videoPicker.pickVideo();
    return path === null ? null : { path, name: null };
  }

  async function loadSource(
    origin: ImportOrigin,
    signal: AbortSignal,
  ): Promise<void> {
    const file = await pickFile(origin);
    if (!file) {
      return;
    }
    let isOwned = false;
    try {
      const loadedSource = await loadImportSource(mediaEngine, file, {
        signal,
        onProgress: fraction =>
          jobRef.current?.signal === signal && setProgress(fraction),
      });
      isOwned = !signal.aborted;
      if (isOwned) {
        setSource(loadedSource);
      }
    } finally {
      if (!isOwned) {
        await files.deletePath(file.path).catch(console.warn);
      }
    }
  }

  function endJob(): void {
    jobRef.current?.abort();
    jobRef.current = null;
    setProgress(null);
  }

  async function chooseSource(origin: ImportOrigin): Promise<void> {
    if (jobRef.current) {
      return;
    }
    jobRef.current = new AbortController();
    const { signal } = jobRef.current;
    setErrorCode(null);
    setProgress(0);
    try {
      await loadSource(origin, signal);
    } catch (error) {
      const code =
        error instanceof ImportError
          ? error.code
          : await getErrorCode(error, device);
      if (!signal.aborted && code !== 'cancelled') {
        setErrorCode(code);
      }
    }
    if (!signal.aborted) {
      endJob();
    }
  }

  return { source, progress, errorCode, chooseSource, cancelLoading: endJob };
}
