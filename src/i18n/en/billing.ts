export const billing = {
  title: 'Plan & billing',
  unlimited: 'Unlimited',
  tiers: { free: 'Free', pro: 'Pro', max: 'Max' },
  planNames: { free: 'Free plan', pro: 'Stipple Pro', max: 'Stipple Max' },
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
} as const;

export const billingErrors = {
  quota_exceeded: "You've reached your plan's limit for this.",
} as const;
