export const soundDetail = {
  dub: 'Dub',
  useOnVideo: 'Use on a video',
  free: 'Free',
  freeInLanguage: 'Free in your language',
  aiVoice: 'AI voice',
  noWordsTitle: 'No words, all moves',
  noWordsMessage: 'Dance, pose or react to the beat.',
  missingTitle: 'This sound is gone',
  missingMessage:
    'It’s no longer in the library. Dubs you made with it are still in My Dubs.',
  browse: 'Browse sounds',
} as const;
