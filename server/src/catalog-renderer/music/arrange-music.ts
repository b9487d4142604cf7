import toneMidi, { type Midi, type Track } from '@tonejs/midi';
import {
  DRUM_CHANNEL,
  DRUM_NOTES,
  KIT_PROGRAMS,
  type DrumName,
} from './general-midi.js';
import type { Music } from './music-schema.js';
import type { MusicStyle, Part } from './music-style.js';
import { getDegreeSemitones, transposeIntoOctave } from './scale.js';
import {
  getBarNotes,
  getStepMs,
  STEPS_PER_BAR,
  type PatternNote,
} from './step-pattern.js';

export interface MusicForm {
  barCount: number;
  /** Adds cymbals, drum fills, and a final chord after the last bar. A bed has none. */
  isBeat: boolean;
}

interface Bar {
  index: number;
  kind: 'groove' | 'break' | 'final';
  chordDegree: number;
}

type DrumPatterns = MusicStyle['drums'];

const VOLUME_CONTROLLER = 7;
const LOWEST_BASS_NOTE = 36;
const LOWEST_HARMONY_NOTE = 55;
const LOWEST_LEAD_TONIC = 64;
const LEAD_VELOCITY = 0.8;
const NOTE_LENGTH_RATIO = 0.95;
const FINAL_NOTE_STEPS = '--- ---. .... ....';
const DRUM_VELOCITIES: Record<string, number> = { X: 0.95, x: 0.72, o: 0.45 };
const BARS_PER_PHRASE = 4;
const BREAK_DRUMS: DrumPatterns = { clap: '.... x... .... x...' };
const CRASH_DRUMS: DrumPatterns = { crash: 'x... .... .... ....' };
const FINAL_DRUMS: DrumPatterns = {
  ...CRASH_DRUMS,
  kick: 'X... .... .... ....',
};
const FILL_DRUMS: DrumPatterns = {
  highTom: '.... .... .... .x..',
  midTom: '.... .... .... ..x.',
  lowTom: '.... .... .... ...X',
};

/** Writes drums, bass, harmony and lead as a MIDI sequence whose first bar starts at 0 ms. */
export function arrangeMusic(music: Music, form: MusicForm): Midi {
  const midi = new toneMidi.Midi();
  const bars = listBars(music, form);

  const drumTrack = midi.addTrack();
  drumTrack.channel = DRUM_CHANNEL;
  drumTrack.instrument.number = KIT_PROGRAMS[music.kit];
  // The other channels keep the default volume, which is 4 dB lower.
  drumTrack.addCC({ number: VOLUME_CONTROLLER, value: 1, time: 0 });
  for (const bar of bars) {
    addDrumBar(drumTrack, music, bar, getDrumPatterns(music, form, bar));
  }

  const bassBars = bars.filter(bar => bar.kind !== 'break');
  addPart(midi, music, bassBars, music.bass, LOWEST_BASS_NOTE);
  for (const part of music.harmony) {
    addPart(midi, music, bars, part, LOWEST_HARMONY_NOTE);
  }
  if (music.lead) {
    const { instrument, melody } = music.lead;
    const part = { instrument, pattern: melody, velocity: LEAD_VELOCITY };
    // A melody's digits count from the tonic, whatever the chord.
    const tonicBars = bars.map(bar => ({ ...bar, chordDegree: 1 }));
    addPart(midi, music, tonicBars, part, LOWEST_LEAD_TONIC);
  }
  return midi;
}

function listBars(music: Music, form: MusicForm): Bar[] {
  const bars = Array.from(
    { length: form.barCount },
    (_, index): Bar => ({
      index,
      kind: music.breaks.includes(index + 1) ? 'break' : 'groove',
      chordDegree: music.chords[index % music.chords.length]!,
    }),
  );
  return form.isBeat
    ? [...bars, { index: form.barCount, kind: 'final', chordDegree: 1 }]
    : bars;
}

function getDrumPatterns(
  music: Music,
  form: MusicForm,
  bar: Bar,
): DrumPatterns {
  if (bar.kind !== 'groove') {
    return bar.kind === 'break' ? BREAK_DRUMS : FINAL_DRUMS;
  }
  if (!form.isBeat) {
    return music.drums;
  }
  const indexInPhrase = bar.index % BARS_PER_PHRASE;
  return {
    ...music.drums,
    ...(indexInPhrase === 0 && CRASH_DRUMS),
    ...(indexInPhrase === BARS_PER_PHRASE - 1 && FILL_DRUMS),
  };
}

function addDrumBar(
  track: Track,
  music: Music,
  bar: Bar,
  patterns: DrumPatterns,
): void {
  for (const [drumName, pattern] of Object.entries(patterns)) {
    for (const note of getBarNotes(pattern, bar.index)) {
      track.addNote({
        ...getNoteSeconds(music, bar, note),
        midi: DRUM_NOTES[drumName as DrumName],
        velocity: DRUM_VELOCITIES[note.symbol],
      });
    }
  }
}

function addPart(
  midi: Midi,
  music: Music,
  bars: Bar[],
  part: Part,
  lowestNote: number,
): void {
  const track = midi.addTrack();
  track.channel = midi.tracks.length - 1;
  track.instrument.name = part.instrument;
  const finalPattern =
    (part.pattern.includes('x') ? 'x' : '1') + FINAL_NOTE_STEPS;
  for (const bar of bars) {
    const pattern = bar.kind === 'final' ? finalPattern : part.pattern;
    for (const note of getBarNotes(pattern, bar.index)) {
      for (const midiNote of getMidiNotes(
        music,
        bar,
        note.symbol,
        lowestNote,
      )) {
        track.addNote({
          ...getNoteSeconds(music, bar, note),
          midi: midiNote,
          velocity: part.velocity,
        });
      }
    }
  }
}

function getMidiNotes(
  music: Music,
  bar: Bar,
  symbol: string,
  lowestNote: number,
): number[] {
  const getSemitones = (interval: number): number =>
    getDegreeSemitones(music.key, bar.chordDegree + interval - 1);
  if (symbol === 'x') {
    // Keeping every chord inside one octave gives inversions that move by small steps.
    const intervals = music.hasSeventhChords ? [1, 3, 5, 7] : [1, 3, 5];
    return intervals.map(interval =>
      transposeIntoOctave(getSemitones(interval), lowestNote),
    );
  }
  const rootNote = transposeIntoOctave(getSemitones(1), lowestNote);
  return [rootNote + getSemitones(Number(symbol)) - getSemitones(1)];
}

function getNoteSeconds(
  music: Music,
  bar: Bar,
  note: PatternNote,
): { time: number; duration: number } {
  const stepIndex = bar.index * STEPS_PER_BAR + note.stepIndex;
  const startMs = getStepMs(music, stepIndex);
  const endMs = getStepMs(music, stepIndex + note.stepCount);
  return {
    time: startMs / 1000,
    duration: ((endMs - startMs) * NOTE_LENGTH_RATIO) / 1000,
  };
}
