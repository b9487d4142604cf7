import { getDurationMs, mixPcm } from '../audio/pcm.js';
import { FieldError } from './field-error.js';
import { fitWord, getFittingSpeed, type FittedWord } from './fit-word.js';
import { mixMusicUnderVoice } from './mix-music.js';
import { CATALOG_SAMPLE_RATE, type Mixdown } from './mixdown.js';
import type { Music } from './music/music-schema.js';
import {
  countSteps,
  getStepMs,
  parsePattern,
  STEPS_PER_BAR,
  type Grid,
} from './music/step-pattern.js';
import { renderBeat } from './render-beat.js';
import type { RapLine } from './source-schema.js';
import { createLineCues, describeWords, speakLine } from './speak-line.js';

const INTRO_STEP_COUNT = STEPS_PER_BAR;
const BEAT_LEVEL_DB = -2;
/** Faster words are not intelligible. */
const MAX_SPEED = 2;
/** A word's first consonants are cut to this share of the time since the previous word's step. */
const MAX_CONSONANT_SHARE = 0.45;

/** Raps `lines` over `music`, after one bar of intro. */
export async function renderRap(
  lines: RapLine[],
  music: Music,
): Promise<Mixdown> {
  const {
    pcm: voicePcm,
    transcript,
    barCount,
  } = await renderRapVoice(lines, music);
  const beat = await renderBeat(music, barCount);
  const pcm = mixPcm(
    [{ pcm: voicePcm, startMs: 0 }],
    getDurationMs(beat),
    CATALOG_SAMPLE_RATE,
  );
  return mixMusicUnderVoice(
    { pcm, transcript },
    beat,
    music.levelDb ?? BEAT_LEVEL_DB,
  );
}

/** Returns the voice alone, with each word's first vowel on its step of `grid`. */
export async function renderRapVoice(
  lines: RapLine[],
  grid: Grid,
): Promise<Mixdown & { barCount: number }> {
  let stepIndex = lines.reduce(
    (count, line) => count + countSteps(line.rhythm),
    INTRO_STEP_COUNT,
  );
  const barCount = Math.ceil(stepIndex / STEPS_PER_BAR);
  const durationMs = getStepMs(grid, barCount * STEPS_PER_BAR);

  // A word's consonants start before its step and shorten the previous word, so the last word is fitted first.
  const wordsByLine: FittedWord[][] = [];
  for (const [lineIndex, line] of [...lines.entries()].reverse()) {
    stepIndex -= countSteps(line.rhythm);
    const beatsMs = parsePattern(line.rhythm).map(note =>
      getStepMs(grid, stepIndex + note.stepIndex),
    );
    const endMs = wordsByLine[0]?.[0]?.word.startMs ?? durationMs;
    wordsByLine.unshift(
      await fitLine(line, `script.rap[${lineIndex}]`, beatsMs, endMs),
    );
  }
  return {
    pcm: mixPcm(
      wordsByLine.flat().map(({ clip }) => clip),
      durationMs,
      CATALOG_SAMPLE_RATE,
    ),
    transcript: lines.flatMap((line, index) =>
      createLineCues(
        line,
        wordsByLine[index]!.map(({ word }) => word),
      ),
    ),
    barCount,
  };
}

async function fitLine(
  line: RapLine,
  fieldPath: string,
  beatsMs: number[],
  endMs: number,
): Promise<FittedWord[]> {
  const { pcm, words } = await speakLine(line, fieldPath);
  if (beatsMs.length !== words.length) {
    throw new FieldError(
      `${fieldPath}.rhythm`,
      `Expected one "x" for each of ${describeWords(words)}, received ${
        beatsMs.length
      }`,
    );
  }
  const fittedWords: FittedWord[] = [];
  for (const [index, word] of [...words.entries()].reverse()) {
    const beatMs = beatsMs[index]!;
    const nextStartMs = fittedWords[0]?.word.startMs ?? endMs;
    const speed = getFittingSpeed(word, nextStartMs - beatMs);
    if (speed > MAX_SPEED) {
      throw new FieldError(
        `${fieldPath}.rhythm`,
        `Expected more steps for "${word.text.trim()}", which would play over ${MAX_SPEED} times as fast`,
      );
    }
    const gapMs = beatMs - (beatsMs[index - 1] ?? -Infinity);
    const maxConsonantMs = gapMs * MAX_CONSONANT_SHARE * speed;
    const startMs = Math.max(word.startMs, word.vowelStartMs - maxConsonantMs);
    fittedWords.unshift(
      await fitWord(pcm, { ...word, startMs }, beatMs, speed),
    );
  }
  return fittedWords;
}
