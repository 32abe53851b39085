export const scan = {} as const;

export const scanErrors = {} as const;
