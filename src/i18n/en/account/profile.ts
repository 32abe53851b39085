export const profile = {
  goals: {
    title: 'Goals',
    question: 'What would you like to work on?',
    explanation: 'Pick as many as you like. Every scan measures all six, and these come first.',
    names: {
      pores: 'Pores',
      oil: 'Oil',
      redness: 'Redness',
      spots: 'Dark spots',
      breakouts: 'Breakouts',
      blackheads: 'Blackheads',
    },
    descriptions: {
      pores: 'A smoother look',
      oil: 'Less shine',
      redness: 'Calmer skin',
      spots: 'An even tone',
      breakouts: 'Fewer flare-ups',
      blackheads: 'Clearer pores',
    },
  },
  budget: {
    title: 'Budget',
    question: 'What do you like to spend?',
    explanation: "Your routine plans start from this amount. Good care needn't cost much.",
    label: 'Budget per month',
    currency: 'Currency',
    readAs: "That's {{amount}}.",
    errors: {
      empty: 'Enter an amount, like 20 or 20.50.',
      negative: "A budget can't be below zero.",
      malformed: 'Use one number, like 20 or 20.50.',
      tooPrecise: 'Use at most two decimal places.',
      fractionalYen: 'Yen has no decimals. Use a whole amount, like 3000.',
      tooLarge: 'Enter an amount up to 1,000,000.',
    },
  },
  avoid: {
    title: 'Avoid list',
    explanation: "We'll flag these on labels, even by other names, and never suggest them.",
    label: 'Ingredients to avoid',
    placeholder: 'Type or paste',
    addTyped: 'Add ingredient',
    common: 'Often avoided',
    matches: 'Suggestions',
    errors: {
      tooLong: 'That name is too long. Put a comma between ingredients.',
      tooMany: 'The list holds up to {{maxCount}} ingredients. Remove some first.',
    },
  },
  skin: {
    title: 'Your skin',
    question: 'Anything your skin dislikes?',
    explanation: "All optional. We'll flag what you avoid on labels, and never suggest it.",
    hasSensitiveSkin: { label: 'Sensitive skin', description: 'Gentler suggestions' },
    hasDrySkin: { label: 'Dry skin', description: 'More hydration' },
  },
  pregnancy: {
    label: 'Pregnant or breastfeeding',
    description: 'Stays on this phone',
    added: 'Retinoids, hydroquinone and salicylic acid are on your avoid list.',
    caution:
      "They aren't a complete list, and Stipple can't tell you that a product is safe. Ask a doctor or pharmacist.",
    offer: {
      title: 'Pregnant or breastfeeding?',
      message:
        'This choice stays on your phone. It adds retinoids, hydroquinone and salicylic acid to your avoid list.',
      confirm: 'Avoid these three',
    },
  },
  consents: {
    title: 'Privacy',
    question: 'You decide what is shared',
    explanation: 'Both extras are optional. Everything else works without them.',
    photoNote:
      "A face photo goes only to Stipple's server, which deletes it once it's analysed. This phone keeps it only to show your report, unless you choose to keep it.",
    unavailable: 'Not available yet, so nothing is sent',
    consentAiGuidance: {
      label: 'AI skincare guidance',
      description:
        "Sends your zone scores and pore types to Stipple's own AI model, to word your guidance. Never your photo or e-mail address.",
    },
    consentDeepResearch: {
      label: 'Deeper research',
      description:
        "On Max, sends your currency and descriptions like “gentle cleanser” to web search engines and Stipple's own AI model, to find products. Never your scores or avoid list.",
    },
  },
} as const;

export const onboarding = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  finish: 'Finish',
  signOut: 'Use another account',
  changeLater: 'You can change this later in Settings.',
  finishedElsewhere: 'We kept the budget and sharing choices from your other phone.',
} as const;
