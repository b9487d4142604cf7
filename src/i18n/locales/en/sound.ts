export const sound = {
  freeToday: 'Free today',
  connectToDownload: 'Connect to download this sound',
  downloadFailed: 'This sound couldn’t be downloaded',
  playbackFailed: 'This sound couldn’t be played',
  playTitle: 'Play {{title}}',
  pauseTitle: 'Pause {{title}}',
  moods: {
    dramatic: 'Dramatic',
    funny: 'Funny',
    hype: 'Hype',
    sassy: 'Sassy',
    chill: 'Chill',
    sweet: 'Sweet',
  },
} as const;
