export const looks = {
  label: 'Look',
  names: {
    none: 'None',
    vivid: 'Vivid',
    warm: 'Warm',
    mono: 'Mono',
    retro: 'Retro',
    pop: 'Pop',
    dreamy: 'Dreamy',
    cool: 'Cool',
    noir: 'Noir',
  },
} as const;
