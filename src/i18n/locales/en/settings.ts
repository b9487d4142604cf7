export const settings = {
  title: 'Settings',
  subscription: {
    title: 'Lipcue Pro',
    invitation: 'Every sound, plus AI voices',
    getPro: 'Get Pro',
    manage: 'Manage',
    plan: { monthly: 'Monthly', yearly: 'Yearly' },
    planUntil: {
      monthly: 'Monthly · until {{date}}',
      yearly: 'Yearly · until {{date}}',
    },
    active: 'Active',
  },
  general: 'General',
  language: 'Language',
  reminder: {
    title: 'Daily reminder',
    toggle: 'Sound of the day',
    time: 'Time',
    timeTitle: 'Reminder time',
    hour: 'Hour',
    minute: 'Minute',
    dayPeriod: 'Morning or afternoon',
    blocked:
      'Notifications are off for Lipcue. Allow them in your phone’s settings to get the reminder.',
  },
  about: 'About',
  restore: 'Restore purchases',
  licenses: 'Licenses',
  licensesIntro:
    'Lipcue is made with these open-source libraries and fonts. Thank you to everyone behind them.',
  version: 'Lipcue {{version}}',
  yourData: 'Your data',
  deletion: {
    row: 'Delete all my data',
    title: 'Delete all your data?',
    deletedTitle: 'Deleted from this phone',
    deleted: {
      dubs: 'Your dubs and sounds',
      favorites: 'Favorites and downloads',
      settings: 'Settings and reports',
    },
    keptTitle: 'Stays as it is',
    kept: {
      gallery: 'Clips saved to your gallery',
      subscription: 'Any Pro subscription',
      quota: 'This month’s count of AI lines',
    },
    continue: 'Continue',
    finalTitle: 'This can’t be undone',
    finalMessage:
      'Your dubs and sounds exist only on this phone. Nobody can bring them back.',
    keep: 'Keep my data',
    confirm: 'Delete everything',
    inProgress: 'Deleting your data…',
    done: 'All your data was deleted.',
    failedTitle: 'Not everything was deleted',
    failedMessage:
      'Some of your data is still on this phone. Try again to finish deleting it.',
    notNow: 'Not now',
  },
} as const;
