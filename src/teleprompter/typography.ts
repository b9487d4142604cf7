import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Cue } from '../api/types';
import type { ColorToken } from '../theme/theme';

export type TeleprompterVariant = 'camera' | 'compact' | 'transcript';

/** A scrolling variant grows less with the system's text size, to leave the face in view. */
const SIZES = {
  camera: { fontSize: 32, maxFontScale: 1.25 },
  compact: { fontSize: 24, maxFontScale: 1.5 },
  transcript: { fontSize: 24, maxFontScale: 2 },
};

const REFERENCE_WINDOW_WIDTH = 390;
const LINE_HEIGHT_RATIO = 1.2;
const TALL_LINE_HEIGHT_RATIO = 1.45;
/** Arabic, Indic and Southeast Asian scripts, whose marks stack above and below. */
const TALL_SCRIPT = /[\u0600-\u109F]/;

export interface Typography {
  fontSize: number;
  lineHeight: number;
}

export function containsTallScript(text: string): boolean {
  return TALL_SCRIPT.test(text);
}

/** Returns final sizes in points, which include the system's text size. */
export function useTypography(
  variant: TeleprompterVariant,
  transcript: Cue[],
): Typography {
  const window = useWindowDimensions();
  const fontSize = Math.round(
    SIZES[variant].fontSize *
      Math.min(1, window.width / REFERENCE_WINDOW_WIDTH) *
      Math.min(window.fontScale, SIZES[variant].maxFontScale),
  );
  const ratio = transcript.some(cue => containsTallScript(cue.text))
    ? TALL_LINE_HEIGHT_RATIO
    : LINE_HEIGHT_RATIO;
  return useMemo(
    () => ({ fontSize, lineHeight: Math.round(fontSize * ratio) }),
    [fontSize, ratio],
  );
}

export function getSpeakerColor(speaker: Cue['speaker']): ColorToken {
  return speaker === 'B' ? 'speaker-b' : 'speaker-a';
}
