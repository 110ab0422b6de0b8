export const accountErrorStatuses = {} as const;
