import toneMidi from '@tonejs/midi';

export const DRUM_CHANNEL = 9;

/** Program numbers of the GS drum kits. */
export const KIT_PROGRAMS = {
  standard: 0,
  room: 8,
  power: 16,
  electronic: 24,
  'tr-808': 25,
  jazz: 32,
  brush: 40,
  orchestra: 48,
};
export type KitName = keyof typeof KIT_PROGRAMS;

export const DRUM_NOTES = {
  kick: 36,
  rim: 37,
  snare: 38,
  clap: 39,
  closedHat: 42,
  lowTom: 43,
  midTom: 45,
  openHat: 46,
  highTom: 48,
  crash: 49,
  ride: 51,
  tambourine: 54,
  cowbell: 56,
  highConga: 63,
  lowConga: 64,
  shaker: 70,
};
export type DrumName = keyof typeof DRUM_NOTES;

/** General MIDI instrument names, indexed by program number. */
export const INSTRUMENT_NAMES = Array.from({ length: 128 }, (_, program) => {
  const { instrument } = new toneMidi.Midi().addTrack();
  instrument.number = program;
  return instrument.name;
});
