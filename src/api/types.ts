import type { components } from './schema';

type Schemas = components['schemas'];

export type Cue = Schemas['Cue'];
export type CueWord = Schemas['CueWord'];
export type Manifest = Schemas['Manifest'];
export type Sound = Schemas['Sound'];
export type SoundCategory = Sound['category'];
export type SoundMood = Sound['mood'];
export type Quota = Schemas['Quota'];
export type Speaker = Schemas['DialogueTurn']['speaker'];
export type VoiceId = Schemas['VoiceId'];
export type VoiceMoodId = Schemas['VoiceMoodId'];
export type GeneratedSound = Schemas['GeneratedSound'];
export type GenerationError =
  | Schemas['ApiError']
  | Schemas['NothingToSayError']
  | Schemas['QuotaExceededError'];
