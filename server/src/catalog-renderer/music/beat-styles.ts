import type { MusicStyle } from './music-style.js';

/** Styles with a full drum groove, for rap and dancing. */
export const BEAT_STYLES = {
  'boom-bap': {
    kit: 'room',
    swing: 0.16,
    hasSeventhChords: true,
    drums: {
      kick: 'X... ...x ..X. .... X.x. .... ..X. .x..',
      snare: '.... X... .... X...',
      closedHat: 'x.o. x.oo x.o. x.o.',
    },
    bass: {
      instrument: 'electric bass (finger)',
      pattern: '1--- ...1 ..5- 1-..',
      velocity: 0.8,
    },
    harmony: [
      {
        instrument: 'electric piano 1',
        pattern: 'x--- --x- ---- ....',
        velocity: 0.6,
      },
    ],
  },
  trap: {
    kit: 'tr-808',
    swing: 0,
    hasSeventhChords: false,
    drums: {
      kick: 'X... ..x. .... ..x. X... ..x. ..x. ....',
      clap: '.... .... X... ....',
      snare: '.... .... X... ....',
      closedHat: 'x.x. x.x. x.x. xoxo x.x. x.xo x.x. ooxx',
    },
    bass: {
      instrument: 'synth bass 2',
      pattern: '1--- --1- ---- --8-',
      velocity: 0.8,
    },
    harmony: [
      {
        instrument: 'music box',
        pattern: '1.5. 8.5. 3.5. 8.5.',
        velocity: 0.65,
      },
      {
        instrument: 'pad 2 (warm)',
        pattern: 'x--- ---- ---- ----',
        velocity: 0.5,
      },
    ],
  },
  house: {
    kit: 'electronic',
    swing: 0.06,
    hasSeventhChords: true,
    drums: {
      kick: 'X... X... X... X...',
      clap: '.... X... .... X...',
      openHat: '..x. ..x. ..x. ..x.',
      shaker: 'xoxo xoxo xoxo xoxo',
    },
    bass: {
      instrument: 'synth bass 1',
      pattern: '..1- ..1- ..1- .81-',
      velocity: 0.8,
    },
    harmony: [
      {
        instrument: 'bright acoustic piano',
        pattern: 'x-.x -.x- ..x- .x-.',
        velocity: 0.7,
      },
      {
        instrument: 'synthstrings 1',
        pattern: 'x--- ---- ---- ----',
        velocity: 0.45,
      },
    ],
  },
  disco: {
    kit: 'standard',
    swing: 0,
    hasSeventhChords: true,
    drums: {
      kick: 'X... X... X... X...',
      snare: '.... X... .... X...',
      closedHat: 'xo.o xo.o xo.o xo.o',
      openHat: '..x. ..x. ..x. ..x.',
      clap: '.... x... .... x...',
    },
    bass: {
      instrument: 'electric bass (pick)',
      pattern: '1-8. 1-8. 1-8. 1-88',
      velocity: 0.8,
    },
    harmony: [
      {
        instrument: 'electric guitar (clean)',
        pattern: '..xx .x.x ..xx .x.x',
        velocity: 0.6,
      },
      {
        instrument: 'string ensemble 1',
        pattern: 'x--- ---- ---- ----',
        velocity: 0.5,
      },
    ],
  },
  funk: {
    kit: 'standard',
    swing: 0.1,
    hasSeventhChords: true,
    drums: {
      kick: 'X..x ..x. ..X. .x..',
      snare: '.... X..o .o.. X..o',
      closedHat: 'xoxo xoxo xoxo xoxo',
    },
    bass: {
      instrument: 'slap bass 1',
      pattern: '1-.8 ..1. ..5- .78.',
      velocity: 0.8,
    },
    harmony: [
      { instrument: 'clavi', pattern: '.x.x x..x .x.. x.x.', velocity: 0.6 },
      {
        instrument: 'brass section',
        pattern: 'x-.. .... .... .... .... .... .... x.x-',
        velocity: 0.65,
      },
    ],
  },
  reggaeton: {
    kit: 'tr-808',
    swing: 0,
    hasSeventhChords: false,
    drums: {
      kick: 'X... X... X... X...',
      snare: '...X ..X. ...X ..X.',
      shaker: 'x.o. x.o. x.o. x.oo',
    },
    bass: {
      instrument: 'synth bass 1',
      pattern: '1--1 --5- 1--1 --5-',
      velocity: 0.75,
    },
    harmony: [
      {
        instrument: 'acoustic guitar (nylon)',
        pattern: 'x--x --x- x--x --x-',
        velocity: 0.7,
      },
    ],
  },
  afrobeats: {
    kit: 'standard',
    swing: 0.08,
    hasSeventhChords: true,
    drums: {
      kick: 'X... X... X... X.x.',
      rim: '...X ..X. ..X. X...',
      shaker: 'xoox xoox xoox xoox',
      highConga: '..x. ...o ..x. .o..',
      lowConga: '.... .x.. .... ..xx',
    },
    bass: {
      instrument: 'electric bass (finger)',
      pattern: '1--1 --.. ..5- 8-5-',
      velocity: 0.8,
    },
    harmony: [
      { instrument: 'kalimba', pattern: '1..3 ..5. .8.5 ..3.', velocity: 0.75 },
      {
        instrument: 'electric piano 1',
        pattern: 'x--- ---- ---- ----',
        velocity: 0.5,
      },
    ],
  },
  rock: {
    kit: 'power',
    swing: 0,
    hasSeventhChords: false,
    drums: {
      kick: 'X... ..x. X.x. ....',
      snare: '.... X... .... X...',
      closedHat: 'X.x. X.x. X.x. X.x.',
    },
    bass: {
      instrument: 'electric bass (pick)',
      pattern: '1-1- 1-1- 1-1- 1-5-',
      velocity: 0.8,
    },
    harmony: [
      {
        instrument: 'overdriven guitar',
        pattern: '1-1- 1-1- 1-1- 1-1-',
        velocity: 0.65,
      },
      {
        instrument: 'distortion guitar',
        pattern: '5--- --5- ---- 5---',
        velocity: 0.55,
      },
    ],
  },
  'drum-and-bass': {
    kit: 'room',
    swing: 0,
    hasSeventhChords: true,
    drums: {
      kick: 'X... .... ..X. ....',
      snare: '.... X..o .o.. X...',
      ride: 'x.o. x.o. x.o. x.o.',
      shaker: 'oooo oooo oooo oooo',
    },
    bass: {
      instrument: 'synth bass 2',
      pattern: '1--- ---- --1- -5--',
      velocity: 0.8,
    },
    harmony: [
      {
        instrument: 'pad 3 (polysynth)',
        pattern: 'x--- ---- ---- ----',
        velocity: 0.55,
      },
    ],
  },
  'lo-fi': {
    kit: 'jazz',
    swing: 0.28,
    hasSeventhChords: true,
    drums: {
      kick: 'X... ...o ..x. ....',
      rim: '.... X... .... X...',
      closedHat: 'x.oo x.o. x.oo x.o.',
    },
    bass: {
      instrument: 'acoustic bass',
      pattern: '1--- ---1 --5- ----',
      velocity: 0.85,
    },
    harmony: [
      {
        instrument: 'electric piano 1',
        pattern: 'x--- ---- --x- ----',
        velocity: 0.6,
      },
    ],
  },
  chiptune: {
    kit: 'electronic',
    swing: 0,
    hasSeventhChords: false,
    drums: {
      kick: 'X... ..x. X... ....',
      snare: '.... X... .... X...',
      closedHat: 'x.x. x.x. x.x. x.xx',
    },
    bass: {
      instrument: 'synth bass 1',
      pattern: '1.8. 1.8. 1.8. 5.8.',
      velocity: 0.75,
    },
    harmony: [
      {
        instrument: 'lead 1 (square)',
        pattern: '1358 1358 1358 5353',
        velocity: 0.45,
      },
    ],
  },
} satisfies Record<string, MusicStyle>;
