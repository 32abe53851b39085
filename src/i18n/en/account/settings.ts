export const settings = {
  title: 'Settings',
  offline: 'Changes to your profile and account need a connection.',
  anonymousAccount: 'Your account',
  memberSince: 'Member since {{date}}',
  saved: 'Changes saved',
  none: 'None yet',
  andMore: '{{names}} and {{otherCount}} more',
  perMonth: '{{amount}} a month',
  sections: {
    profile: 'Your profile',
    preferences: 'Preferences',
    consents: 'Optional extras',
    data: 'Your data',
    account: 'Account',
  },
  voicePrompts: { label: 'Voice prompts', description: 'Spoken help during a face scan' },
  appearance: { label: 'Appearance', auto: 'Auto', light: 'Light', dark: 'Dark' },
  export: { label: 'Export my data', description: 'Your account and shelf, in one file' },
  version: 'Stipple {{version}}',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your reports stay in your account, and your shelf stays on this phone. Reminders pause until you sign in again.',
  },
  deleteHistory: {
    label: 'Delete history',
    title: 'Delete your history?',
    message:
      "All your scans, product reports and routine plans are deleted for good. Your account and shelf stay, and used allowances don't come back.",
    done: 'History deleted',
  },
  deleteAccount: {
    label: 'Delete account',
    title: "This can't be undone",
    message: 'Want to keep a copy? Export your data in Settings first.',
    listTitle: 'What is deleted',
    items: {
      profile: 'Your profile, and your sign-in on every device',
      history: 'All scans, photos, product reports and routine plans',
      shelf: 'Your shelf, its photos and its reminders on this phone',
    },
    billingTitle: "This doesn't cancel a subscription",
    billingMessage: 'The App Store or Google Play keeps billing you until you cancel there.',
    keyword: 'DELETE',
    confirmation: 'Type {{keyword}} to confirm',
    submit: 'Delete my account',
  },
} as const;

export const privacy = {
  label: 'Privacy',
  title: 'Your face stays yours',
  message: 'Stipple keeps measurements, not photos. It shows no adverts.',
  photos: {
    title: 'Photos',
    text: "A face or label photo goes only to Stipple's server. It is deleted as soon as the analysis ends, and within an hour whatever happens. We keep each zone's scores and a coarse dot pattern.",
  },
  account: {
    title: 'In your account',
    text: 'Your e-mail address, birth year, goals, budget and avoid list, your subscription status, and your scans, product reports and routine plans.',
  },
  device: {
    title: 'Only on this phone',
    text: "Your shelf, with its photos, dates and reminders. An iPhone's own backup includes the shelf photos. A scan taken offline waits here until it can be sent, and is never backed up.",
  },
  lookups: {
    title: 'Product lookups',
    text: "Only a product's name or a general description goes to web search engines. Stipple's own AI model reads the results. Checking a product against your profile happens on Stipple's server.",
  },
  consents: {
    title: 'Optional extras',
    text: 'AI guidance and deeper research are off until you turn them on. Settings says what each one sends.',
  },
  control: {
    title: "You're in control",
    text: 'Export everything, delete your history or delete your account in Settings, whenever you like.',
  },
} as const;

export const disclaimer = {
  label: 'Disclaimer',
  title: 'Not medical advice',
  message: 'Stipple is a cosmetic guide for adults, for information only.',
  appearance: {
    title: 'Appearance only',
    text: "A report describes how your skin looks in one photo. Light, make-up and your camera all affect it. It can't diagnose or rule out any condition.",
  },
  professional: {
    title: 'When to ask a professional',
    text: 'See a doctor or pharmacist about anything that hurts, bleeds, changes or worries you, and before using retinoids if you are pregnant, breastfeeding or planning to be.',
  },
  labels: {
    title: 'Always check the label',
    text: 'Formulas change, and a scan can misread them. If you have an allergy, trust the pack in your hand, and try a new product on a small patch first.',
  },
  tips: {
    title: 'Tips are general',
    text: "Timing tips, prices and expiry dates are estimates. A product's own directions come first.",
  },
} as const;
