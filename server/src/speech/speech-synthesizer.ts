import type { MasteredAudio } from '../audio/master-audio.js';
import type { Cue, Language, Speaker } from '../catalog/sound-schema.js';
import type { VoiceMoodId } from './voice-moods.js';
import type { VoiceId } from './voices.js';

export interface SpeechTurn {
  text: string;
  voiceId: VoiceId;
  moodId: VoiceMoodId;
  speaker: Speaker | null;
  /** The language of Latin letters, and of text that has only digits. Other scripts override it. Defaults to English. */
  language?: Language;
}

export interface SynthesizedSpeech extends MasteredAudio {
  /** One cue per turn, with the turn's text unchanged and with timed words. */
  transcript: Cue[];
}

/** Arguments and results are plain data, so they can be posted to and from a worker thread. */
export interface SpeechSynthesizer {
  /** Speaks one or more turns in order. Rejects with NothingToSayError or SpeechTooLongError. */
  synthesize(turns: SpeechTurn[]): Promise<SynthesizedSpeech>;
}

/** A turn has only whitespace, punctuation, emoji, or letters that no supported language reads. */
export class NothingToSayError extends Error {
  constructor(readonly turnIndex: number) {
    super(`turns[${turnIndex}].text has no word or number that can be spoken`);
  }
}

/** The turns take too long to say, as hundreds of digits do. */
export class SpeechTooLongError extends Error {
  constructor(maxDurationMs: number) {
    super(`The turns would last more than ${maxDurationMs} ms`);
  }
}
