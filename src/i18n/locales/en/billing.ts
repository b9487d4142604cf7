export const billing = {
  restored: 'Your Pro subscription is restored.',
  nothingToRestore: 'This store account has no subscription to restore.',
  restoreFailed:
    'The store couldn’t be reached. Check your connection and try again.',
  manageFailed:
    'Your subscription couldn’t be opened. Find it in your store account.',
} as const;
