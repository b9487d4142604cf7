export const common = {
  appName: 'Lipcue',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading',
  openSettings: 'Open settings',
  pause: 'Pause',
  play: 'Play',
  retry: 'Retry',
  saveFailed:
    'That change couldn’t be saved. Free up some space and try again.',
} as const;
