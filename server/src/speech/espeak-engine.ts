import createEspeak, {
  type EspeakEvent,
  type EspeakWorker,
} from '@echogarden/espeak-ng-emscripten';
import { createPcmFromInt16 } from '../audio/pcm.js';
import type { Language } from '../catalog/sound-schema.js';
import type { Phone, SpeechEngine } from './speech-engine.js';

const ESPEAK_LANGUAGES: Partial<Record<Language, string>> = {
  en: 'en-us',
  pt: 'pt-br',
};
const DEFAULT_WORDS_PER_MINUTE = 165;
/** These languages sound slow at the default rate. */
const WORDS_PER_MINUTE: Partial<Record<Language, number>> = {
  ja: 190,
  ko: 185,
};
/** The rate for words that are synthesized only to list their phones. */
const FASTEST_WORDS_PER_MINUTE = 440;
const DEFAULT_PITCH_RANGE = 50;
/** eSpeak drops the end of a clause that overflows its phoneme buffer. */
const MAX_CLAUSE_PHONE_COUNT = 250;
const IPA_VOWEL = /^[aeiouyæøœɐɑɒɔəɚɛɜɤɨɪɯʉʊʌʏᵻ]/;

let espeakPromise: Promise<EspeakWorker> | undefined;

/** Speaks any supported language with eSpeak NG. */
export const speakWithEspeak: SpeechEngine = async (words, voice, language) => {
  espeakPromise ??= createEspeak().then(module => new module.eSpeakNGWorker());
  const espeak = await espeakPromise;

  const voiceName = `${ESPEAK_LANGUAGES[language] ?? language}+${
    voice.espeak.variant
  }`;
  if (espeak.set_voice(voiceName) !== 0) {
    throw new Error(`eSpeak has no voice named ${voiceName}`);
  }
  espeak.set_pitch(Math.min(99, Math.round(voice.espeak.pitch)));
  espeak.set_range(
    Math.min(99, Math.round(DEFAULT_PITCH_RANGE * voice.intonation)),
  );

  espeak.set_rate(FASTEST_WORDS_PER_MINUTE);
  const phoneNamesByWord = words.map(word =>
    synthesizeText(espeak, word).phones.map(phone => phone.name),
  );

  const wordsPerMinute = WORDS_PER_MINUTE[language] ?? DEFAULT_WORDS_PER_MINUTE;
  espeak.set_rate(Math.round(wordsPerMinute * voice.speed));
  const { chunks, phones } = synthesizeText(
    espeak,
    joinWords(words, phoneNamesByWord),
  );
  return {
    pcm: createPcmFromInt16(chunks, espeak.get_samplerate()),
    phones,
    phoneNamesByWord,
  };
};

/** Joins `words`, with a comma wherever a clause would exceed MAX_CLAUSE_PHONE_COUNT. */
function joinWords(words: string[], phoneNamesByWord: string[][]): string {
  let text = '';
  let clausePhoneCount = 0;
  words.forEach((word, index) => {
    const phoneCount = phoneNamesByWord[index]!.length;
    if (clausePhoneCount + phoneCount > MAX_CLAUSE_PHONE_COUNT) {
      text += ',';
      clausePhoneCount = 0;
    }
    text += ` ${word}`;
    clausePhoneCount = /[.,!?]$/.test(word) ? 0 : clausePhoneCount + phoneCount;
  });
  return text;
}

function synthesizeText(
  espeak: EspeakWorker,
  text: string,
): { chunks: Int16Array[]; phones: Phone[] } {
  const chunks: Int16Array[] = [];
  const events: EspeakEvent[] = [];
  espeak.synthesize(text, (samples, chunkEvents) => {
    chunks.push(samples);
    events.push(...chunkEvents);
  });
  return { chunks, phones: getPhones(events) };
}

function getPhones(events: EspeakEvent[]): Phone[] {
  const boundaries = events.filter(
    ({ type }) => type === 'phoneme' || type === 'end',
  );
  return boundaries.flatMap((event, index) => {
    // Stress marks depend on the sentence, and "(en)" marks a language switch.
    const name = (event.id ?? '').replace(/[ˈˌ]|^\(.*/g, '').normalize('NFD');
    if (event.type !== 'phoneme' || name === '') {
      return [];
    }
    return {
      name,
      startMs: event.audio_position,
      endMs: (boundaries[index + 1] ?? event).audio_position,
      isVowel: IPA_VOWEL.test(name),
    };
  });
}
