import { beforeAll, describe, expect, it } from 'vitest';
import type { SpeechTurn } from '../../src/speech/speech-synthesizer.js';
import { voiceMoodIdSchema } from '../../src/speech/voice-moods.js';
import { voiceIdSchema } from '../../src/speech/voices.js';
import { findOnsetMs, listPitchesHz } from '../audio/measure-audio.js';
import { synthesizeLine } from './synthesize-line.js';

type Measurement = Awaited<ReturnType<typeof measureLine>>;

async function measureLine(
  name: string,
  text: string,
  overrides: Partial<SpeechTurn>,
) {
  const { pcm, cue, loudnessLufs, peakDbfs } = await synthesizeLine(
    text,
    overrides,
  );
  const pitchesHz = listPitchesHz(pcm);
  return {
    name,
    loudnessLufs,
    peakDbfs,
    onsetErrorMs: Math.abs(findOnsetMs(pcm, 0) - cue.startMs),
    spokenMs: cue.endMs - cue.startMs,
    pitchHz: pitchesHz[Math.floor(pitchesHz.length / 2)] ?? 0,
  };
}

/** Returns the pairs that are within 5% of each other in both pitch and duration. */
function listSimilarPairs(measurements: Measurement[]) {
  const isSimilar = (first: number, second: number) =>
    Math.abs(Math.log(first / second)) < 0.05;
  return measurements.flatMap((first, index) =>
    measurements
      .slice(index + 1)
      .filter(
        second =>
          isSimilar(first.pitchHz, second.pitchHz) &&
          isSimilar(first.spokenMs, second.spokenMs),
      )
      .map(second => [first.name, second.name]),
  );
}

describe.each([
  ['en', 'Our lemon ran away with the money.'],
  ['es', 'Ahora mi limón se va con el dinero.'],
  ['fr', 'Alors mon melon a volé la monnaie.'],
  ['de', 'Oma will die Melone nie bezahlen.'],
  ['pt', 'Agora meu limão levou o dinheiro.'],
  ['ja', 'あのレモンがお金を持って逃げた。'],
  ['ko', '우리 레몬이 돈을 들고 달아났어요.'],
  ['ar', 'لِمَاذَا ذَهَبَ اللَّيْمُونُ بِالْمَالِ.'],
  ['hi', 'आज हमारा नींबू माल लेकर भाग गया।'],
  ['id', 'Ayam kami lari membawa uangnya.'],
  ['tr', 'Onun limonu parayı alıp gelmedi.'],
] as const)('in %s', (language, text) => {
  const voices: Measurement[] = [];
  const moods: Measurement[] = [];

  beforeAll(async () => {
    for (const voiceId of voiceIdSchema.options) {
      voices.push(await measureLine(voiceId, text, { language, voiceId }));
    }
    for (const moodId of voiceMoodIdSchema.options) {
      moods.push(await measureLine(moodId, text, { language, moodId }));
    }
  }, 180_000);

  const findLines = (isMatch: (line: Measurement) => boolean) =>
    [...voices, ...moods].filter(isMatch);

  it('any two voices differ in pitch or duration', () => {
    expect(listSimilarPairs(voices)).toEqual([]);
  });

  it('any two moods differ in pitch or duration', () => {
    expect(listSimilarPairs(moods)).toEqual([]);
  });

  it('only a whisper has no pitch', () => {
    expect(findLines(line => line.pitchHz === 0)).toMatchObject([
      { name: 'whisper' },
    ]);
  });

  it('every voice and mood is within 1 LU of -16 LUFS', () => {
    expect(findLines(line => Math.abs(line.loudnessLufs + 16) > 1)).toEqual([]);
  });

  it('every voice and mood peaks below -1.5 dBFS', () => {
    expect(findLines(line => line.peakDbfs >= -1.5)).toEqual([]);
  });

  // Onsets depend on the sentence's phones, so each engine has one reference sentence.
  if (language === 'en' || language === 'es') {
    it('every voice and mood starts within 30 ms of its first word', () => {
      expect(findLines(line => line.onsetErrorMs > 30)).toEqual([]);
    });
  }
});
