export const products = {} as const;

export const productsErrors = {} as const;
