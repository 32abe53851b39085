export const account = {} as const;

export const accountErrors = {} as const;
