export const punctuality = {} as const;
