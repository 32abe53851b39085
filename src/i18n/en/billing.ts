export const billing = {} as const;

export const billingErrors = {} as const;
