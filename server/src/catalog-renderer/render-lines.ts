import { getDurationMs } from '../audio/pcm.js';
import { DEFAULT_PAUSE_MS, sequenceSpeech } from '../speech/sequence-speech.js';
import { fadeOutAt, mixMusicUnderVoice } from './mix-music.js';
import { CATALOG_SAMPLE_RATE, type Mixdown } from './mixdown.js';
import type { Music } from './music/music-schema.js';
import { renderMusic } from './music/render-music.js';
import { getStepMs, STEPS_PER_BAR } from './music/step-pattern.js';
import type { SpokenLine } from './source-schema.js';
import { createLineCues, speakLine } from './speak-line.js';

const BED_LEVEL_DB = -12;
/** The silence between the music's stop and the line that stops it. */
const STOP_LEAD_MS = 250;
const STOP_FADE_MS = 60;

/** Speaks `lines` in order, over a quiet bed if there is `music`. */
export async function renderLines(
  lines: SpokenLine[],
  music: Music | undefined,
): Promise<Mixdown> {
  const spokenLines = [];
  for (const [index, line] of lines.entries()) {
    spokenLines.push({
      speech: await speakLine(line, `script.lines[${index}]`),
      pauseMs:
        line.pauseMs ?? (index < lines.length - 1 ? DEFAULT_PAUSE_MS : 0),
    });
  }
  const { pcm, wordsByLine } = sequenceSpeech(spokenLines, CATALOG_SAMPLE_RATE);
  const transcript = lines.flatMap((line, index) =>
    createLineCues(line, wordsByLine[index]!),
  );
  if (!music) {
    return { pcm, transcript };
  }

  const durationMs = getDurationMs(pcm);
  const barCount = Math.ceil(durationMs / getStepMs(music, STEPS_PER_BAR));
  const fullBed = await renderMusic(
    music,
    { barCount, isBeat: false },
    CATALOG_SAMPLE_RATE,
  );
  const stoppingWord =
    wordsByLine[lines.findIndex(line => line.stopsMusic)]?.[0];
  const bed = stoppingWord
    ? fadeOutAt(fullBed, stoppingWord.startMs - STOP_LEAD_MS, STOP_FADE_MS)
    : fadeOutAt(fullBed, durationMs);
  return mixMusicUnderVoice(
    { pcm, transcript },
    bed,
    music.levelDb ?? BED_LEVEL_DB,
  );
}
