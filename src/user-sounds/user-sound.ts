import { splitGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';
import { transcriptSchema, type DubbableSound } from '../sounds/dubbable-sound';

/** In UTF-16 code units, as a text field's `maxLength` counts. */
export const MAX_NAME_LENGTH = 60;

export const userSoundSchema = v.object({
  id: v.string(),
  kind: v.picklist(['ai_line', 'ai_dialogue', 'imported']),
  name: v.string(),
  localPath: v.string(),
  durationMs: v.number(),
  transcript: transcriptSchema,
  waveformPeaks: v.array(v.number()),
  /** A line's voice, or the voices of speakers A and B. */
  voiceIds: v.array(v.string()),
  /** One mood per cue. */
  moodIds: v.array(v.string()),
  sourceText: v.nullable(v.string()),
  createdAt: v.string(),
});

export type UserSound = v.InferOutput<typeof userSoundSchema>;

/** A sound that is not stored yet. */
export interface UserSoundDraft
  extends Omit<UserSound, 'localPath' | 'createdAt'> {
  /** An M4A file. Saving copies it, so the caller still owns it afterwards. */
  temporaryPath: string;
}

/** Returns `text` as one trimmed line within `MAX_NAME_LENGTH`, cut between graphemes. */
export function normalizeName(text: string): string {
  const name = text.replace(/\s+/g, ' ').trim();
  if (name.length <= MAX_NAME_LENGTH) {
    return name;
  }
  let prefix = '';
  for (const grapheme of splitGraphemes(name)) {
    if (prefix.length + grapheme.length >= MAX_NAME_LENGTH) {
      break;
    }
    prefix += grapheme;
  }
  return `${prefix.trimEnd()}…`;
}

export function isAiSound(sound: UserSound): boolean {
  return sound.kind !== 'imported';
}

export function toDubbableSound(sound: UserSound): DubbableSound {
  return {
    ref: { type: 'user', id: sound.id },
    title: sound.name,
    durationMs: sound.durationMs,
    transcript: sound.transcript,
    waveformPeaks: sound.waveformPeaks,
    isAi: isAiSound(sound),
    audioPath: sound.localPath,
  };
}
