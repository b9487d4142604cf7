import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { z } from 'zod';
import { normalizeLoudness } from '../audio/master-audio.js';
import { getDurationMs, mixPcm } from '../audio/pcm.js';
import {
  decodeAudio,
  SILENCE_LUFS,
  type MeasuredPcm,
} from '../audio/process-audio.js';
import { FfmpegError } from '../audio/run-ffmpeg.js';
import { checkTranscript } from '../catalog/check-transcript.js';
import type { CueWord, RenderedSound } from '../catalog/sound-schema.js';
import { MARGIN_MS } from '../speech/sequence-speech.js';
import { FieldError } from './field-error.js';
import { CATALOG_SAMPLE_RATE, type Mixdown } from './mixdown.js';
import type { Recording } from './source-schema.js';

const timedTranscriptSchema = z
  .custom<RenderedSound>()
  .superRefine(checkTranscript);

/** Decodes a recording, and adds silence where a cue is less than MARGIN_MS from either end. */
export async function renderRecording(
  { file, cues }: Recording,
  sourceDirectory: string,
): Promise<Mixdown> {
  const pcm = normalizeLoudness(
    await decodeRecording(resolve(sourceDirectory, file)),
  );
  const durationMs = Math.round(getDurationMs(pcm));
  const issue = timedTranscriptSchema.safeParse({
    durationMs,
    transcript: cues,
  }).error?.issues[0];
  if (issue) {
    const path = ['recording', 'cues', ...issue.path.slice(1)];
    throw new FieldError(z.core.toDotPath(path), issue.message);
  }

  const startMs = Math.max(0, ...cues.map(cue => MARGIN_MS - cue.startMs));
  const endMs = Math.max(durationMs, ...cues.map(cue => cue.endMs + MARGIN_MS));
  const shiftSpan = <Span extends CueWord>(span: Span): Span => ({
    ...span,
    startMs: span.startMs + startMs,
    endMs: span.endMs + startMs,
  });
  return {
    pcm: mixPcm([{ pcm, startMs }], startMs + endMs, CATALOG_SAMPLE_RATE),
    transcript: cues.map(cue => ({
      ...shiftSpan(cue),
      words: cue.words?.map(shiftSpan),
    })),
  };
}

async function decodeRecording(path: string): Promise<MeasuredPcm> {
  const file = await readFile(path).catch((error: NodeJS.ErrnoException) => {
    throw new FieldError(
      'recording.file',
      `Cannot read ${path} (${error.code})`,
    );
  });
  const decoded = await decodeAudio(file, CATALOG_SAMPLE_RATE).catch(
    (error: unknown) => {
      throw error instanceof FfmpegError
        ? new FieldError('recording.file', `Cannot decode audio from ${path}`)
        : error;
    },
  );
  if (decoded.loudnessLufs <= SILENCE_LUFS) {
    throw new FieldError(
      'recording.file',
      `Expected at least 400 ms of audible sound in ${path}`,
    );
  }
  return decoded;
}
