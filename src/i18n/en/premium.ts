export const premium = {
  premium: {
    title: 'Keelway Premium',
    name: 'Premium',
    free: 'Free',
    comparison: 'What you get',
    noLimit: 'No limit',
    inBothPlans: '{{feature}}: free and Premium',
    inPremiumOnly: '{{feature}}: Premium only',
    features: {
      planning: 'Planning and warnings',
      weather: 'Weather, tides and news',
      liveRouting: 'Live routing',
      ais: 'AIS vessels',
      offline: 'Offline routes',
      timing: 'Current-aware timing',
    },
    status: {
      none: {
        label: 'Free plan',
        description: 'You are on the free plan.',
      },
      active: {
        label: 'Until {{date}}',
        description: 'Your Premium is active until {{date}}.',
      },
      unlimited: {
        label: 'Active',
        description: 'Your Premium is active.',
      },
      grace: {
        label: 'Payment due',
        description: 'Your payment failed. Update it in your app store by {{date}} to keep Premium.',
      },
      expired: {
        label: 'Expired',
        description: 'Your Premium has expired. Your saved routes are still there.',
      },
      unchecked: 'Your plan has not been checked yet.',
    },
    routeLimitTitle: 'The free plan saves {{limit}} routes',
    routeLimitMessage: 'Get Premium to save this one too, or delete one under Routes.',
    term: 'Subscription term',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    monthlyPrice: '{{price}} a month',
    saving: 'Save {{percent}}%',
    subscribe: {
      '1m': 'Subscribe for {{price}} a month',
      '3m': 'Subscribe for {{price}} a quarter',
      '12m': 'Subscribe for {{price}} a year',
    },
    signInToSubscribe: 'Sign in to subscribe',
    renewalNote: 'Renews automatically. Cancel at any time.',
    manageNote: 'Change or cancel a subscription in your app store.',
    restore: 'Restore purchases',
    outcomes: {
      activated: {
        title: 'Premium is active',
        message: 'Everything is unlocked. Fair winds!',
      },
      cancelled: {
        title: 'Purchase cancelled',
        message: 'You were not charged.',
      },
      pending: {
        title: 'Waiting for approval',
        message: 'Premium starts as soon as the store confirms your payment.',
      },
      unavailable: {
        title: 'Purchases are not available',
        message: 'Keelway cannot reach a store on this device. Your plan stays as it is.',
      },
      nothingToRestore: {
        title: 'No active subscription found',
        message: 'Check that this device uses the store account that you paid with.',
      },
      rejected: {
        title: 'Purchase not accepted',
        message: 'It may belong to another Keelway account. Sign in with that one, or write to us under Support.',
      },
      unconfirmed: {
        title: 'Purchase not confirmed yet',
        message: 'Do not buy again. Tap “Restore purchases” when you have a connection.',
      },
    },
  },
} as const;
