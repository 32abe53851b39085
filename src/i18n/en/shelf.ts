export const shelf = {} as const;

export const shelfErrors = {} as const;
