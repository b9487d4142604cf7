import { z } from 'zod';

export const voiceIdSchema = z.enum([
  'trailer',
  'hype',
  'bestie',
  'villain',
  'narrator',
  'robot',
  'diva',
  'coach',
  'tiny',
  'anchor',
]);
export type VoiceId = z.infer<typeof voiceIdSchema>;

/** Ratios that a voice and a mood multiply together. 1 changes nothing. */
export interface Delivery {
  speed: number;
  /** The width of the pitch contour. 0 is monotone. */
  intonation: number;
  /** The resampling ratio, which shifts formants and pitch: below 1 sounds larger. */
  formantRatio: number;
  /** FFmpeg audio filters that preserve timing. */
  filters: string[];
}

/** Pitches are those before `formantRatio` is applied. */
export interface Voice extends Delivery {
  /** `rms` has its own pitch model and ignores `pitchHz` and `intonation`. */
  flite: { name: 'slt' | 'rms' | 'awb' | 'kal16'; pitchHz: number };
  /** `pitch` is from 0 to 100, where 50 is the variant's own. */
  espeak: { variant: string; pitch: number };
}

export const VOICES: Record<VoiceId, Voice> = {
  trailer: {
    flite: { name: 'rms', pitchHz: 100 },
    espeak: { variant: 'm3', pitch: 44 },
    speed: 0.92,
    intonation: 0.8,
    formantRatio: 0.87,
    filters: ['equalizer=f=2500:g=4', 'aecho=1:1:45|85:0.14|0.08'],
  },
  hype: {
    flite: { name: 'awb', pitchHz: 155 },
    espeak: { variant: 'm2', pitch: 72 },
    speed: 1.1,
    intonation: 1.5,
    formantRatio: 1.07,
    filters: ['equalizer=f=2800:g=4'],
  },
  bestie: {
    flite: { name: 'slt', pitchHz: 215 },
    espeak: { variant: 'f2', pitch: 66 },
    speed: 1.08,
    intonation: 1.6,
    formantRatio: 1.09,
    filters: [],
  },
  villain: {
    flite: { name: 'awb', pitchHz: 106 },
    espeak: { variant: 'm1', pitch: 58 },
    speed: 0.78,
    intonation: 1.4,
    formantRatio: 0.88,
    filters: ['treble=gain=4', 'tremolo=f=32:d=0.25'],
  },
  narrator: {
    flite: { name: 'rms', pitchHz: 100 },
    espeak: { variant: 'm3', pitch: 56 },
    speed: 1.02,
    intonation: 1,
    formantRatio: 1.02,
    filters: [],
  },
  robot: {
    flite: { name: 'kal16', pitchHz: 116 },
    espeak: { variant: 'm7', pitch: 62 },
    speed: 1,
    intonation: 0.05,
    formantRatio: 1,
    filters: ['aecho=1:1:8.6|17.2:0.55|0.3'],
  },
  diva: {
    flite: { name: 'slt', pitchHz: 205 },
    espeak: { variant: 'f4', pitch: 62 },
    speed: 0.87,
    intonation: 2,
    formantRatio: 0.97,
    filters: ['aecho=1:1:60:0.12'],
  },
  coach: {
    flite: { name: 'awb', pitchHz: 140 },
    espeak: { variant: 'm4', pitch: 84 },
    speed: 1.02,
    intonation: 1.1,
    formantRatio: 0.96,
    filters: ['highpass=f=250', 'equalizer=f=1600:g=6'],
  },
  tiny: {
    flite: { name: 'slt', pitchHz: 245 },
    espeak: { variant: 'f3', pitch: 62 },
    speed: 1.05,
    intonation: 1.3,
    formantRatio: 1.27,
    filters: [],
  },
  anchor: {
    flite: { name: 'slt', pitchHz: 172 },
    espeak: { variant: 'f1', pitch: 48 },
    speed: 1,
    intonation: 1,
    formantRatio: 1,
    filters: ['equalizer=f=3000:g=2'],
  },
};
