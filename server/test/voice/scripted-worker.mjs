import { tsImport } from 'tsx/esm/api';

const { createSpeechTask } = await tsImport(
  '../../src/voice/speech-task.ts',
  import.meta.url,
);

// A turn's text is "exit", or the milliseconds for which to block the thread.
export default createSpeechTask({
  async synthesize([{ text }]) {
    if (text === 'exit') {
      process.exit(1);
    }
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, Number(text));
    return {
      audio: new Uint8Array(),
      durationMs: 1,
      transcript: [],
      waveformPeaks: [],
    };
  },
});
