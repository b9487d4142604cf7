import type { Cue } from '../../api/types';

/** About three lines of the card. */
const MAX_QUOTE_LENGTH = 48;
const TRAILING_COMMA = /[,،、]$/;
const SPACE_AFTER_CJK_PUNCTUATION = /([、。！？]) /g;

/**
 * Returns the first speaker's opening, in whole cues, which sets the scene without
 * giving away the last cue's punchline. Returns null for a sound without words.
 */
export function getQuote(transcript: Cue[]): string | null {
  if (transcript.length === 0) {
    return null;
  }
  const [firstCue, ...laterCues] = transcript;
  let quote = firstCue.text;
  let candidate = quote;
  for (const cue of laterCues.slice(0, -1)) {
    candidate += ` ${cue.text}`;
    if (
      cue.speaker !== firstCue.speaker ||
      candidate.length > MAX_QUOTE_LENGTH
    ) {
      break;
    }
    if (!TRAILING_COMMA.test(candidate)) {
      quote = candidate;
    }
  }
  return quote
    .replace(SPACE_AFTER_CJK_PUNCTUATION, '$1')
    .replace(TRAILING_COMMA, '…');
}
