import { z } from 'zod';
import type { Delivery, Voice } from './voices.js';

export const voiceMoodIdSchema = z.enum([
  'neutral',
  'dramatic',
  'whisper',
  'sarcastic',
  'sing-song',
  'excited',
  'angry',
  'sad',
]);
export type VoiceMoodId = z.infer<typeof voiceMoodIdSchema>;

interface VoiceMood extends Delivery {
  pitchRatio: number;
}

/** Randomizing the bins of short windows removes the pitch and keeps the formants. */
const WHISPER_FILTER =
  "afftfilt=real='re*(random(0)-0.5)':imag='im*(0.5-random(0))':win_size=128:overlap=0.5";

/** `afade` mutes the first 5 ms, where `vibrato` outputs its uninitialized delay buffer. */
const VIBRATO_FILTERS = ['vibrato=f=5.5:d=0.6', 'afade=st=0.006:d=0.004'];

const VOICE_MOODS: Record<VoiceMoodId, VoiceMood> = {
  neutral: {
    speed: 1,
    pitchRatio: 1,
    intonation: 1,
    formantRatio: 1,
    filters: [],
  },
  dramatic: {
    speed: 0.87,
    pitchRatio: 0.96,
    intonation: 1.4,
    formantRatio: 0.98,
    filters: ['aecho=1:1:110:0.15'],
  },
  whisper: {
    speed: 0.94,
    pitchRatio: 1,
    intonation: 1,
    formantRatio: 1,
    filters: [WHISPER_FILTER, 'highpass=f=400'],
  },
  sarcastic: {
    speed: 0.92,
    pitchRatio: 0.9,
    intonation: 0.35,
    formantRatio: 1,
    filters: ['equalizer=f=1200:g=5'],
  },
  'sing-song': {
    speed: 0.9,
    pitchRatio: 1.1,
    intonation: 1.9,
    formantRatio: 1.03,
    filters: VIBRATO_FILTERS,
  },
  excited: {
    speed: 1.14,
    pitchRatio: 1.14,
    intonation: 1.5,
    formantRatio: 1.06,
    filters: ['treble=gain=3'],
  },
  angry: {
    speed: 1.07,
    pitchRatio: 1.07,
    intonation: 1.2,
    formantRatio: 0.97,
    filters: ['equalizer=f=2200:g=6', 'volume=2', 'asoftclip=type=tanh'],
  },
  sad: {
    speed: 0.8,
    pitchRatio: 0.94,
    intonation: 0.55,
    formantRatio: 0.97,
    filters: ['treble=gain=-5', 'tremolo=f=6:d=0.3'],
  },
};

const ESPEAK_PITCH_UNITS_PER_OCTAVE = 60;

export function applyVoiceMood(voice: Voice, moodId: VoiceMoodId): Voice {
  const mood = VOICE_MOODS[moodId];
  const espeakPitchOffset =
    ESPEAK_PITCH_UNITS_PER_OCTAVE * Math.log2(mood.pitchRatio);
  return {
    flite: { ...voice.flite, pitchHz: voice.flite.pitchHz * mood.pitchRatio },
    espeak: { ...voice.espeak, pitch: voice.espeak.pitch + espeakPitchOffset },
    speed: voice.speed * mood.speed,
    intonation: voice.intonation * mood.intonation,
    formantRatio: voice.formantRatio * mood.formantRatio,
    filters: [...mood.filters, ...voice.filters],
  };
}
