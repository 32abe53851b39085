export const planner = {} as const;

export const plannerErrors = {} as const;
