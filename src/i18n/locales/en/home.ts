export const home = {
  soundOfTheDay: 'Sound of the day',
  dubIt: 'Dub it',
  quote: '“{{text}}”',
  offlineBanner: 'You’re offline. Showing saved sounds.',
  unreachableTitle: 'Can’t reach the sounds',
  unreachableMessage: 'Connect to the internet once to load the library.',
  emptyTitle: 'No sounds yet',
  emptyMessage: 'New sounds are on their way. Check back soon.',
} as const;
