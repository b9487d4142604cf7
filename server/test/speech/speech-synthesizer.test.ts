import { describe, expect, it } from 'vitest';
import type { Language } from '../../src/catalog/sound-schema.js';
import {
  NothingToSayError,
  SpeechTooLongError,
} from '../../src/speech/speech-synthesizer.js';
import { wasmSpeechSynthesizer } from '../../src/speech/wasm-speech-synthesizer.js';
import { findOnsetMs } from '../audio/measure-audio.js';
import { createTurn, synthesizeLine } from './synthesize-line.js';

describe('a line', () => {
  it.each<[Language, string, number]>([
    ['en', 'I have 42 pizzas. Are you in?', 4],
    ['fr', 'Les amis ont 42 pizzas. Allez !', 5],
    ['es', 'Tengo 42 pizzas. Ahora come.', 3],
    ['de', 'Ich habe 42 Pizzen. Alle meine!', 4],
    ['pt', 'Tenho 42 pizzas. Agora coma.', 3],
    ['ja', '私のプリンが消えた。あなたですか？', 3],
    ['ko', '피자가 42개 있어요. 어서 와요.', 3],
    ['ar', 'عندي ٤٢ قطة. من يريد؟', 3],
    ['hi', 'मेरे पास 42 आम हैं। आओ ना।', 5],
    ['id', 'Aku punya 42 piza. Ayo makan.', 4],
    ['tr', 'Benim 42 pizzam var. Ama yemem.', 4],
  ])(
    'in %s starts its second sentence within 30 ms of the sound',
    async (language, text, wordIndex) => {
      const { pcm, words } = await synthesizeLine(text, { language });

      const { startMs } = words[wordIndex]!;
      expect(Math.abs(findOnsetMs(pcm, startMs - 90) - startMs)).toBeLessThan(
        30,
      );
    },
  );

  it('has 500 ms without words at each end', async () => {
    const { cue, durationMs } = await synthesizeLine('Hello there');

    expect([cue.startMs, durationMs - cue.endMs]).toEqual([500, 500]);
  });

  it.each([
    ' Two\nlines 🍕 ',
    'Wait...what?! $5.50 at 10:30 a.m.',
    '-v --help',
    '오늘 pizza 3개, ピザ وشاي',
    'a\0b \ud800 c',
  ])('keeps the text %j and gives each word a duration', async text => {
    const { cue, words } = await synthesizeLine(text);

    expect(cue.text).toBe(text);
    expect(words.map(word => word.text).join('')).toBe(text);
    expect(words.filter(word => word.endMs <= word.startMs)).toEqual([]);
  });

  it('speaks every word of a long clause', async () => {
    const { words } = await synthesizeLine('7777777 '.repeat(25), {
      language: 'ja',
    });

    expect(words.filter(word => word.endMs - word.startMs < 1000)).toEqual([]);
  });

  it('gives a number with thousands separators one duration', async () => {
    const { words } = await synthesizeLine('1 000 000 merci', {
      language: 'fr',
    });

    expect(words.filter(word => word.endMs <= word.startMs)).toEqual([]);
  });

  it('is refused if its ligatures expand beyond the longest speech', async () => {
    await expect(synthesizeLine('ﷺ'.repeat(200))).rejects.toThrow(
      SpeechTooLongError,
    );
  });

  it('reads markup as words instead of executing it', async () => {
    const { durationMs } = await synthesizeLine('a <break time="20s"/> b', {
      language: 'es',
    });

    expect(durationMs).toBeLessThan(5000);
  });

  it.each(['', ' \n', '?!…', '🍕👍🏽', 'Привет', 'ー', 'っ'])(
    'with the text %j has nothing to say',
    async text => {
      await expect(synthesizeLine(text)).rejects.toThrow(NothingToSayError);
    },
  );
});

describe('a dialogue', () => {
  const turns = [
    createTurn('Where are you?', { speaker: 'A' }),
    createTurn('Right behind you.', { speaker: 'B', voiceId: 'villain' }),
  ];

  it('has one cue per turn, with its speaker', async () => {
    const { transcript } = await wasmSpeechSynthesizer.synthesize(turns);

    expect(transcript).toMatchObject([
      { text: 'Where are you?', speaker: 'A' },
      { text: 'Right behind you.', speaker: 'B' },
    ]);
  });

  it('pauses for 350 ms between turns', async () => {
    const { transcript } = await wasmSpeechSynthesizer.synthesize(turns);

    expect(transcript[1]!.startMs - transcript[0]!.endMs).toBe(350);
  });

  it('names the turn that has nothing to say', async () => {
    await expect(
      wasmSpeechSynthesizer.synthesize([...turns, createTurn('🍕')]),
    ).rejects.toMatchObject({ turnIndex: 2 });
  });
});
