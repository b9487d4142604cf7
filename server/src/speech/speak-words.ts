import { normalizeLoudness } from '../audio/master-audio.js';
import { getDurationMs, mixPcm, type Pcm, type PcmClip } from '../audio/pcm.js';
import { filterPcm, SILENCE_LUFS } from '../audio/process-audio.js';
import { alignWords, type WordTiming } from './align-words.js';
import { speakWithEspeak } from './espeak-engine.js';
import { speakWithFlite } from './flite-engine.js';
import type { SpeechTurn } from './speech-synthesizer.js';
import type { TextWord } from './split-words.js';
import { applyVoiceMood } from './voice-moods.js';
import { VOICES, type Voice } from './voices.js';

export interface TimedWord extends WordTiming {
  text: string;
}

export interface Speech {
  pcm: Pcm;
  words: TimedWord[];
}

/** Room for an echo to decay. It also makes the shortest word long enough to measure its loudness. */
const TAIL_MS = 500;

/** Speaks `words` at the target loudness. Returns null if they make no sound. */
export async function speakWords(
  words: TextWord[],
  { voiceId, moodId }: Pick<SpeechTurn, 'voiceId' | 'moodId'>,
  sampleRate: number,
): Promise<Speech | null> {
  if (words.length === 0) {
    return null;
  }
  const voice = applyVoiceMood(VOICES[voiceId], moodId);
  // Resampling also multiplies the speed by formantRatio, so the engine compensates.
  const speech = await runEngine(words, {
    ...voice,
    speed: voice.speed / voice.formantRatio,
  });
  const shiftedSampleRate = Math.round(
    speech.pcm.sampleRate * voice.formantRatio,
  );
  const filtered = await filterPcm(
    { ...speech.pcm, sampleRate: shiftedSampleRate },
    ['highpass=f=70', ...voice.filters],
    sampleRate,
  );
  if (filtered.loudnessLufs <= SILENCE_LUFS) {
    return null;
  }
  const timeScale = speech.pcm.sampleRate / shiftedSampleRate;
  return {
    pcm: normalizeLoudness(filtered),
    words: speech.words.map(word => mapWordTimes(word, ms => ms * timeScale)),
  };
}

export function mapWordTimes(
  word: TimedWord,
  mapTime: (positionMs: number) => number,
): TimedWord {
  return {
    text: word.text,
    startMs: mapTime(word.startMs),
    vowelStartMs: mapTime(word.vowelStartMs),
    endMs: mapTime(word.endMs),
  };
}

async function runEngine(words: TextWord[], voice: Voice): Promise<Speech> {
  // One engine speaks all of a mixed text, so that the voice does not change.
  const isEnglish = words.every(word => word.language === 'en');
  const speak = isEnglish ? speakWithFlite : speakWithEspeak;

  const clips: PcmClip[] = [];
  const timedWords: TimedWord[] = [];
  let positionMs = 0;
  for (const group of groupByLanguage(words)) {
    const spokenTexts = group.map(word => word.spokenText);
    const utterance = await speak(spokenTexts, voice, group[0]!.language);
    alignWords(utterance).forEach((timing, index) => {
      const word = { ...timing, text: group[index]!.text };
      timedWords.push(mapWordTimes(word, ms => ms + positionMs));
    });
    clips.push({ pcm: utterance.pcm, startMs: positionMs });
    positionMs += getDurationMs(utterance.pcm);
  }
  return {
    pcm: mixPcm(clips, positionMs + TAIL_MS, clips[0]!.pcm.sampleRate),
    words: timedWords,
  };
}

function groupByLanguage(words: TextWord[]): TextWord[][] {
  const groups: TextWord[][] = [];
  words.forEach((word, index) => {
    if (word.language !== words[index - 1]?.language) {
      groups.push([]);
    }
    groups.at(-1)!.push(word);
  });
  return groups;
}
