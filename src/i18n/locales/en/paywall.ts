export const paywall = {
  badge: 'PRO',
  title: 'Every sound.\nAny line you like.',
  benefits: {
    library: 'The whole sound library',
    voices: '80 AI voice lines a month',
    dialogues: 'Two-voice dialogues',
    ideas: 'Line ideas in one tap',
    ownSounds: 'Dub your own audio',
  },
  loading: 'Getting prices from the store…',
  plansLabel: 'Plans',
  plans: {
    yearly: {
      name: 'Yearly',
      price: '{{price}} / year',
      renewal:
        'Renews at {{price}} a year until you cancel in your store account.',
    },
    monthly: {
      name: 'Monthly',
      price: '{{price}} / month',
      renewal:
        'Renews at {{price}} a month until you cancel in your store account.',
    },
  },
  saving: 'Save {{percent}}',
  continue: 'Continue',
  purchasing: 'Waiting for the store',
  restore: 'Restore',
  terms: 'Terms',
  privacy: 'Privacy',
  linkFailed: 'That page couldn’t be opened.',
  pending: 'Your purchase is pending. Pro unlocks as soon as it’s approved.',
  failed:
    'The purchase didn’t go through. Check your payment method and try again.',
  unavailable: {
    title: 'Can’t reach the store',
    message:
      'Check your connection, and that you’re signed in to your store account.',
  },
  success: {
    title: 'You’re Pro',
    message: 'It’s all unlocked. Go steal the scene.',
    action: 'Let’s go',
  },
} as const;
