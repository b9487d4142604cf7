import { describe, expect, it } from 'vitest';
import { arrangeMusic } from '../../src/catalog-renderer/music/arrange-music.js';
import { BEAT_STYLES } from '../../src/catalog-renderer/music/beat-styles.js';
import { BED_STYLES } from '../../src/catalog-renderer/music/bed-styles.js';
import { INSTRUMENT_NAMES } from '../../src/catalog-renderer/music/general-midi.js';
import { musicSchema } from '../../src/catalog-renderer/music/music-schema.js';
import { countSteps } from '../../src/catalog-renderer/music/step-pattern.js';

/** Arranges two bars of 2 s each. */
function arrangeTracks(overrides: object = {}, isBeat = true) {
  const music = musicSchema.parse({
    style: 'reggaeton',
    tempo: 120,
    key: 'A minor',
    chords: [1, 6],
    ...overrides,
  });
  const [drums, bass, chords, lead] = arrangeMusic(music, {
    barCount: 2,
    isBeat,
  }).tracks;
  return { drums: drums!, bass: bass!, chords: chords!, lead };
}

function listNotesAt(
  track: { notes: { time: number; name: string }[] },
  seconds: number,
) {
  return track.notes
    .filter(note => note.time === seconds)
    .map(note => note.name);
}

describe('arrangeMusic', () => {
  it("plays the root of each bar's chord on the bass", () => {
    const { bass } = arrangeTracks();

    expect([listNotesAt(bass, 0), listNotesAt(bass, 2)]).toEqual([
      ['A2'],
      ['F2'],
    ]);
  });

  it('builds chords from the notes of the key', () => {
    expect(listNotesAt(arrangeTracks().chords, 2)).toEqual(['F4', 'A3', 'C4']);
  });

  it('counts a melody from the tonic over every chord', () => {
    const { lead } = arrangeTracks({
      lead: { instrument: 'flute', melody: '3--- .... .... ....' },
    });

    expect([listNotesAt(lead!, 0), listNotesAt(lead!, 2)]).toEqual([
      ['C5'],
      ['C5'],
    ]);
  });

  it('ends a beat on the tonic chord', () => {
    expect(listNotesAt(arrangeTracks().chords, 4)).toEqual(['A3', 'C4', 'E4']);
  });

  it('adds no final chord to a bed', () => {
    expect(listNotesAt(arrangeTracks({}, false).chords, 4)).toEqual([]);
  });

  it('rests the bass and the groove in a break', () => {
    const { bass, drums } = arrangeTracks({ breaks: [2] });

    expect([...listNotesAt(bass, 2), ...listNotesAt(drums, 2)]).toEqual([]);
  });

  it("replaces the style's kit", () => {
    expect(arrangeTracks({ kit: 'jazz' }).drums.instrument.name).toBe(
      'jazz kit',
    );
  });
});

describe.each(Object.entries({ ...BEAT_STYLES, ...BED_STYLES }))(
  'the %s style',
  (_, { drums, bass, harmony }) => {
    const parts = [bass, ...harmony];

    it('has patterns of whole bars', () => {
      const patterns = [
        ...Object.values(drums),
        ...parts.map(part => part.pattern),
      ];

      expect(
        patterns.filter(pattern => countSteps(pattern) % 16 !== 0),
      ).toEqual([]);
    });

    it('uses General MIDI instruments', () => {
      expect(
        parts.filter(part => !INSTRUMENT_NAMES.includes(part.instrument)),
      ).toEqual([]);
    });
  },
);
