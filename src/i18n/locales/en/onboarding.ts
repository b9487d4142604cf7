export const onboarding = {
  headlineStart: 'Say nothing.',
  headlineEnd: 'Steal the scene.',
  message: 'Pick a sound, follow the words, and your clip is ready in seconds.',
  cameraTitle: 'Camera',
  cameraMessage: 'Films you while the sound plays.',
  microphoneTitle: 'Microphone',
  microphoneMessage:
    'Needed to record. Your clip only carries the sound you picked.',
  privacyTitle: 'No account',
  privacyMessage: 'Your dubs stay on this phone.',
  getStarted: 'Get started',
} as const;
