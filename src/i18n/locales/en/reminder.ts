export const reminder = {
  title: 'Today’s sound: {{title}}',
  titleWithoutSound: 'Today’s sound is here',
  body: 'It’s free for everyone today. Give it your best performance.',
  updateFailed: 'Your daily reminder couldn’t be updated. Try again.',
} as const;
