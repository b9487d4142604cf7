export const dubs = {
  saveToGallery: 'Save to gallery',
  savedToGallery: 'Saved to gallery',
  share: 'Share',
  aiBadge: 'AI',
  percent: '{{percent}}%',
  composing: 'Making your clip',
  composeFailedTitle: 'Clip not finished',
  composeErrors: {
    failed: 'Your recording is safe. Try again.',
    cancelled: 'It was interrupted. Your recording is safe.',
    disk_full:
      'Your phone is out of space. Your recording is safe: free some up, then try again.',
    unreadable: 'The video can’t be read.',
    unsupported_codec: 'This phone doesn’t support the video’s format.',
  },
  rebuildFailedTitle: 'Changes not applied',
  playbackFailed: 'This clip won’t play',
  exportFailed: {
    gallery: 'The clip couldn’t be saved to your gallery. Try again.',
    share: 'The clip couldn’t be shared. Try again.',
    diskFull: 'Your phone is out of space. Free some up and try again.',
  },
  galleryPermissionTitle: 'Allow access to your gallery',
  galleryPermissionMessage:
    'Lipcue needs your permission to add clips to your gallery. You can still watch and share this one.',
  deleteFailed: 'That dub couldn’t be deleted. Try again.',
} as const;
