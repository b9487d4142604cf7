import type { components } from './schema';

type Schemas = components['schemas'];

export type Cue = Schemas['Cue'];
export type CueWord = Schemas['CueWord'];
export type DailyFeature = Schemas['DailyFeature'];
export type Manifest = Schemas['Manifest'];
export type Sound = Schemas['Sound'];
export type SoundCategory = Sound['category'];
export type SoundMood = Sound['mood'];
