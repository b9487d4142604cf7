const TONIC_SEMITONES: Record<string, number> = {
  C: 0,
  D: 2,
  E: 4,
  F: 5,
  G: 7,
  A: 9,
  B: 11,
};
const ACCIDENTAL_SEMITONES: Record<string, number> = { '#': 1, b: -1 };
const MODE_SEMITONES: Record<string, number[]> = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
  dorian: [0, 2, 3, 5, 7, 9, 10],
  mixolydian: [0, 2, 4, 5, 7, 9, 10],
  'harmonic minor': [0, 2, 3, 5, 7, 8, 11],
  'phrygian dominant': [0, 1, 4, 5, 7, 8, 10],
};

export const MODE_NAMES = Object.keys(MODE_SEMITONES);
export const KEY_PATTERN = new RegExp(
  `^([A-G])([#b]?) (${MODE_NAMES.join('|')})$`,
);

/** Returns the semitones from C up to `degree` of `key`. Degree 1 is the tonic, and 8 its octave. */
export function getDegreeSemitones(key: string, degree: number): number {
  const [, tonic = '', accidental = '', mode = ''] =
    KEY_PATTERN.exec(key) ?? [];
  const scale = MODE_SEMITONES[mode]!;
  return (
    TONIC_SEMITONES[tonic]! +
    (ACCIDENTAL_SEMITONES[accidental] ?? 0) +
    scale[(degree - 1) % scale.length]! +
    12 * Math.floor((degree - 1) / scale.length)
  );
}

/** Transposes `semitones` by octaves to a MIDI note from `lowestNote` to `lowestNote + 11`. */
export function transposeIntoOctave(
  semitones: number,
  lowestNote: number,
): number {
  return lowestNote + ((((semitones - lowestNote) % 12) + 12) % 12);
}
