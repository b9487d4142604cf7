import { masterAudio } from '../audio/master-audio.js';
import {
  createCue,
  DEFAULT_PAUSE_MS,
  sequenceSpeech,
} from './sequence-speech.js';
import { speakWords } from './speak-words.js';
import {
  NothingToSayError,
  SpeechTooLongError,
  type SpeechSynthesizer,
} from './speech-synthesizer.js';
import { splitWords } from './split-words.js';

const SAMPLE_RATE = 24000;
/** 600 characters of Japanese in the slowest voice and mood last about 150 s. */
const MAX_SPOKEN_MS = 200_000;
/** Takes about MAX_SPOKEN_MS to say. Ligatures, such as U+FDFA, expand a text up to 18 times. */
const MAX_SPOKEN_TEXT_LENGTH = 2500;

/**
 * Synthesizes with Flite, eSpeak NG and FFmpeg, which load on first use. It
 * blocks its thread, so a server calls it from a worker.
 */
export const wasmSpeechSynthesizer: SpeechSynthesizer = {
  async synthesize(turns) {
    const wordsByTurn = await Promise.all(
      turns.map(turn => splitWords(turn.text, turn.language)),
    );
    const spokenTexts = wordsByTurn.flat().map(word => word.spokenText);
    if (spokenTexts.join(' ').length > MAX_SPOKEN_TEXT_LENGTH) {
      throw new SpeechTooLongError(MAX_SPOKEN_MS);
    }

    const lines = [];
    let spokenMs = 0;
    for (const [turnIndex, turn] of turns.entries()) {
      const words = wordsByTurn[turnIndex]!;
      const speech = await speakWords(words, turn, SAMPLE_RATE);
      if (!speech) {
        throw new NothingToSayError(turnIndex);
      }
      spokenMs += speech.words.at(-1)!.endMs;
      if (spokenMs > MAX_SPOKEN_MS) {
        throw new SpeechTooLongError(MAX_SPOKEN_MS);
      }
      const isLastTurn = turnIndex === turns.length - 1;
      lines.push({ speech, pauseMs: isLastTurn ? 0 : DEFAULT_PAUSE_MS });
    }
    const { pcm, wordsByLine } = sequenceSpeech(lines, SAMPLE_RATE);
    return {
      ...(await masterAudio(pcm)),
      transcript: turns.map((turn, index) =>
        createCue(wordsByLine[index]!, turn.speaker),
      ),
    };
  },
};
