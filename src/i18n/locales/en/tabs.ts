export const tabs = {
  home: 'Home',
  library: 'Library',
  myDubs: 'My Dubs',
} as const;
