import { describe, expect, it } from 'vitest';
import { alignWords } from '../../src/speech/align-words.js';

/** Each character lasts 100 ms, and a space is a pause. */
function alignText(utterance: string, words: string[]) {
  const phones = [...utterance]
    .map((name, index) => ({
      name,
      startMs: index * 100,
      endMs: (index + 1) * 100,
      isVowel: 'aeiou'.includes(name),
    }))
    .filter(phone => phone.name !== ' ');
  return alignWords({
    phones,
    phoneNamesByWord: words.map(word => [...word]),
  }).map(word => [word.startMs, word.vowelStartMs, word.endMs]);
}

describe('alignWords', () => {
  it('leaves a pause between words', () => {
    expect(alignText('no stop', ['no', 'stop'])).toEqual([
      [0, 100, 200],
      [300, 500, 700],
    ]);
  });

  it('matches a vowel that changes in context', () => {
    expect(alignText('ukat', ['a', 'kat'])).toEqual([
      [0, 0, 100],
      [100, 200, 400],
    ]);
  });

  it('adds a liaison to the previous word', () => {
    expect(alignText('lezami', ['le', 'ami'])).toEqual([
      [0, 100, 300],
      [300, 300, 600],
    ]);
  });

  it('adds an extra phone after a pause to the next word', () => {
    expect(alignText('no hat', ['no', 'at'])).toEqual([
      [0, 100, 200],
      [300, 400, 600],
    ]);
  });

  it('gives a word that was not spoken no duration', () => {
    expect(alignText('nogo', ['no', 'x', 'go'])).toEqual([
      [0, 100, 200],
      [200, 200, 200],
      [200, 300, 400],
    ]);
  });
});
