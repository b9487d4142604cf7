import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../../services/services-context';
import { createTemporaryPath } from '../../../storage/temporary-files';
import type { ImportWindow } from '../../../user-sounds/import-window';

interface TrimJob {
  startMs: number;
  controller: AbortController;
  /** Resolves to the output's path. */
  completion: Promise<string>;
}

export interface WindowClip {
  /** The current window's file, or null until it is written. */
  path: string | null;
  /** Writes the current window's file unless it exists, and returns its path. */
  prepareClip(): Promise<string>;
}

/**
 * Cuts the window into a temporary file, which is both previewed and saved. Seeking in
 * the original instead would miss by seconds in a long variable-bit-rate MP3.
 */
export function useWindowClip(
  inputPath: string,
  { startMs, durationMs }: ImportWindow,
): WindowClip {
  const { files, mediaEngine } = useServices();
  const jobRef = useRef<TrimJob | null>(null);
  const [clip, setClip] = useState<{ startMs: number; path: string } | null>(
    null,
  );

  const discardJob = useCallback(() => {
    jobRef.current?.controller.abort();
    // A rejected job leaves no file, and the next launch deletes any that remains.
    jobRef.current?.completion.then(files.deletePath).catch(() => {});
    jobRef.current = null;
    setClip(null);
  }, [files]);
  useEffect(() => discardJob, [discardJob]);

  const prepareClip = useCallback(() => {
    if (jobRef.current?.startMs === startMs) {
      return jobRef.current.completion;
    }
    discardJob();
    const controller = new AbortController();
    const { signal } = controller;
    const outputPath = createTemporaryPath('m4a');
    const completion = mediaEngine
      .trimAudio({ inputPath, outputPath, startMs, durationMs }, { signal })
      .then(() => outputPath);
    completion.then(
      path => !signal.aborted && setClip({ startMs, path }),
      () => !signal.aborted && discardJob(),
    );
    jobRef.current = { startMs, controller, completion };
    return completion;
  }, [discardJob, durationMs, inputPath, mediaEngine, startMs]);

  return { path: clip?.startMs === startMs ? clip.path : null, prepareClip };
}
