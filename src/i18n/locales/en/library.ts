export const library = {
  favorites: 'Favorites',
  mood: 'Mood',
  allMoods: 'All',
  showAll: 'Show all sounds',
  noMatchTitle: 'No sounds match',
  noMatchMessage: 'Check the spelling, or try a word that’s said in the sound.',
  noFilterMatchMessage: 'Try another word or mood, or look through everything.',
  noFavoritesTitle: 'No favorites yet',
  noFavoritesMessage: 'Tap the heart on a sound to keep it here.',
} as const;
