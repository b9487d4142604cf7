import { dirname } from 'node:path';
import type { MasteredAudio } from '../audio/master-audio.js';
import { getDurationMs } from '../audio/pcm.js';
import { readYamlFile } from '../catalog/read-yaml-file.js';
import type { Language, RenderedSound } from '../catalog/sound-schema.js';
import { OperatorError } from '../operator-error.js';
import { FieldError } from './field-error.js';
import { masterBelowPeakLimit } from './master-below-peak-limit.js';
import type { Mixdown } from './mixdown.js';
import { renderBeat } from './render-beat.js';
import { renderLines } from './render-lines.js';
import { renderRap } from './render-rap.js';
import { renderRecording } from './render-recording.js';
import {
  renderableSourceSchema,
  type Line,
  type Script,
} from './source-schema.js';

const MAX_DURATION_MS = 60_000;

/** Renders the YAML file at `sourcePath`. Throws an OperatorError that names the file and the field. */
export async function renderSound(
  sourcePath: string,
): Promise<RenderedSound & MasteredAudio> {
  const { script, recording, language } = await readYamlFile(
    sourcePath,
    renderableSourceSchema,
  );
  try {
    const { pcm, transcript } = recording
      ? await renderRecording(recording, dirname(sourcePath))
      : await renderScript(script!, language ?? 'en');
    const durationMs = Math.round(getDurationMs(pcm));
    if (durationMs > MAX_DURATION_MS) {
      throw new FieldError(
        recording ? 'recording.file' : 'script',
        `Expected at most ${MAX_DURATION_MS} ms of audio, received ${durationMs}`,
      );
    }
    const isAi = recording ? recording.isAi : transcript.length > 0;
    return { ...(await masterBelowPeakLimit(pcm)), transcript, isAi };
  } catch (error) {
    throw error instanceof FieldError
      ? new OperatorError(`${sourcePath}: ${error.message}`)
      : error;
  }
}

/** The schema guarantees `music` without `lines`, and `music.bars` without `rap` either. */
async function renderScript(
  { lines, rap, music }: Script,
  language: Language,
): Promise<Mixdown> {
  const addLanguage = <AnyLine extends Line>(line: AnyLine): AnyLine => ({
    language,
    ...line,
  });
  if (lines) {
    return renderLines(lines.map(addLanguage), music);
  }
  if (rap) {
    return renderRap(rap.map(addLanguage), music!);
  }
  return { pcm: await renderBeat(music!, music!.bars!), transcript: [] };
}
