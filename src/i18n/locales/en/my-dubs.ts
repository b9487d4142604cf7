export const myDubs = {
  clipCount_one: '{{count}} clip',
  clipCount_other: '{{count}} clips',
  tileLabel: '{{title}}, {{details}}',
  unfinished: 'Not finished',
  emptyTitle: 'Your first dub goes here',
  emptyMessage: 'Pick a sound, mime along, and keep the best takes.',
  dubTodaysSound: 'Dub today’s sound',
  save: 'Save',
  adjust: 'Adjust',
  deleteTitle: 'Delete this dub?',
  deleteMessage:
    'It can’t be brought back. Copies in your gallery stay where they are.',
  deleteDub: 'Delete dub',
} as const;
