export const tabs = {
  home: 'Home',
  myDubs: 'My Dubs',
} as const;
