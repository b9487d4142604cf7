export const uploads = {
  useGalleryVideo: 'Use a video from my gallery',
  chooseSound: 'Choose a sound',
  yourVideo: 'Your video · {{duration}}',
  lengthHint: 'Tap a sound to use it. Your clip is as long as the shorter one.',
  errors: {
    unreadable: 'That file is damaged or isn’t a video. Pick another one.',
    unsupported_codec:
      'This phone doesn’t support that video’s format. Pick another one.',
    disk_full: 'Your phone is out of space. Free some up and try again.',
    cancelled: 'Opening that video was interrupted. Try again.',
    failed: 'That video couldn’t be opened. Try again, or pick another one.',
  },
} as const;
