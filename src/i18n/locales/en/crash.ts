export const crash = {
  title: 'Something went wrong',
  message: 'Your saved dubs and sounds are safe. Restart to carry on.',
  restart: 'Restart Lipcue',
} as const;
