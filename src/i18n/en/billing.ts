export const billing = {
  title: 'Plan & billing',
  unlimited: 'Unlimited',
  tiers: { free: 'Free', pro: 'Pro', max: 'Max' },
  planNames: { free: 'Free plan', pro: 'Stipple Pro', max: 'Stipple Max' },
  periods: { monthly: 'Monthly', annual: 'Annual' },
  stores: { app_store: 'the App Store', play_store: 'Google Play' },
  resources: {
    scan: 'Face scans',
    product_scan: 'Product Scans',
    plan: 'Routine plans',
    shelf_item: 'Shelf products',
    deep_research: 'Deeper research',
  },
  allowance: {
    unlimitedScans: 'Unlimited scans',
    remaining: '{{remaining}} of {{limit}} left',
    day_zero: 'No scans left today',
    day_one: '{{count}} scan left today',
    day_other: '{{count}} scans left today',
    lifetime_zero: 'Free try used',
    lifetime_one: '{{count}} free try',
    lifetime_other: '{{count}} free tries',
  },
  status: {
    neverSubscribed: 'Progress tracking is always included',
    active: 'Renews on {{date}}',
    cancelled_active: 'Cancelled. Yours until {{date}}',
    grace: 'Payment due. Yours until {{date}}',
    expired: 'Your subscription ended on {{date}}',
  },
  banner: {
    title: 'Your plan',
    subtitle: 'See what you have left, and what Pro and Max add',
    label: 'Plan & billing: {{title}}. {{subtitle}}',
  },
  currentPlan: {
    overline: { none: 'No subscription', monthly: 'Billed monthly', annual: 'Billed annually' },
    graceTitle: "Your last payment didn't go through",
    graceMessage: 'Update your payment method by {{date}} to keep your subscription.',
    graceAction: 'Update payment',
    pendingChange: 'You move to {{tier}} {{period}} on {{date}}. Nothing changes until then.',
    keepPlan: 'Keep {{tier}} {{period}}',
  },
  usage: {
    title: 'What you have left',
    dailyReset: 'Your daily scan comes back at midnight.',
    monthlyReset: "Resets on {{date}}. Unused ones don't roll over.",
    noReset: 'Yours to use until your subscription ends.',
  },
  comparison: {
    title: 'Compare plans',
    included: 'Included',
    notIncluded: 'Not included',
    windows: { day: 'a day', month: 'a month', lifetime: 'to try' },
  },
  picker: {
    subscribeTitle: 'Choose a plan',
    changeTitle: 'Change plan',
    periodLabel: 'Billing period',
    planLabel: 'Plan',
    annualSaving: 'Annual · save {{percent}}%',
    priceUnits: { monthly: 'a month', annual: 'a year' },
    current: 'Your plan',
    lacksFeature: "Doesn't include it",
    offline: 'Connect to see prices and subscriptions.',
    unavailable: "Subscriptions can't be bought on this phone right now.",
    loadFailed: "Prices didn't load. Check your connection and try again.",
    otherStore: 'Your subscription is billed by {{store}}. Change or cancel it there.',
    actions: {
      subscribe: 'Subscribe to {{tier}}',
      upgrade: 'Upgrade to {{tier}}',
      switch: 'Switch to {{tier}} {{period}}',
      scheduled: 'Starts at your next renewal',
    },
    timing: {
      upgrade: "Starts now. What you've used this month still counts.",
      switch: 'Starts at your next renewal. You keep your plan until then.',
    },
    terms:
      '{{price}} {{unit}}, charged by {{store}}. Renews automatically unless you cancel at least 24 hours before the period ends. If you cancel, you keep your plan until then.',
    termsLink: 'Terms of use',
    privacyLink: 'Privacy policy',
  },
  benefits: {
    title: 'With {{tier}}',
    unlimited: {
      scan: 'Unlimited face scans',
      product_scan: 'Unlimited Product Scans',
      plan: 'Unlimited routine plans',
      shelf_item: 'Unlimited shelf products',
      deep_research: 'Deeper research',
    },
    counted: '{{limit}} {{resource}} {{window}}',
    countedResources: {
      scan: 'face scans',
      product_scan: 'Product Scans',
      plan: 'routine plans',
      shelf_item: 'shelf products',
      deep_research: 'researched plans',
    },
    descriptions: {
      scan: 'A full report whenever you like',
      product_scan: 'Labels checked against your skin',
      plan: 'Built for your zones and budget',
      shelf_item: 'With reminders and timing tips',
      deep_research: 'More products, screened for recalls',
    },
  },
  deepResearch: {
    title: 'What deeper research adds',
    comparison: { label: 'A wider search', description: 'Up to four products a step, not two' },
    safety: {
      label: 'Safety screening',
      description: 'Checks official safety notices, and leaves out recalled products',
    },
    alternatives: {
      label: 'More to choose from',
      description: 'Swap in an alternative, or add it to your shelf',
    },
  },
  limits: {
    scan: {
      title: "That's your scan for the day",
      message_one: 'Free includes {{count}} face scan a day. It comes back at midnight.',
      message_other: 'Free includes {{count}} face scans a day. They come back at midnight.',
    },
    shelf_item: {
      title: 'Your shelf is full',
      message_one: 'A Free shelf holds {{count}} product. Upgrade to add the rest of your routine.',
      message_other:
        'A Free shelf holds {{count}} products. Upgrade to add the rest of your routine.',
    },
    deep_research: {
      title: 'Deeper research comes with {{tier}}',
      message: 'It compares more products for each step, and screens them for safety notices.',
    },
    product_scan: {
      trialTitle: "You've used your free Product Scan",
      trialMessage: 'Upgrade to keep checking products against your skin.',
      monthTitle: 'No Product Scans left this month',
    },
    plan: {
      trialTitle: "You've used your free routine plan",
      trialMessage: 'Upgrade to plan again as your skin and budget change.',
      monthTitle: 'No routine plans left this month',
    },
    savedWork: "Everything you've saved stays available.",
    monthMessage: "You've used all {{count}}. They reset on {{date}}.",
    lastMonthMessage: "You've used all {{count}}, and your subscription ends before they reset.",
  },
  management: {
    title: 'Subscription',
    manage: 'Manage subscription',
    manageDescription: 'Change or cancel in {{store}}',
    restore: 'Restore purchases',
    restoreDescription: 'For a new phone or a new account',
  },
  outcomes: {
    active: '{{plan}} is active',
    activeUntil: '{{plan}} is active until {{date}}',
    scheduled: 'Your subscription changes on {{date}}',
    cancelled: "Purchase cancelled. You weren't charged, and nothing changed.",
    alreadyActive: '{{plan}} is already active. There was nothing else to restore.',
    pendingTitle: 'Waiting for payment',
    pendingMessage: 'Your subscription starts as soon as the store confirms it.',
  },
} as const;

export const billingErrors = {
  nothing_to_restore:
    'No active subscription was found. Check that this phone uses the store account that paid.',
  purchase_failed: "The purchase didn't go through. Check your payment method and try again.",
  purchase_not_recorded:
    "The store has your purchase, but we couldn't confirm it yet. We'll keep trying, and you won't pay twice.",
  quota_exceeded: "You've used your allowance for this.",
  receipt_expired: 'That subscription has ended. Choose a plan to start again.',
  receipt_invalid: "We couldn't confirm this purchase with the store. Try Restore purchases.",
  receipt_of_another_account:
    'This subscription belongs to another Stipple account. Sign in to that account to use it.',
  store_unavailable: "The store isn't answering. Try again in a moment.",
  subscription_not_checked:
    "We couldn't check your subscription, so nothing new was bought. Try again in a moment.",
} as const;
