import {
  applyEnvelope,
  mixPcm,
  slicePcm,
  type Pcm,
  type PcmClip,
} from '../audio/pcm.js';
import { filterPcm } from '../audio/process-audio.js';
import { mapWordTimes, type TimedWord } from '../speech/speak-words.js';

export interface FittedWord {
  clip: PcmClip;
  word: TimedWord;
}

/** A short word is slowed down to this ratio at most, which narrows the gap after it. */
const MIN_SPEED = 0.85;
const EDGE_FADE_MS = 6;
/** FFmpeg's `atempo` drops the end of its input, so silence is appended. */
const PADDING_MS = 200;

/** Returns the speed at which `word`, from its first vowel on, lasts at most `availableMs`. */
export function getFittingSpeed(word: TimedWord, availableMs: number): number {
  return availableMs > 0
    ? Math.max(MIN_SPEED, (word.endMs - word.vowelStartMs) / availableMs)
    : Infinity;
}

/** Cuts `word` out of `pcm`, changes its speed but not its pitch, and puts its first vowel at `beatMs`. */
export async function fitWord(
  pcm: Pcm,
  word: TimedWord,
  beatMs: number,
  speed: number,
): Promise<FittedWord> {
  const sourceMs = word.endMs - word.startMs;
  const source = { pcm: slicePcm(pcm, word.startMs, word.endMs), startMs: 0 };
  const stretched = await filterPcm(
    mixPcm([source], sourceMs + PADDING_MS, pcm.sampleRate),
    [`atempo=${speed}`],
  );
  const fittedWord = mapWordTimes(
    word,
    ms => beatMs + (ms - word.vowelStartMs) / speed,
  );
  const durationMs = sourceMs / speed;
  const fadedPcm = applyEnvelope(slicePcm(stretched.pcm, 0, durationMs), ms =>
    Math.min(1, ms / EDGE_FADE_MS, (durationMs - ms) / EDGE_FADE_MS),
  );
  return {
    clip: { pcm: fadedPcm, startMs: fittedWord.startMs },
    word: fittedWord,
  };
}
