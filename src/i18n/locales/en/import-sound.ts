export const importSound = {
  title: 'Import a sound',
  chooseTitle: 'Dub any sound',
  chooseMessage:
    'Keep the best 30 seconds of a song, voice note or video up to {{minutes}} minutes long.',
  chooseFile: 'Choose a file',
  chooseVideo: 'Choose a gallery video',
  privacy: 'Your file never leaves this phone.',
  reading: 'Reading the sound…',
  unnamedSource: 'Your video',
  defaultName: 'My sound',
  change: 'Change',
  changeTitle: 'Use another file',
  dragHint: 'Drag to choose your 30 seconds',
  wholeFileHint: 'Short enough to use in full',
  window: 'Part to keep',
  windowValue: 'From {{start}} to {{end}}',
  fineTune: 'Fine-tune',
  stepSeconds: '{{seconds, number}} s',
  moveEarlier: 'Start {{seconds, number}} s earlier',
  moveLater: 'Start {{seconds, number}} s later',
  save: 'Save to My sounds',
  saved: 'Saved to My sounds',
  saveFailed: 'This sound couldn’t be saved. Try again.',
  leaveTitle: 'Leave without saving?',
  leaveMessage:
    'This sound isn’t in My sounds yet. Your original file stays as it is.',
  leave: 'Leave',
  errors: {
    no_audio: {
      title: 'This file has no sound',
      message:
        'It has a picture but no audio track. Choose one that you can hear.',
    },
    too_long: {
      title: 'This file is too long',
      message:
        'Choose one of up to {{minutes}} minutes, or cut this one down first.',
    },
    unreadable: {
      title: 'This file can’t be read',
      message:
        'It may be damaged, or not audio or video. MP3, M4A, WAV and MP4 all work.',
    },
    unsupported_codec: {
      title: 'This phone can’t play that format',
      message: 'Choose an MP3, M4A, WAV or MP4 file instead.',
    },
    disk_full: {
      title: 'Your phone is out of space',
      message: 'Free up some space and try again.',
    },
    failed: {
      title: 'This file couldn’t be opened',
      message: 'If it’s stored in the cloud, download it and try again.',
    },
  },
} as const;
