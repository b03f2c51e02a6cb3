export const billing = {
  title: 'Whitecap Pro',
  restore: 'Restore purchase',
  restoring: 'Checking…',
  restored: 'Whitecap Pro is unlocked.',
  later: 'Later',
  terms: 'Terms',
  privacy: 'Privacy',
  offer: {
    title: 'Follow every spot',
    message: 'Keep all the places you ride in one list, and see at a glance where it’s best.',
    limitMessage:
      'Your {{limit}} free spots are taken. Go Pro to add {{name}} and any spot after it.',
    freeNote: 'The full forecast and chat stay free for everyone.',
    price: '{{price}} once',
    priceNote: 'One-time purchase. No subscription.',
    priceLoading: 'Getting the price…',
    priceFailed: 'We couldn’t get the price',
    action: 'Get Pro',
    stayFree: 'Keep the free plan',
  },
  benefits: {
    spots: { title: 'Unlimited spots', detail: 'Home lake, holidays and all in between' },
    alerts: { title: 'Alerts for all of them', detail: 'Hear about a session wherever it is' },
    noAds: { title: 'No ads', detail: 'Just wind and water' },
  },
  active: {
    title: 'You’re Pro',
    message: 'Thank you! Pro is yours on every phone where you sign in.',
    alreadyPro: 'This account already has Pro, so you haven’t been charged.',
    following: 'Adding {{name}}…',
    followed: 'You now follow {{name}}.',
    followFailed: 'We couldn’t add {{name}}',
    unnamedSpot: 'the spot',
  },
  problems: {
    cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    storeFailed: {
      title: 'The store reported a problem',
      message: 'Check your connection and payment method, then try again.',
    },
    unavailable: {
      title: 'Purchases are unavailable',
      message:
        'Pro can’t be bought or restored here right now. You can still open every spot and swap the ones you follow.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'Check that this phone uses the store account you bought Pro with.',
    },
    revoked: {
      title: 'Purchase refunded',
      message: 'It no longer unlocks Pro. You can buy Pro again.',
    },
    pending: {
      title: 'Payment pending',
      message:
        'The store is waiting for your payment or an approval. There’s no need to buy again: once it’s through, restore your purchase here or in Settings.',
      action: 'Check again',
    },
    unverified: {
      title: 'Almost there',
      message:
        'Your purchase is safe with the store, but we couldn’t confirm it yet. Check your connection and restore it. You won’t pay twice.',
      action: 'Restore purchase',
    },
    claimed: {
      title: 'Pro is on another account',
      message:
        'This purchase already unlocks a different Whitecap account. Sign in to that one to use Pro.',
      action: 'Switch account',
    },
    invalid: {
      title: 'Receipt not accepted',
      message:
        'We couldn’t verify the store’s receipt. Try again, or ask the store for a refund if you were charged.',
      action: 'Try again',
    },
  },
  card: { title: 'Get Whitecap Pro', subtitle: 'Unlimited spots, no ads' },
  plan: {
    title: 'Plan',
    pro: 'Pro',
    free: 'Free',
    freeUsage: 'Free, {{followCount}} of {{followLimit}} spots',
  },
  ad: {
    label: 'Ad',
    description: 'Advertisement: {{text}}',
    proPromotion: 'Follow every spot with Pro',
    remove: 'Remove ads',
    report: 'Report ad',
    reportSubject: 'Report of ad {{id}}: {{text}}',
  },
};
