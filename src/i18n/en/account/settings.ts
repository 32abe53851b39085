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
  export: { label: 'Export my data', description: 'Your account, shelf and routine' },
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
      "All your scans, scan photos, product reports and routine plans are deleted for good, on your other phones too. Your account and shelf stay, and used allowances don't come back.",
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
      shelf: 'Your shelf and routine, with their photos and reminders',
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
  message: "Stipple's server keeps measurements, not photos. There are no adverts.",
  photos: {
    title: 'Photos on the server',
    text: "A face or label photo goes only to Stipple's server. It is deleted as soon as the analysis ends, and within an hour whatever happens. Where the zones and marks lie in your photo is kept until this phone has stored it, and an hour at most. After that we keep only each zone's scores and a coarse dot pattern.",
  },
  scanPhotos: {
    title: 'Scan photos on this phone',
    text: "This phone keeps a scan's photo and what was found in it until you first leave its report, and never past the first time you open Stipple after 24 hours.\n\n“Keep my scan photos on this phone” is off unless you turn it on. It keeps a face crop for each scan, shows the space used, and says if your phone's backup includes them. Turning it off deletes them.",
  },
  account: {
    title: 'In your account',
    text: 'Your e-mail address, birth year, goals, budget and avoid list, whether your skin is sensitive or dry, your subscription status, and your scans, product reports and routine plans.',
  },
  device: {
    title: 'Only on this phone',
    text: "Your shelf and routine, with their photos, dates, ticks and reminders, and the light at your recent scans. The pregnancy or breastfeeding choice stays here too: your account holds only the three ingredients that it adds to your avoid list.\n\nAn iPhone's own backup includes shelf photos, scan photos that you keep and the offline copies of your reports. A scan taken offline waits here until it can be sent, and is never backed up.",
  },
  faceTracking: {
    title: 'Face tracking',
    text: "Google's ML Kit finds your face in the camera preview, on this phone. It sends Google usage metrics, such as your phone's model, the app's version, timings, errors and a random installation ID, but never a picture.",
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
