import * as v from 'valibot';
import { transcriptSchema, type DubbableSound } from '../sounds/dubbable-sound';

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
  extends Omit<UserSound, 'id' | 'localPath' | 'createdAt'> {
  /** An M4A file. Saving copies it, so the caller still owns it afterwards. */
  temporaryPath: string;
}

/** Returns `text` as one trimmed line of at most `MAX_NAME_LENGTH` code points. */
export function normalizeName(text: string): string {
  const codePoints = [...text.replace(/\s+/g, ' ').trim()];
  return codePoints.length > MAX_NAME_LENGTH
    ? `${codePoints
        .slice(0, MAX_NAME_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : codePoints.join('');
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
