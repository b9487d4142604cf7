import type { Speaker, VoiceId, VoiceMoodId } from '../api/types';
import { countCodePoints } from '../i18n/count-code-points';

/** Text lengths are in code points, as the server counts them. */
export const MAX_TURN_LENGTH = 200;
export const MAX_SCRIPT_LENGTH = 600;
export const MIN_DIALOGUE_TURN_COUNT = 2;
export const MAX_DIALOGUE_TURN_COUNT = 8;

export type ScriptKind = 'ai_line' | 'ai_dialogue';

export interface Turn {
  id: string;
  text: string;
  moodId: VoiceMoodId;
}

/** What the user writes. A line is a script with one turn, spoken by speaker A. */
export interface Script {
  kind: ScriptKind;
  turns: Turn[];
  voices: Record<Speaker, VoiceId>;
}

export function getSpeaker(turnIndex: number): Speaker {
  return turnIndex % 2 === 0 ? 'A' : 'B';
}

export function getTurnLength({ text }: Turn): number {
  return countCodePoints(text.trim());
}

export function getScriptLength({ turns }: Script): number {
  return turns.reduce((length, turn) => length + getTurnLength(turn), 0);
}

export function isScriptTooLong(script: Script): boolean {
  return (
    getScriptLength(script) > MAX_SCRIPT_LENGTH ||
    script.turns.some(turn => getTurnLength(turn) > MAX_TURN_LENGTH)
  );
}

export function getVoiceIds({ kind, voices }: Script): VoiceId[] {
  return kind === 'ai_line' ? [voices.A] : [voices.A, voices.B];
}
