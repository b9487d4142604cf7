import type { MusicStyle } from './music-style.js';

/** Sparse styles that leave room for speech. */
export const BED_STYLES = {
  epic: {
    kit: 'orchestra',
    swing: 0,
    hasSeventhChords: false,
    drums: { kick: 'X... .... x... ..o.' },
    bass: {
      instrument: 'contrabass',
      pattern: 'x--- ---- ---- ----',
      velocity: 0.7,
    },
    harmony: [
      {
        instrument: 'string ensemble 1',
        pattern: 'x--- ---- ---- ----',
        velocity: 0.7,
      },
      { instrument: 'cello', pattern: '1.1. 1.1. 1.1. 1.5.', velocity: 0.65 },
      {
        instrument: 'french horn',
        pattern: '1--- ---- 5--- ----',
        velocity: 0.65,
      },
    ],
  },
  suspense: {
    kit: 'orchestra',
    swing: 0,
    hasSeventhChords: false,
    drums: { kick: 'x..o .... x..o ....' },
    bass: {
      instrument: 'contrabass',
      pattern: 'x--- ---- ---- ----',
      velocity: 0.65,
    },
    harmony: [
      {
        instrument: 'tremolo strings',
        pattern: 'x--- ---- ---- ----',
        velocity: 0.65,
      },
      {
        instrument: 'pizzicato strings',
        pattern: '1... ..5. .... 3.2.',
        velocity: 0.7,
      },
    ],
  },
  romantic: {
    kit: 'brush',
    swing: 0,
    hasSeventhChords: true,
    drums: {},
    bass: {
      instrument: 'acoustic bass',
      pattern: '1--- ---- 5--- ----',
      velocity: 0.6,
    },
    harmony: [
      {
        instrument: 'orchestral harp',
        pattern: '1-3- 5-8- 5-3- 5-8-',
        velocity: 0.7,
      },
      {
        instrument: 'string ensemble 2',
        pattern: 'x--- ---- ---- ----',
        velocity: 0.5,
      },
    ],
  },
  playful: {
    kit: 'brush',
    swing: 0.2,
    hasSeventhChords: false,
    drums: { shaker: 'o.o. x.o. o.o. x.oo' },
    bass: {
      instrument: 'bassoon',
      pattern: '1-.. .... 5-.. ....',
      velocity: 0.7,
    },
    harmony: [
      {
        instrument: 'pizzicato strings',
        pattern: '.... x... .... x.x.',
        velocity: 0.7,
      },
      { instrument: 'marimba', pattern: '..5. ..3. ..8. ...5', velocity: 0.6 },
    ],
  },
  lounge: {
    kit: 'brush',
    swing: 0,
    hasSeventhChords: true,
    drums: { rim: 'x..x ..x. ..x. .x..', shaker: 'xoxo xoxo xoxo xoxo' },
    bass: {
      instrument: 'acoustic bass',
      pattern: '1--- --5- 5--- --1-',
      velocity: 0.75,
    },
    harmony: [
      {
        instrument: 'acoustic guitar (nylon)',
        pattern: 'x--x --x- --x- -x--',
        velocity: 0.6,
      },
      {
        instrument: 'vibraphone',
        pattern: 'x--- ---- ---- ----',
        velocity: 0.5,
      },
    ],
  },
  news: {
    kit: 'orchestra',
    swing: 0,
    hasSeventhChords: false,
    drums: { kick: 'X... .... .... x.x.' },
    bass: {
      instrument: 'synth bass 1',
      pattern: '1.1. 1.1. 1.1. 1.1.',
      velocity: 0.6,
    },
    harmony: [
      { instrument: 'marimba', pattern: '8.88 .8.8 8.88 .88.', velocity: 0.6 },
      {
        instrument: 'brass section',
        pattern: 'x--- --.. .... ..x-',
        velocity: 0.55,
      },
    ],
  },
} satisfies Record<string, MusicStyle>;
