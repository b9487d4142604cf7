export const soundDetail = {
  dub: 'Dub',
  useOnVideo: 'Use on a video',
  free: 'Free',
  freeInLanguage: 'Free in your language',
  aiVoice: 'AI voice',
  missingTitle: 'This sound has left the library',
  missingMessage: 'Any dubs you made with it are still in My Dubs.',
  browse: 'Browse sounds',
} as const;
