export const requestErrorStatuses = {} as const;
