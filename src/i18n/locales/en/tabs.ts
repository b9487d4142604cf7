export const tabs = {
  home: 'Home',
  library: 'Library',
  mySounds: 'My sounds',
  myDubs: 'My Dubs',
} as const;
