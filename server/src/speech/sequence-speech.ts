import { mixPcm, type Pcm, type PcmClip } from '../audio/pcm.js';
import type { Cue, Speaker } from '../catalog/sound-schema.js';
import { mapWordTimes, type Speech, type TimedWord } from './speak-words.js';

/** The time without words at each end of a sound: the largest offset that the app applies. */
export const MARGIN_MS = 500;
export const DEFAULT_PAUSE_MS = 350;

export interface SpeechSequence {
  pcm: Pcm;
  wordsByLine: TimedWord[][];
}

/** Joins `lines`, with `pauseMs` from the last word of each to the next word or to the end margin. */
export function sequenceSpeech(
  lines: { speech: Speech; pauseMs: number }[],
  sampleRate: number,
): SpeechSequence {
  const clips: PcmClip[] = [];
  let positionMs = MARGIN_MS;
  const wordsByLine = lines.map(({ speech, pauseMs }) => {
    const startMs = positionMs - speech.words[0]!.startMs;
    const words = speech.words.map(word =>
      mapWordTimes(word, ms => Math.round(startMs + ms)),
    );
    clips.push({ pcm: speech.pcm, startMs });
    positionMs = words.at(-1)!.endMs + pauseMs;
    return words;
  });
  return {
    pcm: mixPcm(clips, positionMs + MARGIN_MS, sampleRate),
    wordsByLine,
  };
}

export function createCue(words: TimedWord[], speaker: Speaker | null): Cue {
  const cueWords = words.map(({ startMs, endMs, text }) => ({
    startMs: Math.round(startMs),
    endMs: Math.round(endMs),
    text,
  }));
  return {
    startMs: cueWords[0]!.startMs,
    endMs: cueWords.at(-1)!.endMs,
    text: cueWords.map(word => word.text).join(''),
    speaker,
    words: cueWords,
  };
}
