import type { Phone, Utterance } from './speech-engine.js';

export interface WordTiming {
  startMs: number;
  /** The start of the word's first vowel, which a listener hears as its beat. */
  vowelStartMs: number;
  endMs: number;
}

/**
 * Times each word of an utterance. Engines time phones but not words, and a
 * word's phones change with its neighbors, so the phones of the words spoken
 * alone are aligned to the utterance's by edit distance.
 */
export function alignWords({
  phones,
  phoneNamesByWord,
}: Omit<Utterance, 'pcm'>): WordTiming[] {
  const wordIndices = phoneNamesByWord.flatMap((names, wordIndex) =>
    names.map(() => wordIndex),
  );
  const alignedIndices = alignSequences(
    phones.map(phone => phone.name),
    phoneNamesByWord.flat(),
  );
  const phonesByWord = phoneNamesByWord.map((): Phone[] => []);
  let wordIndex = 0;
  phones.forEach((phone, phoneIndex) => {
    const alignedIndex = alignedIndices[phoneIndex];
    const nextAlignedIndex = alignedIndices.find(
      (candidate, index) => index >= phoneIndex && candidate !== undefined,
    );
    // An extra phone, such as a French liaison, extends the previous word unless a pause precedes it.
    const followsPause = phone.startMs > (phones[phoneIndex - 1]?.endMs ?? 0);
    if (alignedIndex !== undefined || followsPause) {
      wordIndex = wordIndices[nextAlignedIndex ?? -1] ?? wordIndex;
    }
    phonesByWord[wordIndex]?.push(phone);
  });

  let endMs = phones[0]?.startMs ?? 0;
  return phonesByWord.map(wordPhones => {
    const startMs = wordPhones[0]?.startMs ?? endMs;
    endMs = wordPhones.at(-1)?.endMs ?? endMs;
    const vowel = wordPhones.find(phone => phone.isVowel);
    return { startMs, vowelStartMs: vowel?.startMs ?? startMs, endMs };
  });
}

/** Returns, for each item of `actual`, the index of its counterpart in `expected`, if it has one. */
function alignSequences(
  actual: string[],
  expected: string[],
): (number | undefined)[] {
  const columnCount = expected.length + 1;
  const distances = new Uint16Array((actual.length + 1) * columnCount);
  const getDistance = (row: number, column: number): number =>
    distances[row * columnCount + column]!;
  const getPairDistance = (row: number, column: number): number =>
    getDistance(row - 1, column - 1) +
    (actual[row - 1] === expected[column - 1] ? 0 : 1);

  for (let row = 0; row <= actual.length; row++) {
    for (let column = 0; column <= expected.length; column++) {
      distances[row * columnCount + column] =
        row === 0 || column === 0
          ? row + column
          : Math.min(
              getPairDistance(row, column),
              getDistance(row - 1, column) + 1,
              getDistance(row, column - 1) + 1,
            );
    }
  }

  const alignedIndices = actual.map((): number | undefined => undefined);
  let row = actual.length;
  let column = expected.length;
  while (row > 0 && column > 0) {
    const distance = getDistance(row, column);
    if (distance === getPairDistance(row, column)) {
      row--;
      column--;
      alignedIndices[row] = column;
    } else if (distance === getDistance(row - 1, column) + 1) {
      row--;
    } else {
      column--;
    }
  }
  return alignedIndices;
}
