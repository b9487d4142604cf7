import type { z } from 'zod';
import type { CueWord, RenderedSound } from './sound-schema.js';

type Path = (string | number)[];

/** A zod refinement: cues lie in order inside the audio, and words inside their cue. */
export function checkTranscript(
  sound: RenderedSound,
  context: z.RefinementCtx,
): void {
  const audioSpan = { startMs: 0, endMs: sound.durationMs };
  checkSpans(sound.transcript, audioSpan, ['transcript'], context);

  sound.transcript.forEach((cue, cueIndex) => {
    if (!cue.words) {
      return;
    }
    const path = ['transcript', cueIndex, 'words'];
    checkSpans(cue.words, cue, path, context);
    if (cue.words.map(word => word.text).join('') !== cue.text) {
      const message = "Expected texts that concatenate to the cue's text";
      context.addIssue({ code: 'custom', path, message });
    }
  });
}

function checkSpans(
  spans: CueWord[],
  parentSpan: { startMs: number; endMs: number },
  path: Path,
  context: z.RefinementCtx,
): void {
  spans.forEach(({ startMs, endMs }, index) => {
    const earliestStartMs = spans[index - 1]?.startMs ?? parentSpan.startMs;
    if (startMs < earliestStartMs) {
      context.addIssue({
        code: 'custom',
        path: [...path, index, 'startMs'],
        message: `Expected at least ${earliestStartMs}, received ${startMs}`,
      });
    }
    if (endMs < startMs || endMs > parentSpan.endMs) {
      context.addIssue({
        code: 'custom',
        path: [...path, index, 'endMs'],
        message: `Expected ${startMs} to ${parentSpan.endMs}, received ${endMs}`,
      });
    }
  });
}
