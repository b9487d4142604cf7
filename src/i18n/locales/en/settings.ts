export const settings = {
  title: 'Settings',
  general: 'General',
  language: 'Language',
} as const;
