export const paywall = {
  productName: 'CiteClock Pro',
  title: 'Turn your log into a record you can hand over',
  reasons: {
    citations: 'The free plan holds {{limit}} citations. Pro has no limit.',
    sites: 'A second site is part of Pro.',
    photos: 'Adding photos is part of Pro.',
    evidence: 'The evidence PDF is part of Pro.',
    letter: 'Letter drafts are part of Pro.',
    widgets: 'Widgets are part of Pro.',
  },
  features: {
    evidence: 'Evidence timeline PDF',
    letter: 'Contest and conference letter drafts',
    unlimited: 'Unlimited citations and sites',
    photos: 'Photos of conditions and fixes',
    widgets: 'Deadline widgets',
  },
  plans: {
    label: 'Plans',
    optionLabel: '{{name}}, {{price}}, {{detail}}',
    annual: 'Annual',
    annualPrice: '{{price}} / year',
    trialDetail: '{{days}}-day free trial',
    annualDetail: 'Billed once a year',
    lifetime: 'Lifetime',
    lifetimeDetail: 'One payment',
  },
  actions: {
    trial: 'Start {{days}}-day free trial',
    annual: 'Subscribe',
    lifetime: 'Buy lifetime',
    loading: 'Getting prices',
    purchasing: 'Waiting for the store',
    restoring: 'Looking for your purchase',
    restore: 'Restore',
    restoreLabel: 'Restore purchases',
    continue: 'Continue',
    terms: 'Terms',
    privacy: 'Privacy',
  },
  priceNotes: {
    trial: 'Then {{price}} a year. Renews until you cancel.',
    annual: '{{price}} a year. Renews until you cancel.',
    lifetime: '{{price}} once. Nothing renews.',
  },
  stores: { apple: 'App Store', google: 'Google Play' },
  renewalTerms: {
    trial:
      'To avoid a charge, cancel in your {{store}} subscriptions at least 24 hours before the trial or the year ends.',
    annual:
      'To stop renewing, cancel in your {{store}} subscriptions at least 24 hours before the year ends.',
    lifetime:
      "Buying lifetime doesn't cancel an annual plan. If you have one, cancel it in your {{store}} subscriptions.",
  },
  loadFailures: {
    unreachable: "Can't reach the store",
    timed_out: 'The store is taking too long',
    message: 'Check your connection and try again. Your records and reminders work without it.',
    expiredMessage:
      "You had Pro, but we couldn't confirm it with the store. Connect to the internet and try again. There's no need to buy it twice.",
  },
  results: {
    unreachable: { title: "Can't reach the store", message: 'Check your connection and try again.' },
    timed_out: {
      title: "The store didn't answer in time",
      message: 'If it comes through, Pro turns on by itself. You can also try again.',
    },
    refused: {
      title: "The purchase didn't go through",
      message: 'Check the payment method on your {{store}} account and try again.',
    },
    cancelled: { title: 'Canceled', message: "You haven't been charged." },
    pending: {
      title: 'Waiting for approval or payment',
      message: 'Pro turns on once the store confirms it. You can close this and keep working.',
    },
    nothing_to_restore: {
      title: 'Nothing to restore',
      message: 'This {{store}} account has no active Pro purchase. Did you buy with another one?',
    },
  },
  success: 'CiteClock Pro is on',
  alreadyPro: {
    title: 'You already have Pro',
    message: 'Everything below is yours to use.',
    manage: 'If you have the annual plan, you can change or cancel it in your {{store}} subscriptions.',
  },
} as const;
