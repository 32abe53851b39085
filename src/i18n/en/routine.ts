export const routine = {
  title: 'Routine',
} as const;
