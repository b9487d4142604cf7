export const teleprompter = {
  noWords: 'No words here. Just move to the sound.',
  speakerCue: 'Speaker {{speaker}}: {{text}}',
  position: 'Playback position',
  positionValue: '{{position}} of {{duration}}',
} as const;
